import type { CompanyId, TeamId } from "@quarterbeat/domain/ids";
import { type CalendarDate, dateAt } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { Actor } from "../access/actor";
import { getVisibleTeam } from "../access/teams";
import type { Dependencies } from "../dependencies";
import type { CompanyWeek } from "../feature/tally/recountWeek";
import { makeTallyRepository } from "../feature/tally/tallyRepository";
import { makeTallyUsecase } from "../feature/tally/tallyUsecase";
import { isAnyOf } from "../infra/database/conditions";
import { dayIndex, type ItemCountColumns } from "./itemCounts";

/** A team with its sub-teams, hidden ones included, or with null the whole company. */
export type Scope = TeamId[] | null;

export function scopeOf(actor: Actor, teamId: TeamId | undefined): Scope {
  return teamId ? actor.tree.subtree(getVisibleTeam(actor, teamId).id) : null;
}

export function whereInScope(teamId: SQLWrapper, scope: Scope): SQL | undefined {
  return scope ? isAnyOf(teamId, scope) : undefined;
}

/** Indexes `rows` by team, and returns a lookup of the rows in any scope. */
export function indexByScope<Row extends { teamId: TeamId | null }>(rows: Row[]): (scope: Scope) => Row[] {
  // A Map, because an object with a thousand UUIDs as its keys is several times slower to build.
  const rowsByTeam = new Map<TeamId | null, Row[]>(rows.map((row) => [row.teamId, []]));
  for (const row of rows) rowsByTeam.get(row.teamId)?.push(row);
  return (scope) => scope?.flatMap((teamId) => rowsByTeam.get(teamId) ?? []) ?? rows;
}

/** A week whose tallies are up to date. */
export type TalliedWeek = CompanyWeek & {
  /** The dates that it is for the company's people: never more than three at once. */
  todays: CalendarDate[];
  /** What depends on the date in a person's time zone. */
  byToday(timezone: SQLWrapper, value: (today: CalendarDate) => SQL): SQL;
  overdue(counts: ItemCountColumns, timezone: SQLWrapper): SQL;
};

export function makeOpenTalliedWeek(dependencies: Dependencies) {
  const { catchUp } = makeTallyUsecase(dependencies);
  const tallies = makeTallyRepository(dependencies.db);

  /** A caller who opens several weeks catches up once, and hands that in. */
  return async (
    companyId: CompanyId,
    weekStart: WeekStart,
    caughtUp: Promise<void> = catchUp(companyId),
  ): Promise<TalliedWeek> => {
    await caughtUp;
    // Dates are worked out here, because PostgreSQL may not know a zone by the name that a device gave it.
    const now = dependencies.clock.now();
    const timezones = ["UTC", ...(await tallies.listTimezones(companyId, weekStart))];
    const days = Object.entries(groupBy(timezones, (timezone) => dateAt(now, timezone)));

    const byToday: TalliedWeek["byToday"] = (timezone, value) => {
      const cases = days.map(([today, names]) => sql`when ${timezone} in ${names} then ${value(today)}`);
      // A past week's tallies lack the zones that people have moved to since. That week has ended in UTC too.
      return sql`case ${sql.join(cases, sql` `)} else ${value(dateAt(now, "UTC"))} end`;
    };
    return {
      companyId,
      weekStart,
      todays: days.map(([today]) => today),
      byToday,
      overdue: ({ overdueByDay }, timezone) =>
        sql`(${overdueByDay})[${byToday(timezone, (today) => sql`${dayIndex(weekStart, today) + 1}::int`)}]`,
    };
  };
}
