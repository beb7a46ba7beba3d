import type { ReminderKind, Slot } from "@quarterbeat/domain/reminder/schedule";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { ownSlots, reminders, scheduledMails } from "@quarterbeat/drizzle/reminderSchema";
import { sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { whereAnythingDue } from "../reminder/deadlineRepository";
import { whereOwnSlot } from "../reminder/reminderRepository";

type SlotInUse = Slot & { kind: ReminderKind };

/** A slot that has come round in one time zone. */
export type Turn = SlotInUse & { timezone: string; period: CalendarDate; joinedBefore: Instant };

export function makePlanRepository(db: Database) {
  const selectSlots = (table: typeof reminders | typeof ownSlots) =>
    db.select({ kind: table.kind, weekday: table.weekday, time: table.time }).from(table);

  return {
    listSlotsInUse(): Promise<SlotInUse[]> {
      return selectSlots(reminders).union(selectSlots(ownSlots));
    },

    async listZonesInUse(): Promise<string[]> {
      const rows = await db.selectDistinct({ timezone: users.timezone }).from(users);
      return rows.map(({ timezone }) => timezone);
    },

    /** Queues a mail for everyone whose turn it is, unless they have one for that period. Gives how many. */
    async addMails(turns: Turn[], now: Instant): Promise<number> {
      const member = { companyId: members.companyId, userId: members.userId };
      const { rowCount } = await db.execute(sql`
        insert into ${scheduledMails} (company_id, user_id, kind, period, home_team_id, due_at, tried_at)
        select ${members.companyId}, ${members.userId}, turn.kind, turn.period, ${members.homeTeamId}, ${now}, ${now}
        from ${members}
        join ${users} on ${users.id} = ${members.userId}
        join ${reminders} on ${reminders.companyId} = ${members.companyId} and ${reminders.active}
        left join ${ownSlots} on ${whereOwnSlot({ ...member, kind: reminders.kind })}
        join jsonb_to_recordset(${JSON.stringify(turns)}::jsonb)
          as turn (kind text, weekday int, time text, timezone text, period date, "joinedBefore" timestamptz)
          on turn.kind = ${reminders.kind}
          and turn.timezone = ${users.timezone}
          and turn.time = coalesce(${ownSlots.time}, ${reminders.time})
          and turn.weekday is not distinct from coalesce(${ownSlots.weekday}, ${reminders.weekday})
        where ${members.deactivatedAt} is null
          and ${members.joinedAt} <= turn."joinedBefore"
          and (turn.kind <> 'deadline' or ${whereAnythingDue(member, sql`turn.period`)})
        order by 1, 2, 3
        on conflict do nothing`);
      return rowCount ?? 0;
    },
  };
}
