export const QUESTION_KINDS = ["stars", "text"] as const;
export const MAX_STARS = 5;
export const FEWEST_ANSWERS_FOR_AVERAGE = 3;
const MIN_ANSWERS_FOR_DECIMAL_AVERAGE = 20;

export type PulseTotals = { answers: number; stars: number };

export type PulseAverage = {
  /** Null while it is hidden. */
  average: number | null;
  /** Rounded to half a star, so that no single answer can be worked back from it. */
  approximate: boolean;
  /** Null for a viewer who may not see every answer. */
  answers: number | null;
};

/**
 * Exact only if `seesEveryAnswer`. An exact average reveals its answer count, and the difference between
 * those of a team and its sub-teams reveals the answer of the team's lead.
 */
export function pulseAverage(totals: PulseTotals, seesEveryAnswer: boolean): PulseAverage {
  const answers = seesEveryAnswer ? totals.answers : null;
  if (totals.answers < FEWEST_ANSWERS_FOR_AVERAGE) return { average: null, approximate: false, answers };
  const exact = totals.stars / totals.answers;
  if (seesEveryAnswer) return { average: exact, approximate: false, answers };
  const approximate = totals.answers < MIN_ANSWERS_FOR_DECIMAL_AVERAGE;
  const stepsPerStar = approximate ? 2 : 10;
  return { average: Math.round(exact * stepsPerStar) / stepsPerStar, approximate, answers };
}

const SHARP_FALL = 2;
export const MAX_UNHAPPY_STARS = 2;

/** A fall that is worth a word: by two stars or more, or by any into unhappiness. */
export function hasHappinessFallen(before: number | null, after: number | null): boolean {
  if (before === null || after === null) return false;
  return before - after >= (after <= MAX_UNHAPPY_STARS ? 1 : SHARP_FALL);
}
