export type HealthWeights = { objectives: number; happiness: number; submission: number; overdue: number };

export const DEFAULT_HEALTH_WEIGHTS: HealthWeights = {
  objectives: 40,
  happiness: 30,
  submission: 20,
  overdue: 10,
};
