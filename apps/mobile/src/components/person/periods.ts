import type { Period } from "@quarterbeat/contract/personPage";
import { addQuarters, type Quarter, quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { addWeeks, type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { uniq } from "es-toolkit/array";

export const PERIOD_NAMES = ["month", "recent", "lastQuarter", "year"] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

const WEEKS_IN = { month: 4, recent: 13, year: 52 };

export function periodOf(name: PeriodName, currentWeek: WeekStart, quarterStartMonth: number): Period {
  if (name !== "lastQuarter") return { first: addWeeks(currentWeek, 1 - WEEKS_IN[name]), last: currentWeek };
  const quarter = addQuarters(quarterOf(currentWeek, quarterStartMonth), -1);
  const [first = currentWeek, ...rest] = weeksOfQuarter(quarter, quarterStartMonth);
  return { first, last: addWeeks(first, rest.length) };
}

/** Returns the quarters that overlap the period, newest first. */
export function listQuarters({ first, last }: Period, quarterStartMonth: number): Quarter[] {
  return uniq(weekRange(first, last).map((week) => quarterOf(week, quarterStartMonth))).reverse();
}
