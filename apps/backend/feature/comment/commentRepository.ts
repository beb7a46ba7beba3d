import type { CommentSubject } from "@quarterbeat/contract/comment";
import type { CommentId, UserId } from "@quarterbeat/domain/ids";
import { comments } from "@quarterbeat/drizzle/feedbackSchema";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { whereBeyond } from "../../query/byTime";
import { type CommentRow, selectComments, whereCommentVisible } from "../../query/commentQuery";
import type { StoredComment } from "./commentActivity";

function whereAbout({ userId, itemId, weekStart }: CommentSubject): SQL {
  return itemId
    ? eq(comments.itemId, itemId)
    : sql`(${comments.userId} = ${userId} and ${comments.weekStart} = ${weekStart})`;
}

function whereBeside(comment: StoredComment): SQL | undefined {
  return and(eq(comments.companyId, comment.companyId), whereAbout(comment), isNull(comments.deletedAt));
}

export function makeCommentRepository(db: Database) {
  return {
    /** Deleted comments too, and from any company. */
    async find(id: CommentId): Promise<StoredComment | undefined> {
      const [comment] = await db.select().from(comments).where(eq(comments.id, id));
      return comment;
    },

    /** Like `find`, with names. Given a viewer, it finds only what they can see. */
    async findRow(id: CommentId, viewer?: Actor): Promise<CommentRow | undefined> {
      const [row] = await selectComments(db).where(
        and(eq(comments.id, id), viewer && whereCommentVisible(viewer)),
      );
      return row;
    },

    list(actor: Actor, subject: CommentSubject, cursor: string | undefined): Promise<CommentRow[]> {
      return selectComments(db)
        .where(
          and(
            whereAbout(subject),
            whereCommentVisible(actor),
            whereBeyond(cursor, "later", comments.createdAt, comments.id),
          ),
        )
        .orderBy(comments.createdAt, comments.id)
        .limit(PAGE_SIZE + 1);
    },

    async listAuthorIdsBeside(comment: StoredComment): Promise<UserId[]> {
      const authors = await db
        .selectDistinct({ id: comments.authorId })
        .from(comments)
        .where(whereBeside(comment));
      return authors.map(({ id }) => id);
    },

    async add(comment: typeof comments.$inferInsert): Promise<StoredComment | undefined> {
      const [added] = await db.insert(comments).values(comment).onConflictDoNothing().returning();
      return added;
    },

    async change(id: CommentId, changes: Partial<StoredComment>): Promise<StoredComment | undefined> {
      const [changed] = await db.update(comments).set(changes).where(eq(comments.id, id)).returning();
      return changed;
    },

    /** A question is answered for as long as a reply by the person asked follows it. Gives those that changed. */
    settleQuestionsBeside(comment: StoredComment): Promise<StoredComment[]> {
      const replies = db
        .select({ authorId: comments.authorId, createdAt: comments.createdAt })
        .from(comments)
        .where(whereBeside(comment));
      const answered = sql<boolean>`exists (select from ${replies} reply
        where reply.created_at >= ${comments.createdAt}
          and coalesce(reply.author_id = ${comments.askedId}, reply.author_id <> ${comments.authorId}))`;
      return db
        .update(comments)
        .set({ answered })
        .where(and(whereBeside(comment), comments.isQuestion, sql`${comments.answered} <> ${answered}`))
        .returning();
    },
  };
}
