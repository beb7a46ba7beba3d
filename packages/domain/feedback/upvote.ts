import { isWeekLocked, type WeekStart } from "../time/week";

/** This week and last. Any more would undo the limit of one a week. */
export function takesUpvotes(week: WeekStart, currentWeek: WeekStart): boolean {
  return week <= currentWeek && !isWeekLocked(week, currentWeek);
}
