import type { CalendarDate } from "../time/calendar";
import type { WeekStart } from "../time/week";
import { type ItemLife, isOutstanding, isOverdue, lifeIn, referenceDay, showsIn } from "./item";

/** `dueDate` is the one that held in the week being measured. */
export type MeasuredItem = ItemLife & { dueDate: CalendarDate | null; unassigned: boolean };

export type WeekMeasures = {
  itemCount: number;
  plans: number;
  plansDone: number;
  completionRatio: number | null;
  open: number;
  overdue: number;
  problems: number;
};

export function ratio(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

export function measureWeek(
  items: readonly MeasuredItem[],
  week: WeekStart,
  today: CalendarDate,
): WeekMeasures {
  const day = referenceDay(week, today);
  const shown = items
    .filter((item) => !item.unassigned && showsIn(item, week))
    .map((item) => lifeIn(item, week));
  const plans = shown.filter((item) => item.kind === "plans");
  const plansDone = plans.filter((plan) => plan.status === "done").length;
  const open = shown.filter(isOutstanding);
  return {
    itemCount: shown.length,
    plans: plans.length,
    plansDone,
    completionRatio: ratio(plansDone, plans.length),
    open: open.length,
    overdue: open.filter((item) => isOverdue(item, day)).length,
    problems: open.filter((item) => item.kind === "problems").length,
  };
}
