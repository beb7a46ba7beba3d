import { messageIdSchema, type ThreadId, threadIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, messageSchema, personSchema } from "./fields";
import type { Topic } from "./topic";

/** One's own threads and their unread counts. */
export const ONE_ON_ONES_TOPIC: Topic = "one-on-ones";
export const threadTopic = (id: ThreadId): Topic => `one-on-one:${id}`;

export const pairSchema = z.object({ managerId: userIdSchema, memberId: userIdSchema });
export type Pair = z.infer<typeof pairSchema>;

export const threadParamSchema = z.object({ id: threadIdSchema });

export const openThreadSchema = pairSchema.extend(threadParamSchema.shape);
export type OpenThread = z.infer<typeof openThreadSchema>;

export const threadSchema = openThreadSchema.extend({
  partner: personSchema.describe("The other of the two"),
  activeAt: instantSchema.describe("When it was opened or last written in"),
  unreadCount: z.number(),
  questionCount: z.number().describe("Questions that wait for your answer"),
  can: z.object({ write: z.boolean() }),
});
export type Thread = z.infer<typeof threadSchema>;

export const listedThreadSchema = threadSchema.extend({
  lastMessage: z.object({ authorId: userIdSchema, text: z.string() }).nullable(),
});
export type ListedThread = z.infer<typeof listedThreadSchema>;

export const partnerSchema = pairSchema.extend({ person: personSchema });
export type Partner = z.infer<typeof partnerSchema>;

export const sendMessageSchema = z.object({
  id: messageIdSchema,
  text: messageSchema,
  isQuestion: z.boolean().default(false),
});
export type SendMessage = z.infer<typeof sendMessageSchema>;

export const threadMessageSchema = sendMessageSchema.extend({
  threadId: threadIdSchema,
  authorId: userIdSchema,
  answered: z.boolean(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof threadMessageSchema>;

export const markReadSchema = z.object({ upTo: messageIdSchema.describe("The newest message that you saw") });

export const unreadSchema = z.object({ count: z.number() });

export const talkingPointSchema = z.object({
  kind: z.enum(["happiness", "problem", "plan", "keyResult"]),
  title: z.string(),
  reason: z.string(),
  question: z.string().describe("Ready to send, in words that suit whoever asks"),
});
export type TalkingPoint = z.infer<typeof talkingPointSchema>;
