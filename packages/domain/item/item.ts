import type { CalendarDate } from "../time/calendar";
import { addWeeks, sundayOf, type WeekStart } from "../time/week";

export const CATEGORY_KINDS = ["progress", "plans", "problems", "custom"] as const;
export const ITEM_STATUSES = ["open", "done"] as const;
export const ITEM_SOURCES = ["app", "email", "tracker"] as const;

export type CategoryKind = (typeof CATEGORY_KINDS)[number];
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** An item is stored once and shows in every week from `weekStart` to `lastWeek`. */
export type ItemLife = {
  /** What it was written as. A finished plan is listed under Progress, and is still a plan. */
  kind: CategoryKind;
  status: ItemStatus;
  weekStart: WeekStart;
  /** Null while it carries over. */
  lastWeek: WeekStart | null;
};

/** The due date that held in the weeks before `changedIn`. */
export type EarlierDueDate = { changedIn: WeekStart; dueDate: CalendarDate | null };
export type Dated = { dueDate: CalendarDate | null; earlierDueDates: EarlierDueDate[] };

export function carriesOver(kind: CategoryKind): boolean {
  return kind === "plans" || kind === "problems";
}

export function beginLife(kind: CategoryKind, week: WeekStart): ItemLife {
  return {
    kind,
    status: kind === "progress" ? "done" : "open",
    weekStart: week,
    lastWeek: carriesOver(kind) ? null : week,
  };
}

function endIn(item: ItemLife, week: WeekStart): WeekStart {
  return carriesOver(item.kind) && week > item.weekStart ? week : item.weekStart;
}

export function finish<T extends ItemLife>(item: T, week: WeekStart): T {
  return item.status === "done" ? item : { ...item, status: "done", lastWeek: endIn(item, week) };
}

export function drop<T extends ItemLife>(item: T, week: WeekStart): T {
  return item.lastWeek === null ? { ...item, lastWeek: endIn(item, week) } : item;
}

/** Moves an item to another section. A plan that is moved to Progress is finished. */
export function moveToSection<T extends ItemLife>(item: T, section: CategoryKind, currentWeek: WeekStart): T {
  if (section === sectionOf(item)) return item;
  if (item.kind === "plans" && section === "progress") return finish(item, currentWeek);
  return { ...item, ...beginLife(section, item.weekStart) };
}

export function reopen<T extends ItemLife>(item: T): T {
  return { ...item, ...beginLife(item.kind, item.weekStart) };
}

export const MOVES = { finish, drop, reopen };
export type Move = keyof typeof MOVES;

export function isDropped(item: ItemLife): boolean {
  return carriesOver(item.kind) && item.status === "open" && item.lastWeek !== null;
}

export function showsIn(item: ItemLife, week: WeekStart): boolean {
  return item.weekStart <= week && (item.lastWeek === null || item.lastWeek >= week);
}

export function isNextWeeksPlan(item: ItemLife, week: WeekStart): boolean {
  return item.kind === "plans" && item.weekStart > week && item.weekStart === addWeeks(week, 1);
}

/** The item as `week` shows it: still open in the weeks before it was finished or dropped. */
export function lifeIn<T extends ItemLife>(item: T, week: WeekStart): T {
  return carriesOver(item.kind) && item.lastWeek !== null && item.lastWeek > week ? reopen(item) : item;
}

/** The kind of section that lists the item. */
export function sectionOf(item: Pick<ItemLife, "kind" | "status">): CategoryKind {
  return item.kind === "plans" && item.status === "done" ? "progress" : item.kind;
}

/** Changes the due date from `currentWeek` on, so that weeks that have ended keep their numbers. */
export function redate<T extends Dated & ItemLife>(
  item: T,
  dueDate: CalendarDate | null,
  currentWeek: WeekStart,
): T {
  const isPastAffected =
    dueDate !== item.dueDate &&
    item.weekStart < currentWeek &&
    !item.earlierDueDates.some((earlier) => earlier.changedIn >= currentWeek);
  const kept = isPastAffected ? [{ changedIn: currentWeek, dueDate: item.dueDate }] : [];
  return { ...item, dueDate, earlierDueDates: [...item.earlierDueDates, ...kept] };
}

export function dueDateIn(item: Dated, week: WeekStart): CalendarDate | null {
  return (item.earlierDueDates.find((earlier) => earlier.changedIn > week) ?? item).dueDate;
}

/** The day against which a week's due dates are held: today, or its Sunday once it has ended. */
export function referenceDay(week: WeekStart, today: CalendarDate): CalendarDate {
  const sunday = sundayOf(week);
  return today < sunday ? today : sunday;
}

/** Still to be done: neither finished nor dropped. */
export function isOutstanding(item: ItemLife): boolean {
  return item.status === "open" && !isDropped(item);
}

export function isOverdue(item: ItemLife & { dueDate: CalendarDate | null }, day: CalendarDate): boolean {
  return isOutstanding(item) && item.dueDate !== null && item.dueDate < day;
}
