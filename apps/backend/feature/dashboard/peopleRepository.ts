import type { PeopleColumn, PeopleFilter } from "@quarterbeat/contract/dashboard";
import { nameSchema, personSchema } from "@quarterbeat/contract/fields";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { itemTallies, personTallies } from "@quarterbeat/drizzle/tallySchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { z } from "zod";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor } from "../../lib/paging";
import { type ItemCountColumns, selectCountedItems, sumItemCounts } from "../../query/itemCounts";
import { isTalliedUser, whereOverseen } from "../../query/overseenPeople";
import { personColumns } from "../../query/personColumns";
import { isSameWeek, reportFactColumns, whereSpanCovers } from "../../query/reportFacts";
import type { Scope, TalliedWeek } from "../../query/talliedWeek";

const cursorSchema = personSchema.extend({ name: nameSchema, rank: z.number() });
/** After every real value, in either direction. */
const NO_VALUE = Number.MAX_SAFE_INTEGER;

function columnValues(actor: Actor, week: TalliedWeek): Record<PeopleColumn, SQLWrapper> {
  /** The order must not give away what the counts leave out. */
  function ofVisibleItems(value: (counts: ItemCountColumns) => SQLWrapper): SQLWrapper {
    if (actor.role === "admin") return value(personTallies);
    return sql`case when ${personTallies.seenWithTeam} then ${value(personTallies)} else (
      select ${value(sumItemCounts(itemTallies))} from ${itemTallies}
      where ${isSameWeek(itemTallies, personTallies)} and ${whereVisible(actor, itemTallies)}) end`;
  }
  return {
    name: sql`0`,
    report: sql`case when ${personTallies.expected} then ${personTallies.submitted}::int end`,
    overdue: ofVisibleItems((counts) => week.overdue(counts, personTallies.timezone)),
    completion: ofVisibleItems(({ plansDone, plans }) => sql`${plansDone}::float8 / nullif(${plans}, 0)`),
    happiness: personTallies.happiness,
    problems: ofVisibleItems(({ problems }) => problems),
    items: ofVisibleItems(({ itemCount }) => itemCount),
  };
}

export function makePeopleRepository(db: Database) {
  return {
    /** Picks the page by the tallies, and reads the rest for those people only. */
    list(actor: Actor, week: TalliedWeek, scope: Scope, { sort, order, cursor }: PeopleFilter) {
      const sign = order === "asc" ? sql`+` : sql`-`;
      const rank = sql<number>`coalesce(${sign} (${columnValues(actor, week)[sort]})::float8, ${NO_VALUE})`;
      const [direction, after] =
        sort === "name" && order === "desc" ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
      const inOrder = (first: SQLWrapper, { name, id }: Record<"name" | "id", SQLWrapper>): SQL =>
        sql`${first}, lower(${name}) ${direction}, ${id} ${direction}`;
      const last = readCursor(cursor, cursorSchema);

      const page = db
        .select({
          ...personColumns,
          timezone: users.timezone,
          teamId: personTallies.teamId,
          happiness: personTallies.happiness,
          rank: rank.as("rank"),
        })
        .from(personTallies)
        .innerJoin(users, isTalliedUser)
        .where(
          and(
            eq(personTallies.weekStart, week.weekStart),
            whereOverseen(actor, scope),
            last &&
              sql`(${rank}, lower(${users.name}), ${users.id}) ${after} (${last.rank}, lower(${last.name}), ${last.id})`,
          ),
        )
        .orderBy(inOrder(sql`rank`, users))
        .limit(PAGE_SIZE + 1)
        .as("page");

      const theirWeek = { ...week, userId: page.id };
      return db
        .select({
          person: { id: page.id, name: page.name },
          rank: page.rank,
          timezone: page.timezone,
          teamId: page.teamId,
          happiness: page.happiness,
          counted: selectCountedItems(actor, page.id, week.weekStart),
          ...reportFactColumns,
        })
        .from(page)
        .leftJoin(
          reportingSpans,
          and(
            eq(reportingSpans.companyId, week.companyId),
            eq(reportingSpans.userId, page.id),
            whereSpanCovers(week.weekStart),
          ),
        )
        .leftJoin(submissions, isSameWeek(submissions, theirWeek))
        .leftJoin(awayWeeks, isSameWeek(awayWeeks, theirWeek))
        .orderBy(inOrder(page.rank, page));
    },
  };
}
