import type { TeamId, UserId } from "../ids";
import {
  beginLife,
  type Dated,
  drop,
  finish,
  type ItemLife,
  isDropped,
  isOutstanding,
  redate,
  reopen,
} from "../item/item";
import type { CalendarDate } from "../time/calendar";
import type { Instant } from "../time/instant";
import { isWeekLocked, type WeekStart } from "../time/week";
import type { IssueState } from "./issue";

/** An issue as the last sync left it. Where its item differs from this, a person changed the item. */
export type Imported = {
  title: string;
  dueDate: CalendarDate | null;
  state: IssueState;
  tiedTeamId: TeamId | null;
};

export type Holder = { userId: UserId; unassigned: boolean; teamId: TeamId; writtenInPrivate: boolean };

/** An issue as it is now. It has no holder when it is to be skipped. */
export type IssueNow = Imported & { holder: Holder | undefined; changedAt: Instant; closedIn: WeekStart };

export type FollowingItem = ItemLife & Dated & Holder & { text: string; updatedAt: Instant };

export type Following<Item> = {
  item: Item;
  imported: Imported;
  /** The item stays as a record of past weeks, and the issue needs a new one. */
  isRetired: boolean;
};

export function toImported({ title, dueDate, state, tiedTeamId }: Imported): Imported {
  return { title, dueDate, state, tiedTeamId };
}

/** How an issue's new item begins, if it gets one. */
export function lifeForIssue(
  issue: IssueNow,
  firstWeek: WeekStart,
  currentWeek: WeekStart,
): ItemLife | undefined {
  if (issue.state === "open") return beginLife("plans", currentWeek);
  return issue.state === "resolved" && issue.closedIn >= firstWeek
    ? beginLife("progress", issue.closedIn)
    : undefined;
}

function isInState(item: ItemLife, state: IssueState | undefined): boolean {
  if (isDropped(item)) return state === "abandoned" || state === "gone";
  return state === (item.status === "done" ? "resolved" : "open");
}

function toState<Item extends ItemLife>(
  item: Item,
  { state, closedIn }: IssueNow,
  currentWeek: WeekStart,
): Item {
  if (state === "resolved") return finish(item, closedIn);
  if (state === "gone") return drop(item, currentWeek);
  const wasNoPlan = item.kind === "progress";
  if (state === "abandoned")
    return drop({ ...item, kind: wasNoPlan ? "plans" : item.kind, status: "open" }, closedIn);
  return wasNoPlan ? { ...item, ...beginLife("plans", currentWeek) } : reopen(item);
}

/** Reassigning `item` in place must neither expose private comments nor change a past week's measures. */
function canReassignInPlace(item: FollowingItem, holder: Holder, currentWeek: WeekStart): boolean {
  if (item.writtenInPrivate && item.teamId !== holder.teamId) return false;
  if (item.unassigned) return true;
  return item.kind === "progress"
    ? !isWeekLocked(item.weekStart, currentWeek)
    : item.weekStart >= currentWeek;
}

/**
 * Brings an item up to date with its issue. Only what changed in the issue changes in the item, and
 * where a person changed the same thing, the later of the two stands.
 */
export function followIssue<Item extends FollowingItem>(
  before: Item,
  issue: IssueNow,
  last: Imported | null,
  currentWeek: WeekStart,
): Following<Item> {
  const shouldApply = (field: keyof Imported, isUntouched: boolean): boolean =>
    issue[field] !== last?.[field] && (isUntouched || issue.changedAt > before.updatedAt);
  // An issue that disappears and reappears must not reopen an item that a person finished or dropped.
  const state = issue.state === "gone" && last && !isOutstanding(before) ? last.state : issue.state;
  const imported = toImported({ ...issue, state });
  const { holder } = issue;

  let item = before;
  if (shouldApply("state", isInState(before, last?.state))) item = toState(item, issue, currentWeek);
  const hasStateChanged = item.status !== before.status || item.lastWeek !== before.lastWeek;
  if (hasStateChanged && before.lastWeek && isWeekLocked(before.lastWeek, currentWeek))
    return { item: before, imported, isRetired: true };

  if (shouldApply("title", before.text === last?.title)) item = { ...item, text: issue.title };
  if (shouldApply("dueDate", before.dueDate === last?.dueDate))
    item = redate(item, issue.dueDate, currentWeek);
  // An item written in a private team stays there, because its comments would move with it.
  if (holder && issue.tiedTeamId && !item.writtenInPrivate && shouldApply("tiedTeamId", true))
    item = { ...item, teamId: holder.teamId, writtenInPrivate: holder.writtenInPrivate };

  const withSameHolder: Following<Item> = { item, imported, isRetired: false };
  if (!holder || (holder.userId === before.userId && holder.unassigned === before.unassigned))
    return withSameHolder;
  // A finished or dropped item is never moved from its owner to the fallback person.
  if (!isOutstanding(item) && holder.unassigned && !before.unassigned) return withSameHolder;
  // An open issue is a plan for its new assignee, even if the previous holder finished or dropped theirs.
  const hasNewAssignee = !holder.unassigned && holder.userId !== before.userId;
  if (hasNewAssignee && issue.state === "open" && !isOutstanding(item))
    return { item: before, imported, isRetired: true };
  if (canReassignInPlace(before, holder, currentWeek)) {
    const writtenInPrivate = item.writtenInPrivate || holder.writtenInPrivate;
    const weekStart = item.lastWeek ?? currentWeek;
    return { ...withSameHolder, item: { ...item, ...holder, writtenInPrivate, weekStart } };
  }
  if (!isOutstanding(before) && !isOutstanding(item) && !before.unassigned) return withSameHolder;
  return { item: drop(before, currentWeek), imported, isRetired: true };
}
