import type { WeekFigures } from "@quarterbeat/contract/teamReport";
import type { UserId } from "@quarterbeat/domain/ids";
import { referenceDay } from "@quarterbeat/domain/item/item";
import { type CalendarDate, daysBetween } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, eq, not, sql } from "drizzle-orm";
import { groupBy, memoize, sumBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { makeOpaquePlaceholder } from "../../infra/database/placeholders";
import { asShownIn, countOf, shown } from "../../query/itemCounts";
import { whereShownBetween } from "../../query/itemQuery";

type WeekCounts = Omit<WeekFigures, "happiness">;

/** Counts each person's week from the items that `actor` can see. `today` is the person's own date. */
type LoadWeekCounts = (
  actor: Actor,
  week: WeekStart,
  people: { userId: UserId; today: CalendarDate }[],
) => Promise<(userId: UserId) => WeekCounts>;

export function makeLoadWeekCounts(db: Database): LoadWeekCounts {
  const weekParameter = makeOpaquePlaceholder("week", "date");
  const { userId, teamId, writtenInPrivate } = items;
  // Grouping by audience keeps the statement independent of the viewer.
  const selectGroups = db
    .select({
      userId,
      teamId,
      writtenInPrivate,
      plans: countOf(shown.plans),
      plansDone: countOf(shown.plansDone),
      problems: countOf(shown.problems),
      overdue: countOf(shown.overdueOn(sql`person.day`)),
    })
    .from(
      sql`unnest(${makeOpaquePlaceholder("userIds", "uuid[]")}::uuid[], ${sql.placeholder("days")}::int[]) as person (id, day)`,
    )
    .innerJoin(items, eq(userId, sql`person.id`))
    .crossJoinLateral(asShownIn(weekParameter))
    .where(
      and(
        eq(items.companyId, sql.placeholder("companyId")),
        whereShownBetween(weekParameter, weekParameter),
        not(items.unassigned),
      ),
    )
    .groupBy(userId, teamId, writtenInPrivate)
    .prepare("team_report_counts");

  return async (actor, week, people) => {
    const getDay = memoize((today: CalendarDate) => daysBetween(week, referenceDay(week, today)));
    const groups = await selectGroups.execute({
      companyId: actor.companyId,
      week,
      userIds: people.map((person) => person.userId),
      days: people.map(({ today }) => getDay(today)),
    });
    const visibleGroups = groupBy(
      groups.filter((group) => canSee(actor, group)),
      (group) => group.userId,
    );

    return (personId) => {
      const sumCounts = (name: keyof WeekCounts): number =>
        sumBy(visibleGroups[personId] ?? [], (group) => group[name]);
      return {
        plans: sumCounts("plans"),
        plansDone: sumCounts("plansDone"),
        overdue: sumCounts("overdue"),
        problems: sumCounts("problems"),
      };
    };
  };
}
