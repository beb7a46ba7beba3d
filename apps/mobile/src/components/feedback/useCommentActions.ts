import { type Comment, type CommentSubject, owedTopic } from "@quarterbeat/contract/comment";
import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import type { Person } from "@quarterbeat/contract/fields";
import { itemTopic } from "@quarterbeat/contract/item";
import { feedbackTopic } from "@quarterbeat/contract/review";
import { weekTopic } from "@quarterbeat/contract/week";
import { personAsked } from "@quarterbeat/domain/feedback/mentions";
import { commentIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { NewWrite } from "@quarterbeat/outbox/write";

import { useQueueWrite } from "../../outbox/useWrites";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { showToast } from "../common/toast";
import type { Composed } from "./Composer";
import { type CommentChange, commentWrite, type FeedbackCounts } from "./feedbackWrites";

export type CommentActions = {
  post(composed: Composed): void;
  edit(comment: Comment, text: string): void;
  remove(comment: Comment): void;
};

type Options = {
  /** Whose item or week it is, and so who is asked. */
  owner?: Person;
  getCountsAfter?(change: CommentChange): FeedbackCounts;
};

/** Every change to one conversation. Each shows at once, and reaches the server through the outbox. */
export function useCommentActions(
  { userId, itemId, weekStart }: CommentSubject,
  { owner, getCountsAfter }: Options = {},
): CommentActions {
  const { user } = useMember();
  const queueWrite = useQueueWrite();
  const topics = [
    owedTopic(user.id),
    ...(itemId ? [itemTopic(itemId), weekTopic(userId), FEED_TOPIC] : [feedbackTopic(userId)]),
  ];

  function queue(label: string, change: CommentChange, request: NewWrite["request"]): void {
    const input = { ...change, counts: getCountsAfter?.(change) };
    queueWrite(commentWrite, { label, input, request, topics, typedText: change.comment.text });
  }

  return {
    post({ text, isQuestion, mentions }) {
      const body = { id: newId(commentIdSchema), text, isQuestion, mentionIds: mentions.map(({ id }) => id) };
      const written = { ...body, userId, itemId, weekStart, mentions, authorId: user.id };
      const comment: Comment = {
        ...written,
        author: { id: user.id, name: user.name },
        asked: isQuestion && owner ? personAsked(written, owner) : null,
        answered: false,
        createdAt: now(),
        editedAt: null,
        can: { edit: true, delete: true },
      };
      const about = itemId ? `/items/${itemId}` : `/weeks/${weekStart}/people/${userId}`;
      queue(
        t("feedback.writes.comment"),
        { action: "post", comment },
        { method: "POST", path: `${about}/comments`, body },
      );
    },

    edit(comment, text) {
      queue(
        t("feedback.writes.editComment"),
        { action: "edit", comment: { ...comment, text, editedAt: now() } },
        { method: "PATCH", path: `/comments/${comment.id}`, body: { text } },
      );
    },

    remove(comment) {
      const path = `/comments/${comment.id}`;
      const restore = (): void =>
        queue(
          t("outbox.writes.restoreItem"),
          { action: "post", comment },
          { method: "POST", path: `${path}/restore` },
        );
      queue(t("feedback.writes.deleteComment"), { action: "delete", comment }, { method: "DELETE", path });
      showToast(
        t("feedback.deleted"),
        comment.can.edit ? { label: t("common.undo"), onPress: restore } : undefined,
      );
    },
  };
}
