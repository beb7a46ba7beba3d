import type { Period } from "@quarterbeat/domain/organisation/away";
import { type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { awayWeeks } from "@quarterbeat/drizzle/organisationSchema";
import { and, between, eq, type SQL } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";

function whereWithin({ companyId, userId }: Actor, { firstWeek, lastWeek }: Period): SQL | undefined {
  return and(
    eq(awayWeeks.companyId, companyId),
    eq(awayWeeks.userId, userId),
    between(awayWeeks.weekStart, firstWeek, lastWeek),
  );
}

export function makeAwayRepository(db: Database) {
  return {
    async list(person: Actor, period: Period): Promise<WeekStart[]> {
      const rows = await db
        .select()
        .from(awayWeeks)
        .where(whereWithin(person, period))
        .orderBy(awayWeeks.weekStart);
      return rows.map((row) => row.weekStart);
    },

    async add({ companyId, userId }: Actor, { firstWeek, lastWeek }: Period): Promise<void> {
      const rows = weekRange(firstWeek, lastWeek).map((weekStart) => ({ companyId, userId, weekStart }));
      await db.insert(awayWeeks).values(rows).onConflictDoNothing();
    },

    async remove(person: Actor, period: Period): Promise<void> {
      await db.delete(awayWeeks).where(whereWithin(person, period));
    },
  };
}
