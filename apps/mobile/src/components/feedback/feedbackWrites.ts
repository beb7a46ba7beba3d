import { type Comment, type CommentSubject, commentSchema } from "@quarterbeat/contract/comment";
import { itemSchema } from "@quarterbeat/contract/item";
import { type Upvote, upvoteSchema } from "@quarterbeat/contract/upvote";
import { z } from "zod";

import type { PendingWrite, WriteKind } from "../../outbox/useWrites";

const countsSchema = itemSchema.pick({
  likeCount: true,
  likedByMe: true,
  commentCount: true,
  hasUnansweredQuestion: true,
});
export type FeedbackCounts = z.infer<typeof countsSchema>;

/** An item's counts once the write has arrived. Totals, unlike steps, are right over a read that already has it. */
export const countsAfterSchema = z.object({ counts: countsSchema });

const commentChangeSchema = countsAfterSchema.partial().extend({
  comment: commentSchema,
  action: z.enum(["post", "edit", "delete"]),
});
export type CommentChange = z.infer<typeof commentChangeSchema>;

export const likeWrite: WriteKind<{ counts: FeedbackCounts }> = { name: "like", input: countsAfterSchema };
export const commentWrite: WriteKind<CommentChange> = { name: "comment", input: commentChangeSchema };
export const upvoteWrite: WriteKind<Upvote> = { name: "upvote", input: upvoteSchema };

export type ShownComment = Comment & { isUnsent?: boolean };

export function subjectKey({ itemId, userId, weekStart }: CommentSubject): string {
  return itemId ?? `${userId}:${weekStart}`;
}

export function isUnanswered({ isQuestion, answered }: Comment): boolean {
  return isQuestion && !answered;
}

export function isAnswerTo(question: Comment, { action, comment }: CommentChange): boolean {
  const isByPersonAsked = question.asked
    ? comment.authorId === question.asked.id
    : comment.authorId !== question.authorId;
  return (
    action === "post" &&
    question.isQuestion &&
    isByPersonAsked &&
    subjectKey(comment) === subjectKey(question)
  );
}

/** One conversation as it will be once its writes have arrived. */
export function withCommentWrites(
  comments: readonly Comment[],
  writes: PendingWrite<CommentChange>[],
): ShownComment[] {
  const byId = new Map<string, ShownComment>(comments.map((comment) => [comment.id, comment]));
  for (const { input, isUnsent } of writes) {
    const { id, text, editedAt, mentions } = input.comment;
    const known = byId.get(id);
    for (const earlier of known ? [] : byId.values())
      if (isAnswerTo(earlier, input)) byId.set(earlier.id, { ...earlier, answered: true });
    if (input.action === "delete") byId.delete(id);
    else
      byId.set(id, {
        ...(known ?? input.comment),
        ...(input.action === "edit" && { text, editedAt, mentions }),
        isUnsent,
      });
  }
  return [...byId.values()];
}
