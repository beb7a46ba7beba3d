import type { Page, PageQuery } from "@quarterbeat/contract/page";
import { DELIVERY_DAYS, type DeliveryTotals, type MailFailure } from "@quarterbeat/contract/reminder";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeDeliveryRepository, type RecentMail } from "./deliveryRepository";
import { sendSoon } from "./scheduledMailJobs";

export function makeDeliveryUsecase({ db, transaction, clock, enqueue, rateLimit }: Dependencies) {
  const deliveries = makeDeliveryRepository(db);
  const retries = rateLimit({ name: "mail-retries", times: 10, perMinutes: 60 });

  function recentMailOf(admin: Actor): RecentMail {
    assertCan(admin, "administer");
    return { companyId: admin.companyId, since: addTime(clock.now(), -DELIVERY_DAYS * DAY) };
  }

  return {
    count(actor: Actor): Promise<DeliveryTotals> {
      return deliveries.count(recentMailOf(actor));
    },

    listFailures(actor: Actor, { cursor }: PageQuery): Promise<Page<MailFailure>> {
      return deliveries.listFailures(recentMailOf(actor), cursor);
    },

    /** For when the fault has been mended. What no longer makes sense is still not sent. */
    async retry(actor: Actor): Promise<void> {
      const recent = recentMailOf(actor);
      await retries.spend(actor.companyId);
      await transaction(async () => {
        await deliveries.requeueFailures(recent, clock.now());
        await sendSoon(enqueue);
      });
    },
  };
}

export type DeliveryUsecase = ReturnType<typeof makeDeliveryUsecase>;
