/** A moment, always as `Date.toISOString` spells it, so that instants compare as text. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(moment: string | number | Date): Instant {
  return new Date(moment).toISOString();
}

export function addTime(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

/** When a write that may have waited offline took place. A tap counts for up to 7 days. */
export function timeOfTap(claimed: Instant | undefined, now: Instant): Instant {
  return claimed && claimed <= now && claimed >= addTime(now, -7 * DAY) ? claimed : now;
}
