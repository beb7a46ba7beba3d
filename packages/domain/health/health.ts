import { ratio } from "../item/measures";
import { MAX_STARS } from "../pulse/pulse";
import { FULL_SCORE, type HealthPart, type HealthWeights, sumOfParts } from "./weights";

/** One week of a company, or of a team with its sub-teams. */
export type HealthFacts = {
  /** The mean, or null with no objectives. */
  objectives: { progress: number | null };
  /** As the viewer may see it, or the score would give it away. */
  happiness: { average: number | null };
  reports: { expected: number; submitted: number };
  items: { count: number; open: number; overdue: number };
};

/** Each part runs from 0 to 1, where 1 is best. It is null where there is no data. */
export type HealthScore = { score: number | null; parts: Record<HealthPart, number | null> };

export function scoreHealth(
  { objectives, happiness: { average }, reports, items }: HealthFacts,
  weights: HealthWeights,
): HealthScore {
  const parts = {
    objectives: objectives.progress,
    happiness: average === null ? null : (average - 1) / (MAX_STARS - 1),
    submission: ratio(reports.submitted, reports.expected),
    overdue: items.count === 0 ? null : 1 - (ratio(items.overdue, items.open) ?? 0),
  };
  // Reports are expected from the first day, which alone would greet a new company with a score of 0.
  const isUntouched =
    objectives.progress === null && average === null && reports.submitted === 0 && items.count === 0;
  const earned = sumOfParts((part) => weights[part] * (parts[part] ?? 0));
  const possible = sumOfParts((part) => (parts[part] === null ? 0 : weights[part]));
  return { score: isUntouched ? null : ratio(earned * FULL_SCORE, possible), parts };
}
