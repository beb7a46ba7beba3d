import type { ObjectiveStanding } from "@quarterbeat/domain/goal/standing";
import type { CompanyId, KeyResultId, ObjectiveId } from "@quarterbeat/domain/ids";
import { earlierParents, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { eq, getTableColumns, type SQLWrapper, sql } from "drizzle-orm";

import type { GoalOwner } from "../../access/goals";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { toPlaceholders } from "../../infra/database/placeholders";
import { selectOwner } from "../../query/goalOwner";

export type NewObjective = typeof objectives.$inferInsert;
export type StoredObjective = typeof objectives.$inferSelect & { goal: GoalOwner };

export function makeObjectiveRepository(db: Database) {
  const byId = (id: SQLWrapper) =>
    db
      .select({ ...getTableColumns(objectives), goal: selectOwner(objectives) })
      .from(objectives)
      .where(eq(objectives.id, id));
  const idPlaceholder = sql.placeholder("id");
  const selectOne = byId(idPlaceholder).prepare("objective");
  const lockOne = byId(idPlaceholder).for("no key update").prepare("lock_objective");
  const lockByKeyResult = byId(
    db.select({ id: keyResults.objectiveId }).from(keyResults).where(eq(keyResults.id, idPlaceholder)),
  )
    .for("no key update")
    .prepare("lock_objective_of_key_result");
  const { keyResultMean, meanByWeek, calls, lastCheckInAt, leastTouchedAt } = objectives;
  const updateStanding = db
    .update(objectives)
    .set(toPlaceholders({ keyResultMean, meanByWeek, calls, lastCheckInAt, leastTouchedAt }))
    .where(eq(objectives.id, idPlaceholder))
    .prepare("save_objective_standing");

  return {
    /** From any company. */
    async find(id: ObjectiveId): Promise<StoredObjective | undefined> {
      return (await selectOne.execute({ id }))[0];
    },

    /** Like `find`, holding the objective, and so its key results and check-ins, until the transaction ends. */
    async lock(id: ObjectiveId): Promise<StoredObjective | undefined> {
      return (await lockOne.execute({ id }))[0];
    },

    async lockOf(id: KeyResultId): Promise<StoredObjective | undefined> {
      return (await lockByKeyResult.execute({ id }))[0];
    },

    /** Changes to the tree's shape touch parents and children in either order, so they take turns. */
    async lockTree(companyId: CompanyId): Promise<void> {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`objectives:${companyId}`}, 0))`);
    },

    async listAbove({ parentId }: StoredObjective): Promise<{ id: ObjectiveId }[]> {
      const { rows } = await db.execute<{ id: ObjectiveId }>(sql`
        with recursive above as (
          select id, parent_id from ${objectives} where id = ${parentId}
          union select next.id, next.parent_id from ${objectives} next join above on next.id = above.parent_id)
        select id from above`);
      return rows;
    },

    /** False where its id is taken, or its original has been copied before. */
    async add(objective: NewObjective): Promise<boolean> {
      const { rowCount } = await db.insert(objectives).values(objective).onConflictDoNothing();
      return rowCount === 1;
    },

    async update(id: ObjectiveId, changes: Partial<NewObjective>): Promise<void> {
      await db.update(objectives).set(changes).where(eq(objectives.id, id));
    },

    async saveStanding(id: ObjectiveId, standing: ObjectiveStanding): Promise<void> {
      await updateStanding.execute({ id, ...standing });
    },

    async addEarlierParent(span: typeof earlierParents.$inferInsert): Promise<void> {
      await db.insert(earlierParents).values(span);
    },

    /** Puts each copy under the copy of its original's parent, whichever of the two is the new one. */
    async alignCopies(newIds: ObjectiveId[]): Promise<void> {
      await db.execute(sql`
        with fresh as (select copied_from_id as id from ${objectives} where ${isAnyOf(objectives.id, newIds)}),
        original as (
          select one.id, one.parent_id from ${objectives} one join fresh on fresh.id = one.id
          union select one.id, one.parent_id from ${objectives} one join fresh on fresh.id = one.parent_id)
        update ${objectives} copy set parent_id = parent.id
        from original join ${objectives} parent on parent.copied_from_id = original.parent_id
        where copy.copied_from_id = original.id and copy.parent_id is null
          and copy.closed_at is null and parent.closed_at is null`);
    },

    async remove(id: ObjectiveId): Promise<void> {
      await db.delete(objectives).where(eq(objectives.id, id));
    },
  };
}
