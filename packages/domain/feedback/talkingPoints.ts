import { type CategoryKind, type ItemLife, isOutstanding } from "../item/item";
import { hasHappinessFallen } from "../pulse/pulse";
import { addWeeks, type WeekStart, weeksBetween } from "../time/week";

const WORTH_RAISING_FROM_WEEK: Partial<Record<CategoryKind, number>> = { problems: 2, plans: 3 };
export const HAPPINESS_WEEKS_COMPARED = 3;

export type WeekHappiness = { weekStart: WeekStart; stars: number };

/** 1 in an item's first week. */
export function ageInWeeks(item: ItemLife, week: WeekStart): number {
  return weeksBetween(item.weekStart, week) + 1;
}

/** A problem in its second week, or a plan in its third. */
export function isDraggingOn(item: ItemLife, currentWeek: WeekStart): boolean {
  const fromWeek = WORTH_RAISING_FROM_WEEK[item.kind];
  return fromWeek !== undefined && isOutstanding(item) && ageInWeeks(item, currentWeek) >= fromWeek;
}

/** Holds an answer from this week or last against the best before it, so that a slow slide shows too. Oldest first. */
export function findFallInHappiness(
  answers: readonly WeekHappiness[],
  currentWeek: WeekStart,
): (WeekHappiness & { from: number }) | null {
  const latest = answers.at(-1);
  if (!latest || latest.weekStart < addWeeks(currentWeek, -1)) return null;
  const from = Math.max(...answers.map(({ stars }) => stars));
  return hasHappinessFallen(from, latest.stars) ? { ...latest, from } : null;
}
