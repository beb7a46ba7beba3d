import {
  type Message,
  ONE_ON_ONES_TOPIC,
  type Thread,
  threadMessageSchema,
  threadTopic,
} from "@quarterbeat/contract/oneOnOne";
import { messageIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import { usePendingWrites, useQueueWrite, type WriteKind } from "../../outbox/useWrites";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";

export const messageWrite: WriteKind<Message> = { name: "message", input: threadMessageSchema };

/** Filters out the threads whose open questions are answered by a message in the outbox. */
export function useUnansweredThreads(threads: readonly Thread[], readAt: number): Thread[] {
  const writes = usePendingWrites(messageWrite, readAt);
  return threads.filter(({ id }) => !writes.some(({ input }) => input.threadId === id));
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
