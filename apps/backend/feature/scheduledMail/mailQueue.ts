import type { UserId } from "@quarterbeat/domain/ids";
import { NOTICE_KIND_OF, REMINDER_KINDS } from "@quarterbeat/domain/reminder/schedule";
import { addTime, type Instant, MINUTE } from "@quarterbeat/domain/time/instant";
import { scheduledMails as mails } from "@quarterbeat/drizzle/reminderSchema";
import { and, eq, getTableColumns, lt, lte, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { whereWants } from "../notice/preferenceRepository";

type StoredMail = typeof mails.$inferSelect;
export type ClaimedMail = StoredMail & { wantsMail: boolean };
export type Outcome = Pick<StoredMail, "state" | "failure"> & { dueAt?: Instant };

/** Longer than a batch can take on a mail server that has stopped answering. */
const CLAIM_TIMEOUT_MS = 15 * MINUTE;

const key = { companyId: mails.companyId, userId: mails.userId, kind: mails.kind, period: mails.period };
const keyRow = sql`${Object.values(key)}`;

const wantsMail = sql<boolean>`case ${mails.kind} ${sql.join(
  REMINDER_KINDS.map((kind) => sql` when ${kind} then ${whereWants(mails, NOTICE_KIND_OF[kind], "email")}`),
)} end`;

function whereMail({ companyId, userId, kind, period }: StoredMail): SQL {
  return sql`${keyRow} = ${[companyId, userId, kind, period]}`;
}

export function makeMailQueue(db: Database) {
  return {
    /** Takes mail that is due. Other workers pass over it until it is settled or the claim runs out. */
    claim(now: Instant, limit: number): Promise<ClaimedMail[]> {
      const due = db.$with("due").as(
        db
          .select(key)
          .from(mails)
          .where(and(sql`${mails.state} = 'waiting'`, lte(mails.dueAt, now)))
          .orderBy(mails.dueAt, mails.companyId, mails.homeTeamId)
          .limit(limit)
          .for("update", { skipLocked: true }),
      );
      return db
        .with(due)
        .update(mails)
        .set({
          claimed: true,
          dueAt: addTime(now, CLAIM_TIMEOUT_MS),
          triedAt: now,
          attempts: sql`${mails.attempts} + 1`,
        })
        .where(sql`${keyRow} in (select * from ${due})`)
        .returning({ ...getTableColumns(mails), wantsMail });
    },

    async settle(mail: StoredMail, outcome: Outcome): Promise<void> {
      await db
        .update(mails)
        .set({ ...outcome, claimed: false })
        .where(whereMail(mail));
    },

    async markNotified(mail: StoredMail): Promise<void> {
      await db.update(mails).set({ notified: true }).where(whereMail(mail));
    },

    async removeOlderThan(moment: Instant): Promise<void> {
      await db.delete(mails).where(lt(mails.triedAt, moment));
    },

    async erase(userId: UserId): Promise<void> {
      await db.delete(mails).where(eq(mails.userId, userId));
    },
  };
}
