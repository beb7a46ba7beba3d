import { DELIVERY_TOPIC } from "@quarterbeat/contract/reminder";
import {
  isStillUseful,
  minutesUntilRetry,
  NOTICE_KIND_OF,
  type ReminderKind,
} from "@quarterbeat/domain/reminder/schedule";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";
import { forEachAsync } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { WHOLE_COMPANY } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { withUnsubscribe } from "../../infra/mail/layout";
import { BULK_MAILS_AT_ONCE, refusalIn } from "../../infra/mail/mailer";
import { makeNotifier } from "../notice/notifier";
import { makeUnsubscribeLinks } from "../unsubscribe/unsubscribeLinks";
import type { MailComposer } from "./mailComposer";
import { type ClaimedMail, makeMailQueue, type Outcome } from "./mailQueue";

const BATCH_SIZE = 12 * BULK_MAILS_AT_ONCE;
const SKIPPED: Outcome = { state: "skipped", failure: null };

/** Sends one batch of the mail that is due. True if more may be waiting. */
type SendBatch = () => Promise<boolean>;

export function makeSender(
  dependencies: Dependencies,
  composers: Record<ReminderKind, MailComposer>,
): SendBatch {
  const { db, transaction, clock, actors, mailer, logger, announce } = dependencies;
  const queue = makeMailQueue(db);
  const notifier = makeNotifier(dependencies);
  const unsubscribeLinks = makeUnsubscribeLinks(dependencies);

  async function deliver(claimed: ClaimedMail, person: Actor | undefined): Promise<Outcome> {
    const { kind, period, failure } = claimed;
    if (!person?.email) return SKIPPED;
    if (!isStillUseful(kind, period, dateAt(clock.now(), person.timezone)))
      return failure ? { state: "failed", failure } : SKIPPED;

    const composed = await composers[kind](person, period);
    if (!composed) return SKIPPED;
    const { mail, notifications } = composed;
    if (notifications.length > 0 && !claimed.notified) {
      await transaction(async () => {
        await queue.markNotified(claimed);
        for (const notification of notifications) await notifier.notify(notification, [person.userId]);
      });
    }
    if (!claimed.wantsMail) return SKIPPED;

    const delivery = await mailer.send({
      ...mail,
      ...withUnsubscribe(mail, unsubscribeLinks.linkFor(person, NOTICE_KIND_OF[kind])),
      to: { name: person.name, address: person.email },
    });
    return delivery.delivered
      ? { state: "sent", failure: null }
      : { state: "failed", failure: delivery.reason };
  }

  // A company's admins read `failure`, and other errors would show them the operator's own hosts.
  function retryLater({ kind, attempts }: ClaimedMail, error: unknown): Outcome {
    const refusal = refusalIn(error);
    if (!refusal) logger.warn({ error, kind, attempts }, "scheduled mail not sent");
    return {
      state: "waiting",
      failure: refusal?.response ?? t("reminder.delivery.notHandedOver"),
      dueAt: addTime(clock.now(), minutesUntilRetry(attempts) * MINUTE),
    };
  }

  return async () => {
    const batch = await queue.claim(clock.now(), BATCH_SIZE);
    const companyIds = new Set(batch.map((mail) => mail.companyId));
    const people: Actor[] = [];
    for (const companyId of companyIds) {
      const userIds = batch.filter((mail) => mail.companyId === companyId).map((mail) => mail.userId);
      people.push(...(await actors.list(companyId, userIds)));
    }

    await forEachAsync(
      batch,
      async (mail) => {
        const person = people.find(
          ({ companyId, userId }) => userId === mail.userId && companyId === mail.companyId,
        );
        await queue.settle(mail, await deliver(mail, person).catch((error) => retryLater(mail, error)));
      },
      { concurrency: BULK_MAILS_AT_ONCE },
    );

    const isFull = batch.length === BATCH_SIZE;
    if (!isFull)
      for (const companyId of companyIds) await announce(companyId, [DELIVERY_TOPIC], WHOLE_COMPANY);
    return isFull;
  };
}
