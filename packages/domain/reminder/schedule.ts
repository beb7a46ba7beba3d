import type { NoticeKind } from "../notice/kinds";
import { addDays, type CalendarDate, dateAt } from "../time/calendar";
import { type Instant, MINUTE } from "../time/instant";
import { addWeeks, sundayOf, weekOf } from "../time/week";

/** What goes out on a schedule: the two reminders and the weekly e-mail. */
export const REMINDER_KINDS = ["report", "deadline", "weekly"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The preference that governs each kind of scheduled mail. */
export const NOTICE_KIND_OF = {
  report: "reportReminder",
  deadline: "deadlineReminder",
  weekly: "weeklyReport",
} as const satisfies Record<ReminderKind, NoticeKind>;

/** Every zone's offset is a multiple of this, so one look each quarter of an hour meets every slot. */
export const SLOT_MINUTES = 15;
const MONDAY = 1;
const FRIDAY = 5;
const SUNDAY = 7;

/** `weekday` runs from 1 for Monday to 7, and is null for every day. `time` is `HH:MM`. */
export type Slot = { weekday: number | null; time: string };

export const DEFAULT_SLOTS: Record<ReminderKind, Slot> = {
  report: { weekday: FRIDAY, time: "15:00" },
  deadline: { weekday: null, time: "09:00" },
  weekly: { weekday: MONDAY, time: "09:00" },
};

type WallClock = { date: CalendarDate; time: string };

export function wallClockAt(instant: Instant, timeZone: string): WallClock {
  const time = new Date(instant).toLocaleTimeString("en-GB", { timeZone, hourCycle: "h23" });
  return { date: dateAt(instant, timeZone), time: time.slice(0, 5) };
}

export function minutesBetween(from: WallClock, to: WallClock): number {
  return (Date.parse(`${to.date}T${to.time}Z`) - Date.parse(`${from.date}T${from.time}Z`)) / MINUTE;
}

type Periods = {
  /** What a mail sent on a day is about: a week by its Monday, or a due date. */
  of(day: CalendarDate): CalendarDate;
  /** The last day on which a mail about the period makes sense. */
  lastUsefulDay(period: CalendarDate): CalendarDate;
};

const PERIODS: Record<ReminderKind, Periods> = {
  report: { of: weekOf, lastUsefulDay: (week) => sundayOf(weekOf(week)) },
  deadline: { of: (day) => addDays(day, 1), lastUsefulDay: (dueDate) => addDays(dueDate, -1) },
  weekly: {
    of: (day) => addWeeks(weekOf(day), weekdayOf(day) < FRIDAY ? -1 : 0),
    lastUsefulDay: (week) => addDays(week, 7 + FRIDAY - MONDAY),
  },
};

function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || SUNDAY;
}

/** The weekly e-mail is about the week that is ending from Friday on, and before that about the last one. */
export function periodOf(kind: ReminderKind, day: CalendarDate): CalendarDate {
  return PERIODS[kind].of(day);
}

export function isStillUseful(kind: ReminderKind, period: CalendarDate, today: CalendarDate): boolean {
  return today <= PERIODS[kind].lastUsefulDay(period);
}

/**
 * When a slot last came round. It goes by the wall clock alone, so a time that a clock change skips
 * has passed once the clocks have jumped, and one that comes twice gives the same day twice.
 */
export function lastTurn({ weekday, time }: Slot, now: WallClock): WallClock {
  const [daysAgo, cycle] = weekday === null ? [0, 1] : [(weekdayOf(now.date) - weekday + 7) % 7, 7];
  const isLaterToday = daysAgo === 0 && time > now.time;
  return { date: addDays(now.date, isLaterToday ? -cycle : -daysAgo), time };
}

/** Waits of 1, 2, 4 … minutes, and at most an hour. */
export function minutesUntilRetry(attempts: number): number {
  return Math.min(2 ** (attempts - 1), 60);
}
