import { type CategoryKind, type ItemLife, isOutstanding } from "../item/item";
import { addWeeks, type WeekStart, weeksBetween } from "../time/week";

const WORTH_RAISING_FROM_WEEK: Partial<Record<CategoryKind, number>> = { problems: 2, plans: 3 };
export const HAPPINESS_WEEKS_COMPARED = 5;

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

/** An answer from this week or last that is a star or more below the mean of those before it. Oldest first. */
export function findFallInHappiness(
  answers: readonly WeekHappiness[],
  currentWeek: WeekStart,
): (WeekHappiness & { usual: number }) | null {
  const latest = answers.at(-1);
  const earlier = answers.slice(0, -1);
  if (!latest || earlier.length === 0 || latest.weekStart < addWeeks(currentWeek, -1)) return null;
  const usual = earlier.reduce((sum, { stars }) => sum + stars, 0) / earlier.length;
  return usual - latest.stars >= 1 ? { ...latest, usual } : null;
}
