import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import {
  type Message,
  ONE_ON_ONES_TOPIC,
  type Pair,
  type Thread,
  threadMessageSchema,
  threadTopic,
} from "@quarterbeat/contract/oneOnOne";
import {
  type MessageId,
  messageIdSchema,
  newId,
  type ThreadId,
  threadIdSchema,
} from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { noop } from "es-toolkit/function";
import { useEffect, useEffectEvent } from "react";

import { bodyOf } from "../../api/client";
import { type Action, useAction } from "../../api/useAction";
import { type PagedRead, usePagedRead } from "../../api/useRead";
import { usePendingWrites, useQueueWrite, type WriteKind } from "../../outbox/useWrites";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useIsScreenActive } from "../inbox/useIsScreenActive";

const messageWrite: WriteKind<Message> = { name: "message", input: threadMessageSchema };

export type ShownMessage = Message & { isUnsent?: boolean };

export function useOpenThread(): Action<Pair, Thread> {
  return useAction([ONE_ON_ONES_TOPIC], (api, { managerId, memberId }: Pair) =>
    bodyOf(
      api<OneOnOneRoute>()["one-on-ones"].$post({ json: { id: newId(threadIdSchema), managerId, memberId } }),
    ),
  );
}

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

/** Filters out the threads whose open questions are answered by a message in the outbox. */
export function useUnansweredThreads(threads: readonly Thread[], readAt: number): Thread[] {
  const writes = usePendingWrites(messageWrite, readAt);
  return threads.filter(({ id }) => !writes.some(({ input }) => input.threadId === id));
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

export function useSendMessage({
  id: threadId,
  partner,
}: Thread): (message: Pick<Message, "text" | "isQuestion">) => void {
  const { user } = useMember();
  const queueWrite = useQueueWrite();
  return ({ text, isQuestion }) => {
    const body = { id: newId(messageIdSchema), text, isQuestion };
    queueWrite(messageWrite, {
      label: t("oneOnOne.writeLabel", { name: partner.name }),
      input: { ...body, threadId, authorId: user.id, answered: false, createdAt: now() },
      request: { method: "POST", path: `/one-on-ones/${threadId}/messages`, body },
      topics: [ONE_ON_ONES_TOPIC, threadTopic(threadId)],
      typedText: text,
    });
  };
}
