import type { Concern } from "@quarterbeat/contract/dashboard";
import { MOST_CONCERNS, OLD_PROBLEM_WEEKS } from "@quarterbeat/domain/health/attention";
import { hasHappinessFallen, MAX_STARS } from "@quarterbeat/domain/pulse/pulse";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import { addWeeks, type WeekStart, weekOf, weeksBetween } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { itemTallies, personTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, between, eq, inArray, lt, lte, or, type SQL, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { byName } from "../../query/byName";
import { asShownIn, shown, whereCounted } from "../../query/itemCounts";
import { isTalliedUser, whereOverseen } from "../../query/overseenPeople";
import { personColumns } from "../../query/personColumns";
import { isSameWeek } from "../../query/reportFacts";
import type { Scope, TalliedWeek } from "../../query/talliedWeek";
import { whereTallyOf } from "../tally/recountWeek";

const STARS = range(1, MAX_STARS + 1);
const FALLS = STARS.flatMap((from) =>
  STARS.filter((to) => hasHappinessFallen(from, to)).map((to) => ({ from, to })),
);

/** The person counts in `week` too, and so had not left by then. `condition` tests that tally as `later`. */
function whereTalliedIn(week: WeekStart, condition: SQL = sql`true`): SQL {
  return sql`exists (select from ${personTallies} later
    where (later.company_id, later.week_start, later.user_id) = (${personTallies.companyId}, ${week}, ${personTallies.userId})
      and ${condition} offset 0)`;
}

/** What needs attention among the people whom the actor oversees, each list worst first. */
export function makeConcernRepository(db: Database) {
  return {
    /** An open week also lists the previous week's fall of each person who has not answered again. */
    async listFallsInHappiness(
      actor: Actor,
      { weekStart }: TalliedWeek,
      scope: Scope,
      isClosed: boolean,
    ): Promise<Concern[]> {
      const isCarriedOver = isClosed
        ? undefined
        : and(
            eq(personTallies.weekStart, addWeeks(weekStart, -1)),
            whereTalliedIn(weekStart, sql`later.happiness is null`),
          );
      const from = sql<number>`${personTallies.happinessLastWeek}`;
      const to = sql<number>`${personTallies.happiness}`;
      const rows = await db
        .select({ person: personColumns, from, to })
        .from(personTallies)
        .innerJoin(users, isTalliedUser)
        .where(
          and(
            or(eq(personTallies.weekStart, weekStart), isCarriedOver),
            whereOverseen(actor, scope),
            lt(to, from),
            or(...FALLS.map((fall) => and(eq(from, fall.from), eq(to, fall.to)))),
          ),
        )
        .orderBy(to, sql`${from} desc`, byName)
        .limit(MOST_CONCERNS);
      return rows.map((row) => ({ reason: "happinessFell", ...row }));
    },

    /** The last two weeks that had ended for them: the week itself is one of them only once it has closed. */
    async listMissedReports(actor: Actor, week: TalliedWeek, scope: Scope): Promise<Concern[]> {
      const { weekStart } = week;
      function whereEndedLast(today: CalendarDate): SQL {
        const last = weekOf(today) > weekStart ? weekStart : addWeeks(weekOf(today), -1);
        return between(personTallies.weekStart, addWeeks(last, -1), last);
      }
      const rows = await db
        .select({ person: personColumns, weekStart: sql<WeekStart>`max(${personTallies.weekStart})` })
        .from(personTallies)
        .innerJoin(users, isTalliedUser)
        .where(
          and(
            sql`${personTallies.expected} and not ${personTallies.submitted}`,
            or(...week.todays.map(whereEndedLast)),
            week.byToday(users.timezone, whereEndedLast),
            whereOverseen(actor, scope),
            whereTalliedIn(weekStart),
          ),
        )
        .groupBy(users.id)
        .having(sql`count(*) = 2`)
        .orderBy(byName)
        .limit(MOST_CONCERNS);
      return rows.map((row) => ({ reason: "missedReports", ...row }));
    },

    async listOldProblems(actor: Actor, week: TalliedWeek, scope: Scope): Promise<Concern[]> {
      const { weekStart } = week;
      const latest = addWeeks(weekStart, -OLD_PROBLEM_WEEKS);
      const authors = db
        .select({ id: itemTallies.userId })
        .from(itemTallies)
        .innerJoin(personTallies, isSameWeek(personTallies, itemTallies))
        .where(
          and(
            whereTallyOf(itemTallies, week),
            lte(itemTallies.problemSince, latest),
            whereVisible(actor, itemTallies),
            whereOverseen(actor, scope),
          ),
        )
        .orderBy(itemTallies.problemSince, itemTallies.userId)
        .limit(MOST_CONCERNS);
      const rows = await db
        .select({ person: personColumns, item: { id: items.id, text: items.text }, since: items.weekStart })
        .from(items)
        .innerJoin(users, eq(users.id, items.userId))
        .crossJoinLateral(asShownIn(weekStart))
        .where(
          and(
            inArray(items.userId, authors),
            whereCounted(actor, weekStart),
            shown.problems,
            lte(items.weekStart, latest),
          ),
        )
        .orderBy(items.weekStart, items.userId, items.id)
        .limit(MOST_CONCERNS);
      return rows.map(({ since, ...row }) => ({
        reason: "oldProblem",
        ...row,
        weeks: weeksBetween(since, weekStart),
      }));
    },
  };
}
