import type { InboxRoute } from "@quarterbeat/backend/feature/notice/inboxRoute";
import { owedTopic } from "@quarterbeat/contract/comment";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { type Inbox, type Notice, noticesTopic } from "@quarterbeat/contract/notice";
import { ONE_ON_ONES_TOPIC } from "@quarterbeat/contract/oneOnOne";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { useUnanswered } from "../feedback/useComments";
import { useUnansweredThreads } from "../oneOnOne/messageWrites";
import { useUnreviewedWeeks } from "../teamReport/useReviewQueue";

/** Reads what the user owes, minus the answers and reviews in the outbox. Disabled for observers. */
export function useInbox(): Read<Inbox> {
  const { user, can } = useMember();
  const read = useRead({
    key: ["inbox"],
    topics: [noticesTopic(user.id), owedTopic(user.id), personGoalsTopic(user.id), ONE_ON_ONES_TOPIC],
    keepOffline: true,
    enabled: can.write,
    fetch: (api) => api<InboxRoute>().inbox.$get(),
  });
  const { data, readAt } = read;
  const questions = useUnanswered(data?.questions ?? [], readAt);
  const oneOnOnes = useUnansweredThreads(data?.oneOnOnes ?? [], readAt);
  const reviews = useUnreviewedWeeks(data?.reviews, readAt);
  return { ...read, data: can.write && data ? { ...data, questions, oneOnOnes, reviews } : undefined };
}

export function useNotices(): PagedRead<Notice> {
  return usePagedRead({
    key: ["notices"],
    topics: [noticesTopic(useMember().user.id)],
    keepOffline: true,
    fetch: (api, cursor) => api<InboxRoute>().notifications.$get({ query: { cursor } }),
  });
}
