import type { FeedKind } from "@quarterbeat/domain/feed/kinds";
import { newId, uuidSchema } from "@quarterbeat/domain/ids";
import { addTime, HOUR } from "@quarterbeat/domain/time/instant";
import { isEqual, partition, pick } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import type { StoredItem } from "../item/itemRepository";
import type { ItemChange } from "../item/itemWriter";
import { makeFeedRepository, type NewEntry, type StoredEntry } from "./feedRepository";

/** A sync may bring thousands of issues, and what people wrote should still be seen. */
const SYNCED_AN_HOUR = 10;

export function filingOf(item: StoredItem): Omit<NewEntry, "id" | "at" | "kind" | "personId"> {
  return { subjectId: item.id, ...pick(item, ["companyId", "teamId", "userId", "writtenInPrivate", "tags"]) };
}

function isNews({ before, after }: ItemChange): boolean {
  return !after.unassigned && (!before || (before.status === "open" && after.status === "done"));
}

function needsRefiling({ before, after }: ItemChange): boolean {
  if (!before) return false;
  const isReopened = before.status === "done" && after.status === "open";
  return isReopened || after.deletedAt !== null || !isEqual(filingOf(before), filingOf(after));
}

/** A deleted item keeps its own entries, in case it is restored. Its likes stay gone. */
function refile(entry: StoredEntry, item: StoredItem): NewEntry[] {
  if (entry.kind === "like") return item.deletedAt ? [] : [{ ...entry, ...filingOf(item) }];
  if (entry.kind === "itemFinished" && item.status === "open") return [];
  return [{ ...entry, ...filingOf(item), personId: item.userId }];
}

/** Keeps the Feed in step with items. */
export function makeFollowItems({ db, clock }: Dependencies): (changes: ItemChange[]) => Promise<void> {
  const feed = makeFeedRepository(db);

  function entryFor(item: StoredItem, kind: FeedKind): NewEntry {
    return { ...filingOf(item), id: newId(uuidSchema), at: clock.now(), kind, personId: item.userId };
  }

  async function ration(synced: ItemChange[]): Promise<ItemChange[]> {
    const [first] = synced;
    if (!first) return [];
    const used = await feed.countSynced(first.after.companyId, addTime(clock.now(), -HOUR));
    return synced.slice(0, Math.max(SYNCED_AN_HOUR - used, 0));
  }

  return async (changes) => {
    const moved = new Map<string, StoredItem>(
      changes.filter(needsRefiling).map(({ after }) => [after.id, after]),
    );
    const refiled = (await feed.take([...moved.keys()])).flatMap((entry) => {
      const item = moved.get(entry.subjectId);
      return item ? refile(entry, item) : [];
    });
    // A person finishes imported issues one at a time.
    const [synced, written] = partition(
      changes.filter(isNews),
      ({ before, after }) => after.source === "tracker" && (!before || changes.length > 1),
    );
    await feed.add([
      ...refiled,
      ...written.map(({ before, after }) => entryFor(after, before ? "itemFinished" : "itemAdded")),
      ...(await ration(synced)).map(({ after }) => entryFor(after, "itemSynced")),
    ]);
  };
}
