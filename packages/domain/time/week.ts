import { z } from "zod";

import { addDays, type CalendarDate, dateAt, daysBetween, toDay } from "./calendar";
import type { Instant } from "./instant";

const mondaySchema = z.string().brand<"WeekStart">();

/** A week, named by its Monday. */
export type WeekStart = z.infer<typeof mondaySchema>;

export function weekOf(date: CalendarDate): WeekStart {
  const daysSinceMonday = (toDay(date).day() + 6) % 7;
  return mondaySchema.parse(addDays(date, -daysSinceMonday));
}

export function weekAt(instant: Instant, timezone: string): WeekStart {
  return weekOf(dateAt(instant, timezone));
}

export function addWeeks(week: WeekStart, weeks: number): WeekStart {
  return mondaySchema.parse(addDays(week, weeks * 7));
}

export function weeksBetween(from: WeekStart, to: WeekStart): number {
  return daysBetween(from, to) / 7;
}

/** Every week from `first` to `last`, both included. */
export function weekRange(first: WeekStart, last: WeekStart): WeekStart[] {
  return Array.from({ length: weeksBetween(first, last) + 1 }, (_, index) => addWeeks(first, index));
}

export function sundayOf(week: WeekStart): CalendarDate {
  return addDays(week, 6);
}

/** A week locks 7 days after it ends. */
export function isWeekLocked(week: WeekStart, currentWeek: WeekStart): boolean {
  return weeksBetween(week, currentWeek) > 1;
}

/** Items can be written in last week, this week and next week. */
export function isWeekWritable(week: WeekStart, currentWeek: WeekStart): boolean {
  return Math.abs(weeksBetween(week, currentWeek)) <= 1;
}
