import type { FeedEntry } from "@quarterbeat/contract/feed";
import type { Person } from "@quarterbeat/contract/fields";
import type { CategoryKind } from "@quarterbeat/domain/item/item";
import { type CalendarDate, dateAt } from "@quarterbeat/domain/time/calendar";

/** In the order in which a card lists them. */
export const DEEDS = [
  "upvoted",
  "raised",
  "solved",
  "finished",
  "checkedIn",
  "planned",
  "noted",
  "synced",
  "liked",
] as const;
type Deed = (typeof DEEDS)[number];

const ADDING: Record<CategoryKind, Deed> = {
  progress: "finished",
  plans: "planned",
  problems: "raised",
  custom: "noted",
};
const DOING = { upvote: "upvoted", checkIn: "checkedIn", itemSynced: "synced", like: "liked" } as const;

export function deedOf(entry: FeedEntry): Deed {
  if (entry.kind === "itemAdded") return ADDING[entry.item.kind];
  if (entry.kind === "itemFinished") return entry.item.kind === "problems" ? "solved" : "finished";
  return DOING[entry.kind];
}

export type FeedGroup = {
  key: string;
  person: Person;
  day: CalendarDate;
  opensDay: boolean;
  entries: FeedEntry[];
};

/** Groups entries, newest first, by person and by the reader's day. */
export function groupByPersonAndDay(entries: FeedEntry[], timezone: string): FeedGroup[] {
  const groups = new Map<string, FeedGroup>();
  const finished = new Set<string>();
  let lastDay: CalendarDate | undefined;
  for (const entry of entries) {
    const day = dateAt(entry.at, timezone);
    const key = day + entry.person.id;
    // What was planned and finished on one day is listed once.
    if (entry.kind === "itemFinished") finished.add(key + entry.item.id);
    if (entry.kind === "itemAdded" && finished.has(key + entry.item.id)) continue;
    const group = groups.get(key) ?? {
      key,
      person: entry.person,
      day,
      opensDay: day !== lastDay,
      entries: [],
    };
    group.entries.push(entry);
    groups.set(key, group);
    lastDay = day;
  }
  return [...groups.values()];
}
