import type { Notice } from "@quarterbeat/contract/notice";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { NoticeId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { comments, likes, upvotes } from "@quarterbeat/drizzle/feedbackSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { notices } from "@quarterbeat/drizzle/noticeSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, desc, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, toPage } from "../../lib/paging";
import { whereBeyond } from "../../query/byTime";
import { whereCommentVisible } from "../../query/commentQuery";
import { personColumns } from "../../query/personColumns";
import { isSameWeek } from "../../query/reportFacts";
import { whereOutstandingFor } from "../reminder/deadlineRepository";

const MAX_UNREAD_COUNT = 100;

/** The notice's subject still exists, still applies and is visible to `actor`. */
function whereNoticeValid(actor: Actor): SQL {
  return sql`(
    (${notices.itemId} is null or ${items.deletedAt} is null and ${items.text} <> '' and ${whereVisible(actor, items)})
    and (${notices.commentId} is null or ${whereCommentVisible(actor)})
    and case ${notices.kind}
      when 'upvote' then ${upvotes.id} is not null
      when 'like' then (select true from ${likes} where ${likes.itemId} = ${notices.itemId} and ${likes.userId} = ${notices.fromId})
      when 'reportReminder' then (select true from ${submissions} where ${isSameWeek(submissions, notices)}) is null
      when 'deadlineReminder' then ${whereOutstandingFor(notices.userId)} and ${items.dueDate} is not null
      else true end)`;
}

export function makeNoticeQuery(db: Database) {
  function select(actor: Actor, where: SQL | undefined, limit: number): Promise<Notice[]> {
    const { id, kind, userId, itemId, commentId, threadId, weekStart, createdAt, readAt } = notices;
    return db
      .select({
        ...{ id, kind, userId, itemId, commentId, threadId, weekStart, createdAt, readAt },
        from: personColumns,
        text: sql<string | null>`coalesce(${comments.text}, ${upvotes.note})`,
        ownerId: comments.userId,
        itemText: items.text,
        dueDate: items.dueDate,
      })
      .from(notices)
      .leftJoin(users, eq(users.id, notices.fromId))
      .leftJoin(items, eq(items.id, itemId))
      .leftJoin(comments, eq(comments.id, commentId))
      .leftJoin(upvotes, eq(upvotes.id, notices.upvoteId))
      .where(
        and(eq(userId, actor.userId), eq(notices.companyId, actor.companyId), whereNoticeValid(actor), where),
      )
      .orderBy(desc(createdAt), desc(id))
      .limit(limit);
  }

  return {
    async find(actor: Actor, id: NoticeId): Promise<Notice | undefined> {
      const [notice] = await select(actor, eq(notices.id, id), 1);
      return notice;
    },

    async list(actor: Actor, { cursor }: PageQuery): Promise<Page<Notice>> {
      const isOlder = whereBeyond(cursor, "earlier", notices.createdAt, notices.id);
      return toPage(await select(actor, isOlder, PAGE_SIZE + 1), (notice) => [notice.createdAt, notice.id]);
    },

    listUnread: (actor: Actor): Promise<Notice[]> => select(actor, isNull(notices.readAt), MAX_UNREAD_COUNT),
  };
}
