import { inCompany } from "@quarterbeat/contract/companyLink";
import { pathTo } from "@quarterbeat/contract/links";
import type { Notice } from "@quarterbeat/contract/notice";
import { describeSubject, destinationOf, headlineOf } from "@quarterbeat/contract/noticeWording";
import { companyIdSchema, noticeIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import type { Channel } from "@quarterbeat/domain/notice/kinds";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { makeSendPush, type NewPush } from "../push/sendPush";
import { makeUnsubscribeLinks } from "../unsubscribe/unsubscribeLinks";
import { noticeMail } from "./noticeMail";
import { makeNoticeQuery } from "./noticeQuery";
import { makeNoticeRepository, type NoticeAddress } from "./noticeRepository";
import { makePreferenceRepository } from "./preferenceRepository";

type Delivery = { person: Actor; notice: Notice; path: string };

const KEPT_FOR = 90 * DAY;

const addressSchema = z.object({ id: noticeIdSchema, companyId: companyIdSchema, userId: userIdSchema });

export const pushNotices: Job<{ notices: NoticeAddress[] }> = {
  name: "pushNotices",
  payload: z.object({ notices: z.array(addressSchema) }),
};
export const mailNotice: Job<NoticeAddress> = { name: "mailNotice", payload: addressSchema, urgent: true };

function toPush({ person: { userId, companyId, companyName }, notice, path }: Delivery): NewPush {
  return {
    userId,
    companyId,
    path,
    title: headlineOf(notice),
    body: notice.text || describeSubject(notice) || companyName,
  };
}

export function makeNoticeJobs(dependencies: Dependencies): JobHandler[] {
  const { db, actors, clock, mailer, settings } = dependencies;
  const query = makeNoticeQuery(db);
  const notices = makeNoticeRepository(db);
  const preferences = makePreferenceRepository(db);
  const unsubscribe = makeUnsubscribeLinks(dependencies);
  const sendPush = makeSendPush(dependencies);

  /** A job may have waited, so the notice is read as its person would read it now. */
  async function prepare(
    { id, companyId, userId }: NoticeAddress,
    channel: Channel,
  ): Promise<Delivery | undefined> {
    const person = await actors.find(companyId, userId);
    const notice = person?.active && (await query.find(person, id));
    if (!notice || !(await preferences.read(person))[notice.kind][channel]) return undefined;
    return { person, notice, path: pathTo(...destinationOf(notice)) };
  }

  return [
    handleJob(pushNotices, async (payload) => {
      const pushes: NewPush[] = [];
      for (const address of payload.notices) {
        const delivery = await prepare(address, "push");
        if (delivery) pushes.push(toPush(delivery));
      }
      await sendPush(pushes);
    }),

    handleJob(mailNotice, async (address) => {
      const delivery = await prepare(address, "email");
      if (!delivery?.person.email) return;
      const { person, notice, path } = delivery;
      await mailer.send({
        to: { name: person.name, address: delivery.person.email },
        ...noticeMail(notice, {
          link: settings.PUBLIC_URL + inCompany(person.companyId, path),
          unsubscribeUrl: unsubscribe.linkFor(person, notice.kind),
        }),
      });
    }),

    {
      name: "removeOldNotices",
      cron: "43 3 * * *",
      run: () => notices.removeBefore(addTime(clock.now(), -KEPT_FOR)),
    },
  ];
}
