import type { Instant } from "../time/instant";
import type { WeekStart } from "../time/week";
import { type DatedTarget, type DatedValue, progressAtEndOf } from "./history";
import type { Pace } from "./pace";
import { keyResultProgress, meanOf } from "./progress";

/** All that follows from a key result's check-ins. */
export type KeyResultStanding = {
  currentValue: number;
  progress: number;
  progressByWeek: (number | null)[];
  call: Pace | null;
  lastCheckInAt: Instant | null;
};

/** All that follows from an objective's own key results. */
export type ObjectiveStanding = {
  keyResultMean: number | null;
  meanByWeek: (number | null)[];
  calls: (Pace | null)[];
  lastCheckInAt: Instant | null;
  leastTouchedAt: Instant | null;
};

export type CountedCheckIn = DatedValue & { call: Pace | null; at: Instant };

/** Takes check-ins newest first, and the weeks of the quarter. */
export function keyResultStanding(
  keyResult: DatedTarget,
  checkIns: readonly CountedCheckIn[],
  weeks: readonly WeekStart[],
): KeyResultStanding {
  const [latest] = checkIns;
  const currentValue = latest?.value ?? keyResult.startValue;
  return {
    currentValue,
    progress: keyResultProgress(keyResult, currentValue),
    progressByWeek: weeks.map((week) => progressAtEndOf(keyResult, checkIns, week)),
    call: latest?.call ?? null,
    lastCheckInAt: latest?.at ?? null,
  };
}

export function objectiveStanding(
  keyResults: readonly (KeyResultStanding & { createdAt: Instant })[],
  weeks: readonly WeekStart[],
): ObjectiveStanding {
  return {
    keyResultMean: meanOf(keyResults.map((each) => each.progress)),
    meanByWeek: weeks.map((_, index) => meanOf(keyResults.map((each) => each.progressByWeek[index]))),
    calls: [...new Set(keyResults.map((each) => each.call))],
    lastCheckInAt:
      keyResults
        .flatMap((each) => each.lastCheckInAt ?? [])
        .sort()
        .at(-1) ?? null,
    leastTouchedAt: keyResults.map((each) => each.lastCheckInAt ?? each.createdAt).sort()[0] ?? null,
  };
}
