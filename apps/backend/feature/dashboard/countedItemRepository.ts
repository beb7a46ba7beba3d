import type { CountedItemsFilter } from "@quarterbeat/contract/dashboard";
import { nameSchema, personSchema } from "@quarterbeat/contract/fields";
import { itemIdSchema } from "@quarterbeat/domain/ids";
import { referenceDay } from "@quarterbeat/domain/item/item";
import { daysBetween } from "@quarterbeat/domain/time/calendar";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { itemTallies, personTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor } from "../../lib/paging";
import { byName } from "../../query/byName";
import { asShownIn, type ItemCountColumns, shown, whereCounted } from "../../query/itemCounts";
import { type ItemRow, selectItems } from "../../query/itemQuery";
import { isTalliedUser, whereOverseen } from "../../query/overseenPeople";
import { isSameWeek } from "../../query/reportFacts";
import type { Scope, TalliedWeek } from "../../query/talliedWeek";

const cursorSchema = personSchema.extend({ name: nameSchema, itemId: itemIdSchema });

export function makeCountedItemRepository(db: Database) {
  return {
    /** By author. The tallies name the next authors who have any, so that no other's items are read. */
    async list(
      actor: Actor,
      week: TalliedWeek,
      scope: Scope,
      { measure, userId, cursor }: CountedItemsFilter,
    ): Promise<(ItemRow & { timezone: string })[]> {
      const { weekStart } = week;
      const last = readCursor(cursor, cursorSchema);
      const hasAny = (counts: ItemCountColumns) =>
        sql`${measure === "overdue" ? week.overdue(counts, personTallies.timezone) : counts[measure]} > 0`;
      const authors = await db
        .select({ id: users.id, timezone: users.timezone })
        .from(personTallies)
        .innerJoin(users, isTalliedUser)
        .where(
          and(
            eq(personTallies.weekStart, weekStart),
            whereOverseen(actor, scope),
            userId && eq(personTallies.userId, userId),
            last && sql`(${byName}) >= (lower(${last.name}), ${last.id})`,
            hasAny(personTallies),
            sql`(${personTallies.seenWithTeam} or exists (select from ${itemTallies}
              where ${isSameWeek(itemTallies, personTallies)} and ${whereVisible(actor, itemTallies)} and ${hasAny(itemTallies)}))`,
          ),
        )
        .orderBy(byName)
        // One more than a page needs, as the last page's last author may have none left.
        .limit(PAGE_SIZE + 2);

      const day = week.byToday(
        users.timezone,
        (today) => sql`${daysBetween(weekStart, referenceDay(weekStart, today))}::int`,
      );
      const counts = { ...shown, overdue: shown.overdueOn(day), itemCount: undefined };
      const page = db
        .select({ id: items.id })
        .from(items)
        .innerJoin(users, eq(users.id, items.userId))
        .crossJoinLateral(asShownIn(weekStart))
        .where(
          and(
            isAnyOf(
              items.userId,
              authors.map(({ id }) => id),
            ),
            whereCounted(actor, weekStart),
            counts[measure],
            last && sql`(${byName}, ${items.id}) > (lower(${last.name}), ${last.id}, ${last.itemId})`,
          ),
        )
        .orderBy(byName, items.id)
        .limit(PAGE_SIZE + 1);
      const rows = await selectItems(db).where(inArray(items.id, page)).orderBy(items.id);
      return authors.flatMap(({ id, timezone }) =>
        rows.filter((row) => row.userId === id).map((row) => ({ ...row, timezone })),
      );
    },
  };
}
