import type { Person } from "@quarterbeat/contract/fields";
import type { ItemId, UserId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { likes } from "@quarterbeat/drizzle/feedbackSchema";
import { and, eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { byName, whereAfterName } from "../../query/byName";
import { personColumns } from "../../query/personColumns";

export function makeLikeRepository(db: Database) {
  return {
    listPeople(itemId: ItemId, cursor: string | undefined): Promise<Person[]> {
      return db
        .select(personColumns)
        .from(likes)
        .innerJoin(users, eq(users.id, likes.userId))
        .where(and(eq(likes.itemId, itemId), whereAfterName(cursor)))
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
    },

    /** False if it was there already. */
    async add(like: typeof likes.$inferInsert): Promise<boolean> {
      const { rowCount } = await db.insert(likes).values(like).onConflictDoNothing();
      return rowCount === 1;
    },

    /** False if it was not there. */
    async remove(itemId: ItemId, userId: UserId): Promise<boolean> {
      const { rowCount } = await db
        .delete(likes)
        .where(and(eq(likes.itemId, itemId), eq(likes.userId, userId)));
      return rowCount === 1;
    },
  };
}
