import {
  type Message,
  ONE_ON_ONES_TOPIC,
  type SendMessage,
  type Thread,
  threadTopic,
} from "@quarterbeat/contract/oneOnOne";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { MessageId, ThreadId, UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { mapPage, toPage } from "../../lib/paging";
import { makeMessageRepository, type StoredMessage } from "./messageRepository";
import type { ThreadUsecase } from "./threadUsecase";

// These carry no text, so no listener can put it into a notice, a mail, a push or a log.
declare module "../../activity" {
  interface Activities {
    messageSent: { actor: Actor; threadId: ThreadId; toId: UserId; isQuestion: boolean };
    messagesRead: { actor: Actor; threadId: ThreadId };
  }
}

function toMessage({ companyId, position, read, ...message }: StoredMessage): Message {
  return message;
}

export function makeMessageUsecase(
  { db, transaction, clock, record, announce }: Dependencies,
  threads: ThreadUsecase,
) {
  const messages = makeMessageRepository(db);

  async function write(
    actor: Actor,
    { id: threadId, partner, can }: Thread,
    input: SendMessage,
  ): Promise<StoredMessage | undefined> {
    const { companyId, userId } = actor;
    assertCan(actor, "write");
    if (!can.write) throw new Refusal("forbidden", t("oneOnOne.closed"));
    const message = await messages.add({
      ...input,
      companyId,
      threadId,
      authorId: userId,
      createdAt: clock.now(),
    });
    if (!message) return undefined;
    await record("messageSent", { actor, threadId, toId: partner.id, isQuestion: message.isQuestion });
    await announce(companyId, [ONE_ON_ONES_TOPIC, threadTopic(threadId)], { only: [userId, partner.id] });
    return message;
  }

  return {
    async list(actor: Actor, threadId: ThreadId, { cursor }: PageQuery): Promise<Page<Message>> {
      const thread = await threads.get(actor, threadId);
      const page = toPage(await messages.list(thread.id, cursor), ({ position }) => position);
      return mapPage(page, toMessage);
    },

    send(actor: Actor, threadId: ThreadId, input: SendMessage): Promise<Creation<Message>> {
      return transaction(async () => {
        const thread = await threads.get(actor, threadId);
        const creation = await createOnce({
          find: () => messages.find(input.id),
          isOwn: (message) => message.authorId === actor.userId && message.threadId === threadId,
          create: () => write(actor, thread, input),
        });
        return { ...creation, record: toMessage(creation.record) };
      });
    },

    markRead(actor: Actor, threadId: ThreadId, upTo: MessageId): Promise<void> {
      return transaction(async () => {
        const thread = await threads.get(actor, threadId);
        const message = await messages.find(upTo);
        if (!(await messages.markRead(actor.userId, orNotFound(message?.threadId === thread.id && message))))
          return;
        await record("messagesRead", { actor, threadId });
        await announce(actor.companyId, [ONE_ON_ONES_TOPIC], { only: [actor.userId] });
      });
    },
  };
}

export type MessageUsecase = ReturnType<typeof makeMessageUsecase>;
