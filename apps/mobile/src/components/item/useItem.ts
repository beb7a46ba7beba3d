import type { ItemRoute } from "@quarterbeat/backend/feature/item/itemRoute";
import { itemTopic } from "@quarterbeat/contract/item";
import type { ItemId } from "@quarterbeat/domain/ids";

import { type Read, useRead } from "../../api/useRead";
import { usePendingWrites } from "../../outbox/useWrites";
import { useCachedWeeks } from "../week/usePersonWeek";
import { itemWrite, type ShownItem, withItemWrites } from "./itemWrites";

/** An item with its unsent changes. Until it has loaded, as offline, a cached week's copy stands in. */
export function useItem(id: ItemId): Read<ShownItem> {
  const read = useRead({
    key: ["item", id],
    topics: [itemTopic(id)],
    fetch: (api) => api<ItemRoute>().items[":id"].$get({ param: { id } }),
  });
  const week = useCachedWeeks().find(({ body }) => body.items.some((item) => item.id === id));
  const standIn = read.data || read.error?.code === "not_found" ? undefined : week;
  const writes = usePendingWrites(itemWrite, standIn?.readAt ?? read.readAt);
  const isGone =
    read.error?.code === "not_found" &&
    !writes.some(({ input, isUnsent }) => isUnsent && input.item.id === id);
  const known = read.data ? [read.data] : (standIn?.body.items ?? []);
  return { ...read, data: isGone ? undefined : withItemWrites(known, writes).find((item) => item.id === id) };
}
