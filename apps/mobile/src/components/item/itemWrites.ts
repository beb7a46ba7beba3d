import { type Item, itemSchema, moveItemSchema } from "@quarterbeat/contract/item";
import { beginLife } from "@quarterbeat/domain/item/item";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { NewWrite, Write } from "@quarterbeat/outbox/write";
import { z } from "zod";

import type { PendingWrite, WriteKind } from "../../outbox/useWrites";

/** The item as the person saw it, and what they changed. Only the changes are laid over a newer copy. */
const itemChangeSchema = z.object({
  item: itemSchema,
  changes: itemSchema.partial(),
  isDeleted: z.boolean().optional(),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const itemWrite: WriteKind<ItemChange> = { name: "item", input: itemChangeSchema };

export type ShownItem = Item & { isUnsent?: boolean };

/** The server's items as they will be once the writes have arrived. New ones come last. */
export function withItemWrites(items: readonly Item[], writes: PendingWrite<ItemChange>[]): ShownItem[] {
  const byId = new Map<string, ShownItem>(items.map((item) => [item.id, item]));
  for (const { input, isUnsent } of writes) {
    const { id } = input.item;
    if (input.isDeleted) byId.delete(id);
    else byId.set(id, { ...(byId.get(id) ?? input.item), ...input.changes, isUnsent });
  }
  return [...byId.values()];
}

/** A write that a locked week refused, made again for `weekStart`. Undefined if it names no week. */
export function inAnotherWeek(
  { id, position, refusal, ...write }: Write,
  weekStart: WeekStart,
): NewWrite | undefined {
  const body = moveItemSchema.loose().safeParse(write.request.body).data;
  const input = itemChangeSchema.safeParse(write.input).data;
  if (!body || !input) return undefined;
  const { item, changes } = input;
  const moved =
    "id" in body ? beginLife(item.kind, weekStart) : { ...changes, lastWeek: changes.lastWeek && weekStart };
  return {
    ...write,
    request: { ...write.request, body: { ...body, weekStart } },
    input: { item, changes: moved },
  };
}
