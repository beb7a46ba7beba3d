import { LIMITS } from "../limits";
import { addWeeks, type WeekStart } from "../time/week";

export type Period = { firstWeek: WeekStart; lastWeek: WeekStart };

/** The weeks that can be marked or unmarked. Earlier ones are locked, and keep their numbers. */
export function awayWindow(currentWeek: WeekStart): Period {
  return { firstWeek: addWeeks(currentWeek, -1), lastWeek: addWeeks(currentWeek, LIMITS.awayWeeksAhead) };
}

/** Joins weeks that follow one another. They must be in order. */
export function toPeriods(weeks: readonly WeekStart[]): Period[] {
  const periods: Period[] = [];
  for (const week of weeks) {
    const latest = periods.at(-1);
    if (latest?.lastWeek === addWeeks(week, -1)) latest.lastWeek = week;
    else periods.push({ firstWeek: week, lastWeek: week });
  }
  return periods;
}
