import { type CalendarDate, dateAt, daysBetween } from "../time/calendar";
import { addTime, DAY, type Instant } from "../time/instant";
import { type Quarter, type QuarterDates, quarterDates, weeksOfQuarter } from "../time/quarter";
import { clampRatio } from "./progress";

/** From best to worst. */
export const PACES = ["on_track", "at_risk", "off_track"] as const;
export type Pace = (typeof PACES)[number];

const AT_RISK_BEHIND = 0.1;
const OFF_TRACK_BEHIND = 0.25;
// Exactly 10 or 25 points behind is at risk, whichever way a binary fraction rounds.
const NOISE = 1e-9;
const STALE_AFTER_DAYS = 7;
const FIRST_WEEK_WITH_FORECAST = 3;

/** Where a quarter stands at one moment, for one person. */
export type QuarterTime = {
  shareGone: number;
  weeksBegun: number;
  /** A key result last touched before this is stale. Null while none can be. */
  staleBefore: Instant | null;
};

/** The share of the quarter that has gone by the end of `date`. */
export function shareGoneBy(date: CalendarDate, { first, last }: QuarterDates): number {
  return clampRatio((daysBetween(first, date) + 1) / (daysBetween(first, last) + 1));
}

export function quarterTime(
  quarter: Quarter,
  startMonth: number,
  now: Instant,
  timezone: string,
): QuarterTime {
  const today = dateAt(now, timezone);
  const dates = quarterDates(quarter, startMonth);
  const expectsCheckIns = daysBetween(dates.first, today) >= STALE_AFTER_DAYS && today <= dates.last;
  return {
    shareGone: shareGoneBy(today, dates),
    weeksBegun: weeksOfQuarter(quarter, startMonth).filter((week) => week <= today).length,
    staleBefore: expectsCheckIns ? addTime(now, -STALE_AFTER_DAYS * DAY) : null,
  };
}

/** The progress below which a goal is at risk, and below which it is off track. */
export function paceCutoffs(shareGone: number): Record<Exclude<Pace, "on_track">, number> {
  return { at_risk: shareGone - AT_RISK_BEHIND + NOISE, off_track: shareGone - OFF_TRACK_BEHIND - NOISE };
}

/**
 * `calls` has an entry for each key result: its owner's own call, or null to go by the numbers.
 * The worst of them holds, so one hopeful call cannot cover for the rest of an objective.
 */
export function paceOf(progress: number, shareGone: number, calls: readonly (Pace | null)[] = []): Pace {
  const cutoffs = paceCutoffs(shareGone);
  const behind: Pace = progress < cutoffs.off_track ? "off_track" : "at_risk";
  const measured = progress < cutoffs.at_risk ? behind : "on_track";
  return PACES[Math.max(...calls.map((call) => PACES.indexOf(call ?? measured)))] ?? measured;
}

/** Where progress ends up at its rate so far. The first two weeks say too little. */
export function forecastOf(progress: number, { shareGone, weeksBegun }: QuarterTime): number | null {
  return weeksBegun < FIRST_WEEK_WITH_FORECAST ? null : clampRatio(progress / shareGone);
}

/** `touchedAt` is a key result's latest check-in, or its creation while it has none. */
export function isStale(touchedAt: Instant | null, { staleBefore }: QuarterTime): boolean {
  return touchedAt !== null && staleBefore !== null && touchedAt < staleBefore;
}
