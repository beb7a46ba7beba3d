import type { Membership } from "@quarterbeat/contract/account";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { weekAt } from "@quarterbeat/domain/time/week";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { takesPart } from "../../access/colleagues";
import type { Dependencies } from "../../dependencies";
import { randomToken } from "../../infra/secrets";
import { toMembership } from "../account/membershipView";
import { makeMailedReport } from "./mailedReport";
import { mailReceipt } from "./mailInJobs";
import { makeMailInRepository } from "./mailInRepository";
import { type InboundMail, parseMail } from "./parseMail";
import { weekRepliedTo } from "./replyWeek";
import { type Envelope, makeSenderCheck } from "./senderCheck";

export function makeMailInUsecase(dependencies: Dependencies) {
  const { db, transaction, actors, clock, settings, logger, enqueue, announce, rateLimit } = dependencies;
  const mailIn = makeMailInRepository(db);
  const report = makeMailedReport(dependencies);
  const isGenuine = makeSenderCheck(dependencies);
  const mails = rateLimit({ name: "inboundMail", times: 60, perMinutes: 60 });

  async function findRecipient(address: string): Promise<Actor | undefined> {
    const [, alias, domain] = address.toLowerCase().match(/^(\w+)(?:\+[^@]*)?@(.+)$/) ?? [];
    const member = alias && domain === settings.INBOUND_MAIL_DOMAIN && (await mailIn.findMember(alias));
    const actor = member ? await actors.find(member.companyId, member.userId) : undefined;
    return actor && takesPart(actor) ? actor : undefined;
  }

  async function accept(author: Actor, { fingerprint, references, body }: InboundMail): Promise<void> {
    await mails.spend(author.userId);
    const now = clock.now();
    const currentWeek = weekAt(now, author.timezone);
    const repliedTo = weekRepliedTo(references);
    const weekStart = repliedTo && repliedTo < currentWeek ? repliedTo : currentWeek;
    const key = { companyId: author.companyId, userId: author.userId, fingerprint };
    await transaction(async () => {
      if (!(await mailIn.addMail({ ...key, weekStart, receivedAt: now }))) return;
      await mailIn.setReceipt(key, await report.write(author, weekStart, body));
      await enqueue(mailReceipt, key);
    });
  }

  return {
    findRecipient,

    /** Resolves once the report is committed or the mail is dropped. A dropped mail gets no reply. */
    async receiveMail(raw: Buffer, envelope: Envelope, recipients: string[]): Promise<void> {
      const logDrop = (reason: string): void => logger.info({ reason }, "inbound mail dropped");
      const mail = await parseMail(raw);
      if (mail.isAutomatic || !envelope.sender) return logDrop("automatic");
      const owners = await Promise.all(recipients.map(findRecipient));
      const authors = owners.flatMap((actor) => (actor && actor.email === mail.from ? actor : []));
      if (authors.length === 0) return logDrop("not from the owner");
      if (!(await isGenuine(raw, envelope))) return logDrop("failed DMARC");
      for (const author of authors) await accept(author, mail);
    },

    replaceAddress(actor: Actor): Promise<Membership> {
      assertCan(actor, "write");
      const inboundAlias = randomToken(16);
      return transaction(async () => {
        await mailIn.setAlias(actor, inboundAlias);
        await announce(actor.companyId, [ORGANISATION_TOPIC], { only: [actor.userId] });
        return toMembership({ ...actor, inboundAlias }, settings);
      });
    },
  };
}

export type MailInUsecase = ReturnType<typeof makeMailInUsecase>;
