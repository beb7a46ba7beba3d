import type { TeamId } from "@quarterbeat/domain/ids";
import { REMINDER_KINDS } from "@quarterbeat/domain/reminder/schedule";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef } from "./organisationSchema";

const kind = () => text({ enum: REMINDER_KINDS }).notNull();
const slot = () => ({ weekday: smallint(), time: text().notNull() });

/** A company has one row of each kind. */
export const reminders = pgTable(
  "reminders",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyRef(),
    kind: kind(),
    ...slot(),
    active: boolean().notNull().default(true),
  },
  (table) => [uniqueIndex("reminders_one_of_a_kind").on(table.companyId, table.kind)],
);

/** A person's own day and time, in place of the company's. */
export const ownSlots = pgTable(
  "own_reminder_slots",
  { companyId: companyRef(), userId: userRef().notNull(), kind: kind(), ...slot() },
  (table) => [primaryKey({ columns: [table.userId, table.companyId, table.kind] })],
);

/** Both the queue of scheduled mail and its record. The key lets each mail be planned only once. */
export const scheduledMails = pgTable(
  "scheduled_mails",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    kind: kind(),
    /** The week, by its Monday, or the due date that the mail is about. */
    period: date().notNull(),
    /** Keeps teammates together in the queue, as they can share one composed mail. */
    homeTeamId: uuid().$type<TeamId>(),
    state: text({ enum: ["waiting", "sent", "skipped", "failed"] })
      .notNull()
      .default("waiting"),
    /** A worker claims a mail by moving this on, so the mail falls due again if that worker dies. */
    dueAt: instant().notNull(),
    /** True while a worker is sending it, so that a manual retry cannot queue it a second time. */
    claimed: boolean().notNull().default(false),
    attempts: smallint().notNull().default(0),
    triedAt: instant().notNull(),
    /** Whether its notice went to the Inbox and by push, which a retry of the mail must not repeat. */
    notified: boolean().notNull().default(false),
    /** Why the last attempt failed. */
    failure: text(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId, table.kind, table.period] }),
    index("scheduled_mails_waiting")
      .on(table.dueAt, table.companyId, table.homeTeamId)
      .where(sql`state = 'waiting'`),
    index("scheduled_mails_failing").on(table.companyId).where(sql`failure is not null`),
  ],
);
