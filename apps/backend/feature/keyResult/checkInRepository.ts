import type { CheckInId, KeyResultId } from "@quarterbeat/domain/ids";
import { checkIns } from "@quarterbeat/drizzle/goalSchema";
import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { Database } from "../../infra/database/database";
import { toPlaceholders } from "../../infra/database/placeholders";

export type StoredCheckIn = typeof checkIns.$inferSelect;

export function makeCheckInRepository(db: Database) {
  const idPlaceholder = sql.placeholder("id");
  const selectOne = db.select().from(checkIns).where(eq(checkIns.id, idPlaceholder)).prepare("check_in");
  const weekly = db
    .selectDistinctOn([checkIns.weekStart])
    .from(checkIns)
    .where(eq(checkIns.keyResultId, idPlaceholder))
    .orderBy(checkIns.weekStart, desc(checkIns.at), desc(checkIns.arrival))
    .as("weekly");
  const selectWeekly = db
    .select()
    .from(weekly)
    .orderBy(desc(weekly.at), desc(weekly.arrival))
    .prepare("weekly_check_ins");
  const insertOne = db
    .insert(checkIns)
    .values(toPlaceholders(omit(getTableColumns(checkIns), ["arrival"])))
    .onConflictDoNothing()
    .returning()
    .prepare("add_check_in");

  return {
    /** From any company. */
    async find(id: CheckInId): Promise<StoredCheckIn | undefined> {
      return (await selectOne.execute({ id }))[0];
    },

    /** The last check-in of each week, newest first: all that progress and its history depend on. */
    listWeekly(id: KeyResultId): Promise<StoredCheckIn[]> {
      return selectWeekly.execute({ id });
    },

    /** Undefined where its id is taken. */
    async add(checkIn: typeof checkIns.$inferInsert): Promise<StoredCheckIn | undefined> {
      return (await insertOne.execute({ note: null, privateTeamId: null, call: null, ...checkIn }))[0];
    },

    async correct({ id, value, note, privateTeamId, call }: StoredCheckIn): Promise<void> {
      await db.update(checkIns).set({ value, note, privateTeamId, call }).where(eq(checkIns.id, id));
    },

    async remove(id: CheckInId): Promise<void> {
      await db.delete(checkIns).where(eq(checkIns.id, id));
    },
  };
}
