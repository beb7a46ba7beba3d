import type { Direction } from "./levels";

/** `direction` says which side of the target counts as met when the target equals the start. */
export type Target = { startValue: number; targetValue: number; direction: Direction };

export function clampRatio(ratio: number): number {
  return Math.min(Math.max(ratio, 0), 1);
}

export function keyResultProgress({ startValue, targetValue, direction }: Target, value: number): number {
  if (targetValue !== startValue) return clampRatio((value - startValue) / (targetValue - startValue));
  return Number(direction === "up" ? value >= targetValue : value <= targetValue);
}

/** The mean of those that are there, or null where none is. */
export function meanOf(ratios: readonly (number | null | undefined)[]): number | null {
  const present = ratios.filter((ratio) => typeof ratio === "number");
  return present.length === 0 ? null : present.reduce((sum, ratio) => sum + ratio, 0) / present.length;
}
