import type { Item } from "@quarterbeat/contract/item";
import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { ItemLife } from "@quarterbeat/domain/item/item";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { isWeekLocked, type WeekStart } from "@quarterbeat/domain/time/week";

import { orNotFound } from "../error";
import { abilitiesOf } from "./abilities";
import type { Actor } from "./actor";
import { canSee, type Placement } from "./audience";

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

/** Throws `not_found` if `item` is missing, deleted, in another company or hidden from `actor`. */
export function requireVisibleItem<
  Row extends Placement & { companyId: CompanyId; deletedAt: Instant | null },
>(actor: Actor, item: Row | undefined): Row {
  return orNotFound(item?.companyId === actor.companyId && !item.deletedAt && canSee(actor, item) && item);
}
