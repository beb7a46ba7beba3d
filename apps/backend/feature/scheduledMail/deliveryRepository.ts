import { dateSchema } from "@quarterbeat/contract/fields";
import type { Page } from "@quarterbeat/contract/page";
import type { DeliveryTotals, MailFailure } from "@quarterbeat/contract/reminder";
import { type CompanyId, userIdSchema } from "@quarterbeat/domain/ids";
import { REMINDER_KINDS } from "@quarterbeat/domain/reminder/schedule";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { scheduledMails as mails } from "@quarterbeat/drizzle/reminderSchema";
import { and, count, desc, eq, gte, isNotNull, not, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor, toPage } from "../../lib/paging";
import { personColumns } from "../../query/personColumns";

/** One company's mail, as far back as `since`. */
export type RecentMail = { companyId: CompanyId; since: Instant };

const cursorSchema = z.tuple([dateSchema, z.enum(REMINDER_KINDS), userIdSchema]);
const isFailing = isNotNull(mails.failure);

function whereRecent({ companyId, since }: RecentMail): SQL | undefined {
  return and(eq(mails.companyId, companyId), gte(mails.triedAt, since));
}

export function makeDeliveryRepository(db: Database) {
  return {
    async count(recent: RecentMail): Promise<DeliveryTotals> {
      const rows = await db
        .select({ state: mails.state, mails: count() })
        .from(mails)
        .where(and(whereRecent(recent), or(eq(mails.state, "sent"), isFailing)))
        .groupBy(mails.state);
      const countOf = (state: string): number => rows.find((row) => row.state === state)?.mails ?? 0;
      return { sent: countOf("sent"), retrying: countOf("waiting"), failed: countOf("failed") };
    },

    /** The latest period first. */
    async listFailures(recent: RecentMail, cursor: string | undefined): Promise<Page<MailFailure>> {
      const order = [mails.period, mails.kind, mails.userId];
      const last = readCursor(cursor, cursorSchema);
      const rows = await db
        .select({
          person: personColumns,
          kind: mails.kind,
          period: mails.period,
          retrying: sql<boolean>`${mails.state} = 'waiting'`,
          attempts: mails.attempts,
          reason: sql<string>`${mails.failure}`,
          triedAt: mails.triedAt,
        })
        .from(mails)
        .innerJoin(users, eq(users.id, mails.userId))
        .where(and(whereRecent(recent), isFailing, last && sql`${order} < ${last}`))
        .orderBy(...order.map((column) => desc(column)))
        .limit(PAGE_SIZE + 1);
      return toPage(rows, ({ period, kind, person }) => [period, kind, person.id]);
    },

    async requeueFailures(recent: RecentMail, now: Instant): Promise<void> {
      await db
        .update(mails)
        .set({ state: "waiting", dueAt: now })
        .where(and(whereRecent(recent), isFailing, not(mails.claimed)));
    },
  };
}
