import { itemTopic } from "@quarterbeat/contract/item";
import type { Topic } from "@quarterbeat/contract/topic";
import { teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import { extractTags } from "@quarterbeat/domain/item/tags";

import type { Dependencies } from "../../dependencies";
import { makeItemRepository, type NewItem, type StoredItem } from "./itemRepository";

export type ItemChange = { before: StoredItem | null; after: StoredItem };
export type ItemDraft = Omit<NewItem, "tags" | "createdAt" | "updatedAt">;

declare module "../../activity" {
  interface Activities {
    itemsChanged: ItemChange[];
  }
}

function listTopics(item: StoredItem): Topic[] {
  return [weekTopic(item.userId), teamWeekTopic(item.teamId)];
}

/**
 * The one way in which items are written, whether from the app, a mail or a tracker, so that all
 * that follows from a change follows from each. Call it in a transaction, after checking the rules.
 */
export function makeItemWriter({ db, clock, record, announce }: Dependencies) {
  const items = makeItemRepository(db);

  return {
    async add(drafts: ItemDraft[]): Promise<StoredItem[]> {
      if (drafts.length === 0) return [];
      const now = clock.now();
      const added = await items.add(
        drafts.map((draft) => ({ ...draft, tags: extractTags(draft.text), createdAt: now, updatedAt: now })),
      );
      await record(
        "itemsChanged",
        added.map((after) => ({ before: null, after })),
      );
      const onePerList = new Map(added.map((item) => [item.userId + item.teamId, item]));
      for (const item of onePerList.values()) await announce(item.companyId, listTopics(item), item);
      return added;
    },

    async change(before: StoredItem, changed: StoredItem): Promise<StoredItem> {
      const after = { ...changed, tags: extractTags(changed.text), updatedAt: clock.now() };
      await items.save(after);
      if (after.deletedAt) await items.removeLikes(after.id);
      await record("itemsChanged", [{ before, after }]);
      for (const item of before.teamId === after.teamId ? [after] : [before, after]) {
        await announce(item.companyId, [itemTopic(item.id), ...listTopics(item)], item);
      }
      return after;
    },
  };
}
