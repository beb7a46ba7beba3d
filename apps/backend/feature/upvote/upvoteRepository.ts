import type { Upvote, UpvoteFilter } from "@quarterbeat/contract/upvote";
import type { UpvoteId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { upvotes } from "@quarterbeat/drizzle/feedbackSchema";
import { and, between, desc, eq, getTableColumns, or, type SQL } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { whereBeyond } from "../../query/byTime";
import { personColumns } from "../../query/personColumns";

export type StoredUpvote = typeof upvotes.$inferSelect;

const { companyId, teamId, writtenInPrivate, ...shownColumns } = getTableColumns(upvotes);

function whereReceived(actor: Actor, { toId, first, last }: UpvoteFilter): SQL | undefined {
  return and(
    eq(companyId, actor.companyId),
    eq(upvotes.toId, toId),
    between(upvotes.weekStart, first, last),
    or(
      eq(upvotes.fromId, actor.userId),
      whereVisible(actor, { companyId, teamId, writtenInPrivate, userId: upvotes.toId }),
    ),
  );
}

export function makeUpvoteRepository(db: Database) {
  return {
    /** From any company. */
    async find(id: UpvoteId): Promise<StoredUpvote | undefined> {
      const [upvote] = await db.select().from(upvotes).where(eq(upvotes.id, id));
      return upvote;
    },

    /** Undefined if its id is taken, or the giver has already upvoted this person that week. */
    async add(upvote: StoredUpvote): Promise<StoredUpvote | undefined> {
      const [added] = await db.insert(upvotes).values(upvote).onConflictDoNothing().returning();
      return added;
    },

    list(actor: Actor, filter: UpvoteFilter): Promise<Upvote[]> {
      return db
        .select({ ...shownColumns, from: personColumns })
        .from(upvotes)
        .innerJoin(users, eq(users.id, upvotes.fromId))
        .where(
          and(
            whereReceived(actor, filter),
            whereBeyond(filter.cursor, "earlier", upvotes.createdAt, upvotes.id),
          ),
        )
        .orderBy(desc(upvotes.createdAt), desc(upvotes.id))
        .limit(PAGE_SIZE + 1);
    },

    async count(actor: Actor, filter: UpvoteFilter): Promise<number> {
      return await db.$count(upvotes, whereReceived(actor, filter));
    },
  };
}
