import type { Item } from "@quarterbeat/contract/item";
import type { UserId } from "@quarterbeat/domain/ids";
import type { ItemLife } from "@quarterbeat/domain/item/item";
import { isWeekLocked, type WeekStart } from "@quarterbeat/domain/time/week";

import { abilitiesOf } from "./abilities";
import type { Actor } from "./actor";

/** An item's text locks with its first week; it can be moved for as long as an unlocked week shows it. */
export function itemAbilities(
  actor: Actor,
  item: ItemLife & { userId: UserId; text: string },
  currentWeek: WeekStart,
): Item["can"] {
  const { write, administer } = abilitiesOf(actor);
  const isAuthor = write && item.userId === actor.userId;
  return {
    edit: isAuthor && !isWeekLocked(item.weekStart, currentWeek),
    move: isAuthor && (item.lastWeek === null || !isWeekLocked(item.lastWeek, currentWeek)),
    removeText: administer && item.text !== "",
  };
}
