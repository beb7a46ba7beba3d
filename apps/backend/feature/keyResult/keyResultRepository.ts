import type { KeyResultStanding } from "@quarterbeat/domain/goal/standing";
import type { KeyResultId, ObjectiveId, UserId } from "@quarterbeat/domain/ids";
import { keyResults } from "@quarterbeat/drizzle/goalSchema";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { toPlaceholders } from "../../infra/database/placeholders";

export type StoredKeyResult = typeof keyResults.$inferSelect;

export function makeKeyResultRepository(db: Database) {
  const idPlaceholder = sql.placeholder("id");
  const selectOne = db
    .select()
    .from(keyResults)
    .where(eq(keyResults.id, idPlaceholder))
    .prepare("key_result");
  const selectOfObjective = db
    .select()
    .from(keyResults)
    .where(eq(keyResults.objectiveId, idPlaceholder))
    .orderBy(keyResults.createdAt, keyResults.id)
    .prepare("key_results_of_objective");
  const { currentValue, progress, progressByWeek, call, lastCheckInAt } = keyResults;
  const updateStanding = db
    .update(keyResults)
    .set(toPlaceholders({ currentValue, progress, progressByWeek, call, lastCheckInAt }))
    .where(eq(keyResults.id, idPlaceholder))
    .prepare("save_key_result_standing");

  return {
    /** From any company. */
    async find(id: KeyResultId): Promise<StoredKeyResult | undefined> {
      return (await selectOne.execute({ id }))[0];
    },

    listOf(id: ObjectiveId): Promise<StoredKeyResult[]> {
      return selectOfObjective.execute({ id });
    },

    async listOwnerIds(id: ObjectiveId): Promise<UserId[]> {
      return (await selectOfObjective.execute({ id })).map(({ ownerId }) => ownerId);
    },

    /** Returns undefined if `keyResult.id` is taken. */
    async add(keyResult: typeof keyResults.$inferInsert): Promise<StoredKeyResult | undefined> {
      return (await db.insert(keyResults).values(keyResult).onConflictDoNothing().returning())[0];
    },

    async update(id: KeyResultId, changes: Partial<StoredKeyResult>): Promise<void> {
      await db.update(keyResults).set(changes).where(eq(keyResults.id, id));
    },

    async saveStanding(id: KeyResultId, standing: KeyResultStanding): Promise<void> {
      await updateStanding.execute({ id, ...standing });
    },

    async remove(id: KeyResultId): Promise<void> {
      await db.delete(keyResults).where(eq(keyResults.id, id));
    },
  };
}
