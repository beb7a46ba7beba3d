import { commentIdSchema, itemIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, messageSchema, personSchema, weekStartSchema } from "./fields";
import type { Topic } from "./topic";

/** The questions that wait for one person's answer, and the weeks that wait for their review. */
export const owedTopic = (userId: UserId): Topic => `owed:${userId}`;

export const MOST_MENTIONS = 20;

/** What a comment is about: one of a person's items, or else their whole week. */
const commentSubjectSchema = z.object({
  userId: userIdSchema.describe("Whose item or week it is about"),
  itemId: itemIdSchema.nullable(),
  weekStart: weekStartSchema.nullable(),
});
export type CommentSubject = z.infer<typeof commentSubjectSchema>;

export const commentSchema = commentSubjectSchema.extend({
  id: commentIdSchema,
  authorId: userIdSchema,
  author: personSchema,
  text: z.string(),
  mentions: z.array(personSchema).describe("Those whom the text names after an @, and who can read it"),
  isQuestion: z.boolean(),
  asked: personSchema.nullable().describe("Null for a remark, and for a question that is open to anyone"),
  answered: z.boolean(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  can: z.object({ edit: z.boolean(), delete: z.boolean() }),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentParamSchema = z.object({ id: commentIdSchema });

export const editCommentSchema = z.object({
  text: messageSchema,
  mentionIds: z.array(userIdSchema).max(200).optional().describe("Who is meant, where people share a name"),
});
export type EditComment = z.infer<typeof editCommentSchema>;

export const postCommentSchema = editCommentSchema.extend({
  id: commentIdSchema,
  isQuestion: z.boolean().default(false),
});
export type PostComment = z.infer<typeof postCommentSchema>;

export const owedQuestionSchema = commentSchema.extend({
  itemText: z.string().nullable().describe("Null for a question about a whole week"),
});
export type OwedQuestion = z.infer<typeof owedQuestionSchema>;
