import type { ItemId, KeyResultId } from "@quarterbeat/domain/ids";
import { likes } from "@quarterbeat/drizzle/feedbackSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { bindRows, selectBoundRows, toPlaceholders } from "../../infra/database/placeholders";
import { whereGoalVisible } from "../../query/goalOwner";

export type StoredItem = typeof items.$inferSelect;
export type NewItem = typeof items.$inferInsert;

export function makeItemRepository(db: Database) {
  const byId = () =>
    db
      .select()
      .from(items)
      .where(eq(items.id, sql.placeholder("id")));
  const selectOne = byId().prepare("item");
  const lockOne = byId().for("no key update").prepare("lock_item");
  const insertMany = db
    .insert(items)
    .select(selectBoundRows(items))
    .onConflictDoNothing()
    .returning()
    .prepare("add_items");
  const updateOne = db
    .update(items)
    .set(toPlaceholders(omit(getTableColumns(items), ["id"])))
    .where(eq(items.id, sql.placeholder("id")))
    .prepare("save_item");

  return {
    /** Deleted items too, and from any company. */
    async find(id: ItemId): Promise<StoredItem | undefined> {
      const [item] = await selectOne.execute({ id });
      return item;
    },

    /** Like `find`, holding the row until the transaction ends. */
    async lock(id: ItemId): Promise<StoredItem | undefined> {
      const [item] = await lockOne.execute({ id });
      return item;
    },

    /** Leaves out those whose id or external reference is taken. */
    add(newItems: NewItem[]): Promise<StoredItem[]> {
      return insertMany.execute(bindRows(newItems));
    },

    async save(item: StoredItem): Promise<void> {
      await updateOne.execute(item);
    },

    async removeLikes(id: ItemId): Promise<void> {
      await db.delete(likes).where(eq(likes.itemId, id));
    },

    async isKeyResultVisible(actor: Actor, id: KeyResultId): Promise<boolean> {
      const found = await db
        .select({ id: keyResults.id })
        .from(keyResults)
        .innerJoin(objectives, eq(objectives.id, keyResults.objectiveId))
        .where(and(eq(keyResults.id, id), whereGoalVisible(actor, objectives)));
      return found.length > 0;
    },
  };
}
