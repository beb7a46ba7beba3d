import { newId, noticeIdSchema, type UserId } from "@quarterbeat/domain/ids";

import type { Dependencies } from "../../dependencies";
import { makeNoticeRepository, type NewNotice } from "./noticeRepository";

export type News = Omit<NewNotice, "id" | "userId" | "createdAt" | "readAt">;

/** The one way in which a person is told of something. Call it in the transaction that made the news. */
export function makeNotifier({ db, clock }: Dependencies) {
  const notices = makeNoticeRepository(db);

  return {
    async notify(news: News, userIds: UserId[]): Promise<void> {
      const others = userIds.filter((userId) => userId !== news.fromId);
      if (others.length === 0) return;
      await notices.add(
        others.map((userId) => ({ ...news, id: newId(noticeIdSchema), userId, createdAt: clock.now() })),
      );
    },
  };
}
