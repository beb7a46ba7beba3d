import type { CommentRoute } from "@quarterbeat/backend/feature/comment/commentRoute";
import type { Comment, CommentSubject } from "@quarterbeat/contract/comment";
import { itemTopic } from "@quarterbeat/contract/item";
import { feedbackTopic } from "@quarterbeat/contract/review";
import { useEffect, useRef } from "react";

import { type PagedRead, usePagedRead } from "../../api/useRead";
import { usePendingWrites } from "../../outbox/useWrites";
import { commentWrite, isAnswerTo, type ShownComment, subjectKey, withCommentWrites } from "./feedbackWrites";

/** `shown` has one's own unsent comments even where the rest could not be loaded. */
export function useComments(
  subject: CommentSubject,
  enabled = true,
): { read: PagedRead<Comment>; shown: ShownComment[] } {
  const { itemId, userId, weekStart } = subject;
  const key = subjectKey(subject);
  const read = usePagedRead({
    key: ["comments", key],
    topics: [itemId ? itemTopic(itemId) : feedbackTopic(userId)],
    keepOffline: true,
    enabled,
    fetch(api, cursor) {
      const { items, weeks } = api<CommentRoute>();
      const query = { cursor };
      return itemId
        ? items[":id"].comments.$get({ param: { id: itemId }, query })
        : weeks[":weekStart"].people[":userId"].comments.$get({
            param: { userId, weekStart: String(weekStart) },
            query,
          });
    },
  });
  const { hasMore, isLoadingMore, loadMore } = read;
  const loadedCount = read.data?.length ?? 0;
  const askedAfter = useRef(0);
  // A conversation is read to its end, where the next comment goes.
  useEffect(() => {
    if (!hasMore || isLoadingMore || askedAfter.current === loadedCount) return;
    askedAfter.current = loadedCount;
    loadMore();
  });
  const writes = usePendingWrites(commentWrite, read.readAt).filter(
    ({ input }) => subjectKey(input.comment) === key,
  );
  return { read, shown: withCommentWrites(read.data ?? [], writes) };
}

/** Leaves out the questions whose answer is on its way. */
export function useUnanswered<Question extends Comment>(
  questions: readonly Question[],
  readAt: number,
): Question[] {
  const writes = usePendingWrites(commentWrite, readAt);
  return questions.filter((question) => !writes.some(({ input }) => isAnswerTo(question, input)));
}
