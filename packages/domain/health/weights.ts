export const HEALTH_PARTS = ["objectives", "happiness", "submission", "overdue"] as const;
export const FULL_SCORE = 100;

export type HealthPart = (typeof HEALTH_PARTS)[number];
export type HealthWeights = Record<HealthPart, number>;

export const DEFAULT_HEALTH_WEIGHTS: HealthWeights = {
  objectives: 40,
  happiness: 30,
  submission: 20,
  overdue: 10,
};

export function sumOfParts(valueOfPart: (part: HealthPart) => number): number {
  return HEALTH_PARTS.reduce((sum, part) => sum + valueOfPart(part), 0);
}
