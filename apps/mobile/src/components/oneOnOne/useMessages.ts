import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import { type Message, ONE_ON_ONES_TOPIC, threadTopic } from "@quarterbeat/contract/oneOnOne";
import type { MessageId, ThreadId } from "@quarterbeat/domain/ids";
import { noop } from "es-toolkit/function";
import { useEffect, useEffectEvent } from "react";

import { useAction } from "../../api/useAction";
import { type PagedRead, usePagedRead } from "../../api/useRead";
import { usePendingWrites } from "../../outbox/useWrites";
import { useMember } from "../../session/useSession";
import { useIsScreenActive } from "../common/useIsScreenActive";
import { messageWrite } from "./messageWrites";

export type ShownMessage = Message & { isUnsent?: boolean };

/** Marks the thread as read up to `newestReceivedId` while the screen is active. */
function useMarkThreadRead(id: ThreadId, newestReceivedId: MessageId | undefined): void {
  const isScreenActive = useIsScreenActive();
  const markRead = useAction([ONE_ON_ONES_TOPIC], (api, upTo: MessageId) =>
    api<OneOnOneRoute>()["one-on-ones"][":id"].read.$post({ param: { id }, json: { upTo } }),
  );
  // On failure the messages stay unread, and the next visit retries.
  const onSeen = useEffectEvent((upTo: MessageId) => markRead.submit(upTo).catch(noop));
  useEffect(() => {
    if (newestReceivedId && isScreenActive) onSeen(newestReceivedId);
  }, [newestReceivedId, isScreenActive]);
}

/** A thread's messages, oldest first, with one's own unsent ones. Showing them marks them as read. */
export function useMessages(id: ThreadId): PagedRead<ShownMessage> {
  const { user } = useMember();
  const read = usePagedRead({
    key: ["messages", id],
    topics: [threadTopic(id)],
    fetch: (api, cursor) =>
      api<OneOnOneRoute>()["one-on-ones"][":id"].messages.$get({ param: { id }, query: { cursor } }),
  });
  useMarkThreadRead(id, read.data?.find(({ authorId }) => authorId !== user.id)?.id);
  const pending = usePendingWrites(messageWrite, read.readAt)
    .map(({ input, isUnsent }) => ({ ...input, isUnsent }))
    .filter((message) => message.threadId === id && !read.data?.some((known) => known.id === message.id));
  const known = read.data?.map((message) =>
    pending.length > 0 && message.authorId !== user.id
      ? { ...message, answered: message.isQuestion }
      : message,
  );
  return { ...read, data: known && [...known.reverse(), ...pending] };
}
