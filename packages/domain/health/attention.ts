/** From the most pressing to the least. */
const REASONS = ["redKpi", "offTrack", "happinessFell", "oldProblem", "missedReports", "stale"] as const;

export const MOST_CONCERNS = 8;
/** A problem needs attention once it has been open this long. */
export const OLD_PROBLEM_WEEKS = 2;

/**
 * Takes the worst of each reason, then the second worst, and so on, so that twenty red KPIs cannot
 * hide one unhappy person. Within a reason, `concerns` come worst first.
 */
export function rankConcerns<Concern extends { reason: (typeof REASONS)[number] }>(
  concerns: readonly Concern[],
): Concern[] {
  const groups = REASONS.map((reason) => concerns.filter((concern) => concern.reason === reason));
  const chosen = groups
    .flatMap((group) => group.map((concern, place) => ({ concern, place })))
    .sort((a, b) => a.place - b.place)
    .slice(0, MOST_CONCERNS)
    .map(({ concern }) => concern);
  return groups.flat().filter((concern) => chosen.includes(concern));
}
