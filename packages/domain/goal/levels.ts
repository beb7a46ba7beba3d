export const GOAL_LEVELS = ["company", "team", "person"] as const;
export const DIRECTIONS = ["up", "down"] as const;

export type GoalLevel = (typeof GOAL_LEVELS)[number];
export type Direction = (typeof DIRECTIONS)[number];
