import {
  commentIdSchema,
  itemIdSchema,
  noticeIdSchema,
  threadIdSchema,
  type UserId,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { NOTICE_KINDS } from "@quarterbeat/domain/notice/kinds";
import { z } from "zod";

import { owedQuestionSchema } from "./comment";
import { dateSchema, instantSchema, personSchema, weekStartSchema } from "./fields";
import { keyResultSchema } from "./keyResult";
import { threadSchema } from "./oneOnOne";
import { reviewQueueSchema } from "./review";
import type { Topic } from "./topic";

export const noticesTopic = (userId: UserId): Topic => `notices:${userId}`;

export const noticeSchema = z.object({
  id: noticeIdSchema,
  kind: z.enum(NOTICE_KINDS),
  userId: userIdSchema,
  from: personSchema.nullable().describe("Null for a reminder"),
  text: z.string().nullable().describe("A comment, or an upvote's note. Never a one-on-one's message."),
  ownerId: userIdSchema.nullable().describe("Whose item or week a comment is about"),
  commentId: commentIdSchema.nullable(),
  itemId: itemIdSchema.nullable(),
  itemText: z.string().nullable(),
  dueDate: dateSchema.nullable(),
  threadId: threadIdSchema.nullable(),
  weekStart: weekStartSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const markReadSchema = z.object({
  until: instantSchema.optional().describe("Later notices stay unread"),
});

export const inboxSchema = z.object({
  questions: z.array(owedQuestionSchema),
  oneOnOnes: z.array(threadSchema).describe("Threads with a question for you. They carry no message text."),
  reviews: reviewQueueSchema,
  keyResults: z.array(keyResultSchema).describe("Yours that have no check-in this week"),
  unreadCount: z.number().describe("Of notices, up to 100. Questions are not counted twice."),
});
export type Inbox = z.infer<typeof inboxSchema>;

export type OpenQuestions = Pick<Inbox, "questions" | "oneOnOnes">;

export function countOpenQuestions({ questions, oneOnOnes }: OpenQuestions): number {
  return questions.length + oneOnOnes.length;
}

/** Removes the notices that the Inbox already lists as questions to answer. */
export function excludeOpenQuestions(notices: Notice[], { questions, oneOnOnes }: OpenQuestions): Notice[] {
  const openIds = new Set<string | null>([...questions, ...oneOnOnes].map(({ id }) => id));
  return notices.filter(({ commentId, threadId }) => !openIds.has(commentId ?? threadId));
}
