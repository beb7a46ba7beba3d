import { addDays, type CalendarDate, fromDay, toDay } from "./calendar";
import type { Instant } from "./instant";
import { type WeekStart, weekAt, weekOf, weekRange } from "./week";

/** A label such as `2026-Q4`. Its year is the one in which the business year began. */
export type Quarter = string;

export type QuarterDates = { first: CalendarDate; last: CalendarDate };

function toOrdinal(quarter: Quarter): number {
  return Number(quarter.slice(0, 4)) * 4 + Number(quarter.slice(6)) - 1;
}

function fromOrdinal(ordinal: number): Quarter {
  return `${Math.floor(ordinal / 4)}-Q${(ordinal % 4) + 1}`;
}

/** A week belongs to the quarter of its Monday, so this takes weeks too. */
export function quarterOf(date: CalendarDate, startMonth: number): Quarter {
  const day = toDay(date);
  return fromOrdinal(Math.floor((day.year() * 12 + day.month() - (startMonth - 1)) / 3));
}

/** The quarter of the week that it is at `instant` in `timezone`. */
export function getQuarterAt(
  instant: Instant,
  { timezone, quarterStartMonth }: { timezone: string; quarterStartMonth: number },
): Quarter {
  return quarterOf(weekAt(instant, timezone), quarterStartMonth);
}

export function addQuarters(quarter: Quarter, quarters: number): Quarter {
  return fromOrdinal(toOrdinal(quarter) + quarters);
}

export function quarterDates(quarter: Quarter, startMonth: number): QuarterDates {
  const monthsIntoYear = (toOrdinal(quarter) % 4) * 3 + startMonth - 1;
  const first = toDay(`${quarter.slice(0, 4)}-01-01`).add(monthsIntoYear, "month");
  return { first: fromDay(first), last: fromDay(first.add(3, "month").subtract(1, "day")) };
}

export function weeksOfQuarter(quarter: Quarter, startMonth: number): WeekStart[] {
  const { first, last } = quarterDates(quarter, startMonth);
  return weekRange(weekOf(addDays(first, 6)), weekOf(last));
}
