import { noticesTopic } from "@quarterbeat/contract/notice";
import { type CompanyId, newId, noticeIdSchema, type UserId } from "@quarterbeat/domain/ids";
import { usesChannel } from "@quarterbeat/domain/notice/kinds";
import { chunk, uniq } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { mailNotice, pushNotices } from "./noticeJobs";
import { makeNoticeRepository, type NewNotice } from "./noticeRepository";

export type News = Omit<NewNotice, "id" | "userId" | "createdAt" | "readAt">;

/** As many as one announcement can name. */
const PEOPLE_AT_ONCE = 40;

export function makeNotifier({ db, clock, announce, enqueue }: Dependencies) {
  const notices = makeNoticeRepository(db);

  async function refreshInboxes(companyId: CompanyId, userIds: UserId[]): Promise<void> {
    for (const only of chunk(userIds, PEOPLE_AT_ONCE))
      await announce(companyId, only.map(noticesTopic), { only });
  }

  return {
    refreshInboxes,

    /** The one way to a person's Inbox, phone and mailbox. Call it in the transaction that made the news. */
    async notify(news: News, userIds: UserId[]): Promise<void> {
      const others = uniq(userIds).filter((userId) => userId !== news.fromId);
      // Reminders come by the thousand, and have mails of their own that can be answered with a report.
      const isFromColleague = Boolean(news.fromId);
      const isMailed = isFromColleague && usesChannel(news.kind, "email");
      for (const part of chunk(others, PEOPLE_AT_ONCE)) {
        const added = await notices.add(
          part.map((userId) => ({ ...news, id: newId(noticeIdSchema), userId, createdAt: clock.now() })),
        );
        await refreshInboxes(news.companyId, part);
        if (added.length > 0) await enqueue({ ...pushNotices, urgent: isFromColleague }, { notices: added });
        if (isMailed) for (const notice of added) await enqueue(mailNotice, notice);
      }
    },
  };
}
