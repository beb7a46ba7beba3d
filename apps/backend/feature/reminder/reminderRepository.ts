import type { Reminder } from "@quarterbeat/contract/reminder";
import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import {
  DEFAULT_SLOTS,
  REMINDER_KINDS,
  type ReminderKind,
  type Slot,
} from "@quarterbeat/domain/reminder/schedule";
import { ownSlots, reminders } from "@quarterbeat/drizzle/reminderSchema";
import { and, eq, getTableColumns, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";

const { companyId: _companyId, ...reminderColumns } = getTableColumns(reminders);

export function whereOwnSlot(of: Record<"companyId" | "userId" | "kind", SQLWrapper | string>): SQL {
  return sql`(${ownSlots.userId} = ${of.userId} and ${ownSlots.companyId} = ${of.companyId} and ${ownSlots.kind} = ${of.kind})`;
}

export function makeReminderRepository(db: Database) {
  return {
    async addDefaults(companyId: CompanyId): Promise<void> {
      await db
        .insert(reminders)
        .values(REMINDER_KINDS.map((kind) => ({ companyId, kind, ...DEFAULT_SLOTS[kind] })));
    },

    async list({ companyId, userId }: Actor): Promise<Reminder[]> {
      const rows = await db
        // Drizzle takes a joined object for absent when its first column is null, as a weekday can be.
        .select({ ...reminderColumns, own: { time: ownSlots.time, weekday: ownSlots.weekday } })
        .from(reminders)
        .leftJoin(ownSlots, whereOwnSlot({ companyId, userId, kind: reminders.kind }))
        .where(eq(reminders.companyId, companyId));
      return REMINDER_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind));
    },

    async update(
      companyId: CompanyId,
      kind: ReminderKind,
      changes: Partial<Slot & { active: boolean }>,
    ): Promise<void> {
      await db
        .update(reminders)
        .set({ kind, ...changes })
        .where(and(eq(reminders.companyId, companyId), eq(reminders.kind, kind)));
    },

    async setOwn({ companyId, userId }: Actor, kind: ReminderKind, slot: Slot): Promise<void> {
      await db
        .insert(ownSlots)
        .values({ companyId, userId, kind, ...slot })
        .onConflictDoUpdate({ target: [ownSlots.userId, ownSlots.companyId, ownSlots.kind], set: slot });
    },

    async removeOwn({ companyId, userId }: Actor, kind: ReminderKind): Promise<void> {
      await db.delete(ownSlots).where(whereOwnSlot({ companyId, userId, kind }));
    },

    async erase(userId: UserId): Promise<void> {
      await db.delete(ownSlots).where(eq(ownSlots.userId, userId));
    },
  };
}
