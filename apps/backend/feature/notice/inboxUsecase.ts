import type { KeyResult } from "@quarterbeat/contract/keyResult";
import { excludeOpenQuestions, type Inbox } from "@quarterbeat/contract/notice";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { weekAt } from "@quarterbeat/domain/time/week";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeOwedQuery } from "../../query/owedQuery";
import { listOwnedKeyResults } from "../../query/ownedKeyResults";
import { makeThreadRepository } from "../oneOnOne/threadRepository";
import { makeNoticeQuery } from "./noticeQuery";
import { makeNoticeRepository, type ReadRange } from "./noticeRepository";
import { makeNotifier } from "./notifier";

export function makeInboxUsecase(dependencies: Dependencies) {
  const { db, clock, transaction } = dependencies;
  const owed = makeOwedQuery(db);
  const query = makeNoticeQuery(db);
  const notices = makeNoticeRepository(db);
  const threads = makeThreadRepository(db);
  const { refreshInboxes } = makeNotifier(dependencies);

  async function listKeyResultsToUpdate(actor: Actor, now: Instant): Promise<KeyResult[]> {
    const { timezone } = actor;
    const currentWeek = weekAt(now, timezone);
    const quarter = quarterOf(currentWeek, actor.quarterStartMonth);
    const ownedKeyResults = await listOwnedKeyResults(db, { owner: actor, viewers: [actor], quarter }, now);
    return ownedKeyResults
      .filter(({ lastCheckInAt }) => !lastCheckInAt || weekAt(lastCheckInAt, timezone) < currentWeek)
      .filter((keyResult) => keyResult.can.checkIn);
  }

  return {
    listNotices: query.list,

    async read(actor: Actor): Promise<Inbox> {
      assertCan(actor, "write");
      const now = clock.now();
      const [questions, oneOnOnes, reviews, keyResultsToUpdate, unreadNotices] = await Promise.all([
        owed.listQuestions(actor),
        threads.listWithOpenQuestions(actor),
        owed.readReviewQueue(actor, now),
        listKeyResultsToUpdate(actor, now),
        query.listUnread(actor),
      ]);
      const unreadCount = excludeOpenQuestions(unreadNotices, { questions, oneOnOnes }).length;
      return { questions, oneOnOnes, reviews, keyResults: keyResultsToUpdate, unreadCount };
    },

    markRead(actor: Actor, range: ReadRange): Promise<void> {
      return transaction(async () => {
        if (await notices.markRead(actor, range, clock.now()))
          await refreshInboxes(actor.companyId, [actor.userId]);
      });
    },
  };
}

export type InboxUsecase = ReturnType<typeof makeInboxUsecase>;
