import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import { itemTopic } from "@quarterbeat/contract/item";
import { teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import { extractTags } from "@quarterbeat/domain/item/tags";
import { chunk, groupBy, uniq } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeItemRepository, type NewItem, type StoredItem } from "./itemRepository";

export type ItemChange = { before: StoredItem | null; after: StoredItem };
export type ItemDraft = Omit<NewItem, "tags" | "createdAt" | "updatedAt">;
type ItemEdit = ItemChange & { before: StoredItem };

declare module "../../activity" {
  interface Activities {
    itemsChanged: ItemChange[];
  }
}

/** A notification's payload holds 8,000 bytes. */
const ITEMS_AN_ANNOUNCEMENT = 100;

/**
 * The one way in which items are written, whether from the app, a mail or a tracker, so that all
 * that follows from a change follows from each. Call it in a transaction, after checking the rules.
 */
export function makeItemWriter({ db, clock, record, announce }: Dependencies) {
  const items = makeItemRepository(db);

  function stamp<Item extends ItemDraft>(item: Item): Item & Pick<StoredItem, "tags" | "updatedAt"> {
    return { ...item, tags: extractTags(item.text), updatedAt: clock.now() };
  }

  /** Those who could see an item before a change hear of it too. */
  async function publish(changes: ItemChange[]): Promise<void> {
    if (changes.length === 0) return;
    await record("itemsChanged", changes);
    const byAudience = groupBy(
      changes.flatMap(({ before, after }) => (before ? [before, after] : [after])),
      (item) => item.userId + item.teamId + item.writtenInPrivate,
    );
    for (const part of Object.values(byAudience).flatMap((group) => chunk(group, ITEMS_AN_ANNOUNCEMENT))) {
      const topics = part.flatMap((item) => [
        itemTopic(item.id),
        weekTopic(item.userId),
        teamWeekTopic(item.teamId),
      ]);
      const [first] = part;
      if (first) await announce(first.companyId, [...uniq(topics), FEED_TOPIC], first);
    }
  }

  async function save(edits: ItemEdit[]): Promise<StoredItem[]> {
    for (const { after } of edits) {
      await items.save(after);
      if (after.deletedAt) await items.removeLikes(after.id);
    }
    await publish(edits);
    return edits.map(({ after }) => after);
  }

  return {
    async add(drafts: ItemDraft[]): Promise<StoredItem[]> {
      if (drafts.length === 0) return [];
      const added = await items.add(
        drafts.map(stamp).map((item) => ({ ...item, createdAt: item.updatedAt })),
      );
      await publish(added.map((after) => ({ before: null, after })));
      return added;
    },

    async change(before: StoredItem, changed: StoredItem): Promise<StoredItem> {
      const after = stamp(changed);
      await save([{ before, after }]);
      return after;
    },

    changeAll(edits: ItemEdit[]): Promise<StoredItem[]> {
      return save(edits.map(({ before, after }) => ({ before, after: stamp(after) })));
    },
  };
}
