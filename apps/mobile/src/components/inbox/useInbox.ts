import type { InboxRoute } from "@quarterbeat/backend/feature/notice/inboxRoute";
import { owedTopic } from "@quarterbeat/contract/comment";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { type Inbox, type Notice, noticesTopic } from "@quarterbeat/contract/notice";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { useUnanswered } from "../feedback/useComments";

/** What the person owes. An observer owes nothing, and gets no data. */
export function useInbox(): Read<Inbox> {
  const { user, can } = useMember();
  const read = useRead({
    key: ["inbox"],
    topics: [noticesTopic(user.id), owedTopic(user.id), personGoalsTopic(user.id)],
    keepOffline: true,
    enabled: can.write,
    fetch: (api) => api<InboxRoute>().inbox.$get(),
  });
  const questions = useUnanswered(read.data?.questions ?? [], read.readAt);
  return { ...read, data: can.write && read.data ? { ...read.data, questions } : undefined };
}

export function useNotices(): PagedRead<Notice> {
  return usePagedRead({
    key: ["notices"],
    topics: [noticesTopic(useMember().user.id)],
    keepOffline: true,
    fetch: (api, cursor) => api<InboxRoute>().notifications.$get({ query: { cursor } }),
  });
}
