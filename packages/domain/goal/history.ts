import type { Instant } from "../time/instant";
import { addWeeks, type WeekStart } from "../time/week";
import { keyResultProgress, type Target } from "./progress";

/** A start and target that were replaced, with the last week in which they held. */
export type EarlierTarget = Target & { lastWeek: WeekStart };

export type DatedTarget = Target & { firstWeek: WeekStart; earlierTargets: EarlierTarget[] };
export type DatedValue = { weekStart: WeekStart; value: number };

/** Sets a new start and target from `currentWeek` on. Weeks that have ended keep theirs. */
export function retarget<KeyResult extends DatedTarget>(
  keyResult: KeyResult,
  target: Partial<Target>,
  currentWeek: WeekStart,
): KeyResult {
  const { startValue, targetValue, direction, firstWeek, earlierTargets } = keyResult;
  const lastWeek = addWeeks(currentWeek, -1);
  const heldAtAWeeksEnd = firstWeek <= lastWeek && earlierTargets.every((old) => old.lastWeek < lastWeek);
  const ended = heldAtAWeeksEnd ? [{ startValue, targetValue, direction, lastWeek }] : [];
  return { ...keyResult, ...target, earlierTargets: [...earlierTargets, ...ended] };
}

/** Progress at the end of `week`, or null before the key result existed. Takes check-ins newest first. */
export function progressAtEndOf(
  keyResult: DatedTarget,
  checkIns: readonly DatedValue[],
  week: WeekStart,
): number | null {
  const latest = checkIns.find(({ weekStart }) => weekStart <= week);
  if (!latest && week < keyResult.firstWeek) return null;
  const target = keyResult.earlierTargets.find(({ lastWeek }) => week <= lastWeek) ?? keyResult;
  return keyResultProgress(target, latest?.value ?? target.startValue);
}

/** A value can be dated back as far as needed, but not ahead, where it would outlast every later one. */
export function notAfter(now: Instant, claimed: Instant | undefined): Instant {
  return claimed && claimed < now ? claimed : now;
}
