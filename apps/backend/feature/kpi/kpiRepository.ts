import type { KpiId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { kpis, kpiValues } from "@quarterbeat/drizzle/kpiSchema";
import { and, eq, getTableColumns, lte } from "drizzle-orm";

import type { GoalOwner } from "../../access/goals";
import type { Database } from "../../infra/database/database";
import { selectOwner } from "../../query/goalOwner";

export type StoredKpi = typeof kpis.$inferSelect & { goal: GoalOwner };

export function makeKpiRepository(db: Database) {
  return {
    /** From any company. Holds the row until the transaction ends. */
    async lock(id: KpiId): Promise<StoredKpi | undefined> {
      const [kpi] = await db
        .select({ ...getTableColumns(kpis), goal: selectOwner(kpis) })
        .from(kpis)
        .where(eq(kpis.id, id))
        .for("no key update");
      return kpi;
    },

    /** False where its id is taken. */
    async add({ goal, ...kpi }: StoredKpi): Promise<boolean> {
      return (await db.insert(kpis).values(kpi).onConflictDoNothing()).rowCount === 1;
    },

    async save({ id, goal, ...kpi }: StoredKpi): Promise<void> {
      await db.update(kpis).set(kpi).where(eq(kpis.id, id));
    },

    async remove(id: KpiId): Promise<void> {
      await db.delete(kpis).where(eq(kpis.id, id));
    },

    /** A value that waited offline does not replace one that was typed later. */
    async setValue(entry: typeof kpiValues.$inferInsert): Promise<void> {
      await db
        .insert(kpiValues)
        .values(entry)
        .onConflictDoUpdate({
          target: [kpiValues.kpiId, kpiValues.weekStart],
          set: entry,
          setWhere: lte(kpiValues.at, entry.at),
        });
    },

    async removeValue(id: KpiId, week: WeekStart): Promise<void> {
      await db.delete(kpiValues).where(and(eq(kpiValues.kpiId, id), eq(kpiValues.weekStart, week)));
    },
  };
}
