import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { Receipt } from "@quarterbeat/domain/mail/receipt";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";
import { inboundMails } from "@quarterbeat/drizzle/inboundMailSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, type SQL } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { whereShownBetween } from "../../query/itemQuery";
import type { StoredItem } from "../item/itemRepository";

type Member = { companyId: CompanyId; userId: UserId };
export type MailKey = Member & { fingerprint: string };

function isOf(table: typeof members | typeof items | typeof inboundMails, member: Member): SQL | undefined {
  return and(eq(table.companyId, member.companyId), eq(table.userId, member.userId));
}

function isMail(key: MailKey): SQL | undefined {
  return and(isOf(inboundMails, key), eq(inboundMails.fingerprint, key.fingerprint));
}

export function makeMailInRepository(db: Database) {
  return {
    async findMember(inboundAlias: string): Promise<Member | undefined> {
      const [member] = await db.select().from(members).where(eq(members.inboundAlias, inboundAlias));
      return member;
    },

    async setAlias(member: Member, inboundAlias: string): Promise<void> {
      await db.update(members).set({ inboundAlias }).where(isOf(members, member));
    },

    /** False if the mail was received before. */
    async addMail(mail: typeof inboundMails.$inferInsert): Promise<boolean> {
      const { rowCount } = await db.insert(inboundMails).values(mail).onConflictDoNothing();
      return rowCount === 1;
    },

    async findMail(key: MailKey): Promise<typeof inboundMails.$inferSelect | undefined> {
      const [mail] = await db.select().from(inboundMails).where(isMail(key));
      return mail;
    },

    async setReceipt(key: MailKey, receipt: Receipt | null): Promise<void> {
      await db.update(inboundMails).set({ receipt }).where(isMail(key));
    },

    /** What the person's report shows in a week and the next, held until the transaction ends. */
    lockItems(member: Member, week: WeekStart): Promise<StoredItem[]> {
      return db
        .select()
        .from(items)
        .where(and(isOf(items, member), whereShownBetween(week, addWeeks(week, 1))))
        .orderBy(items.id)
        .for("no key update");
    },
  };
}
