import { getReactionTopics } from "@quarterbeat/contract/feed";
import type { Person } from "@quarterbeat/contract/fields";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { ItemId } from "@quarterbeat/domain/ids";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { requireVisibleItem } from "../../access/items";
import type { Dependencies } from "../../dependencies";
import { toPage } from "../../lib/paging";
import { makeItemRepository, type StoredItem } from "../item/itemRepository";
import { makeLikeRepository } from "./likeRepository";

declare module "../../activity" {
  interface Activities {
    itemLiked: { actor: Actor; item: StoredItem };
    itemUnliked: { actor: Actor; item: StoredItem };
  }
}

export function makeLikeUsecase({ db, transaction, clock, record, announce }: Dependencies) {
  const items = makeItemRepository(db);
  const likes = makeLikeRepository(db);

  return {
    async listPeople(actor: Actor, itemId: ItemId, { cursor }: PageQuery): Promise<Page<Person>> {
      const item = requireVisibleItem(actor, await items.find(itemId));
      return toPage(await likes.listPeople(item.id, cursor), (person) => person);
    },

    set(actor: Actor, itemId: ItemId, isLiked: boolean): Promise<void> {
      const { companyId, userId } = actor;
      return transaction(async () => {
        // The row lock prevents inserting a like while the item is being deleted.
        const item = requireVisibleItem(actor, await items.lock(itemId));
        assertCan(actor, "write");
        const hasChanged = isLiked
          ? await likes.add({ companyId, itemId, userId, createdAt: clock.now() })
          : await likes.remove(itemId, userId);
        if (!hasChanged) return;
        await record(isLiked ? "itemLiked" : "itemUnliked", { actor, item });
        await announce(companyId, getReactionTopics(item), item);
      });
    },
  };
}

export type LikeUsecase = ReturnType<typeof makeLikeUsecase>;
