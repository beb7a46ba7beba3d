import { addWeeks, type WeekStart } from "../time/week";
import type { Direction } from "./levels";

/** A value exactly at the threshold is not red, and neither is a KPI with no value yet. */
export function isUnderperforming(
  { threshold, direction }: { threshold: number; direction: Direction },
  value: number | null,
): boolean {
  return value !== null && isBetter(direction, threshold, value);
}

/** A fall is good news where the direction is down. */
export function isBetter(direction: Direction, value: number, other: number): boolean {
  return direction === "up" ? value > other : value < other;
}

/** True when neither `currentWeek` nor the week before it has a value. A KPI without values is not stale. */
export function isKpiStale(latestWeek: WeekStart | undefined, currentWeek: WeekStart): boolean {
  return latestWeek !== undefined && latestWeek < addWeeks(currentWeek, -1);
}
