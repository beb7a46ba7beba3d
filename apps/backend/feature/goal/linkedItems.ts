import { LINKED_ITEMS_TOPIC } from "@quarterbeat/contract/goal";

import type { Dependencies } from "../../dependencies";
import type { ItemChange } from "../item/itemWriter";

export function makeAnnounceLinkedItems({
  announce,
}: Dependencies): (changes: ItemChange[]) => Promise<void> {
  return async (changes) => {
    const linked = changes
      .flatMap(({ before, after }) => (before ? [before, after] : [after]))
      .filter((item) => item.keyResultId !== null || item.tags.length > 0);
    const onePerAudience = new Map(linked.map((item) => [item.userId + item.teamId, item]));
    for (const item of onePerAudience.values()) await announce(item.companyId, [LINKED_ITEMS_TOPIC], item);
  };
}
