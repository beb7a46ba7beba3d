import type { Item } from "@quarterbeat/contract/item";

import { type CommentChange, type FeedbackCounts, isUnanswered, withCommentWrites } from "./feedbackWrites";
import { type CommentActions, useCommentActions } from "./useCommentActions";
import { useComments } from "./useComments";
import { useFeedbackCounts } from "./useFeedbackCounts";

export type ItemCommentState = ReturnType<typeof useComments> & { actions: CommentActions };

/** Reads an item's comments. The returned actions also update the item's counts optimistically. */
export function useItemComments(item: Item): ItemCommentState {
  const subject = { userId: item.userId, itemId: item.id, weekStart: null };
  const { read, shown } = useComments(subject);
  const counts = useFeedbackCounts(item);

  function getCountsAfter(change: CommentChange): FeedbackCounts {
    const updatedComments = withCommentWrites(shown, [{ input: change, isUnsent: true }]);
    const hasUnloadedQuestion = counts.hasUnansweredQuestion && !shown.some(isUnanswered);
    return {
      ...counts,
      commentCount: counts.commentCount + updatedComments.length - shown.length,
      hasUnansweredQuestion: hasUnloadedQuestion || updatedComments.some(isUnanswered),
    };
  }

  return { read, shown, actions: useCommentActions(subject, { owner: item.author, getCountsAfter }) };
}
