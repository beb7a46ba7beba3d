import type { Item } from "@quarterbeat/contract/item";
import type { ItemId } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { requireVisibleItem } from "../../access/items";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { type ItemRow, makeItemQuery, toItemView } from "../../query/itemQuery";

export function makeItemReader({ db, clock }: Dependencies) {
  const query = makeItemQuery(db);

  function toView(actor: Actor, row: ItemRow): Item {
    return toItemView(actor, row, weekAt(clock.now(), actor.timezone));
  }

  return {
    async get(actor: Actor, id: ItemId): Promise<Item> {
      return toView(actor, requireVisibleItem(actor, await query.find(actor.companyId, id)));
    },

    /** For the response to a write that has checked access. Finds deleted items too. */
    async getUnchecked(actor: Actor, id: ItemId): Promise<Item> {
      return toView(actor, orNotFound(await query.find(actor.companyId, id)));
    },
  };
}

export type ItemReader = ReturnType<typeof makeItemReader>;
