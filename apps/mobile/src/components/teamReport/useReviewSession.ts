import type { WeekToReview } from "@quarterbeat/contract/review";
import type { UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { useEffect, useState } from "react";

import { goBack, useParams } from "../../navigation/go";
import { showToast } from "../common/toast";
import { useReviewQueue } from "./useReviewQueue";

const ADVANCE_DEBOUNCE_MS = 400;

type ReviewSession = {
  /** The 1-based position of the displayed week. Undefined if that week is not in the queue. */
  progress: { position: number; count: number } | undefined;
  next: WeekToReview | undefined;
  reviewedCount: number;
  /** True just after `advanceQueue`, so that a double tap cannot review the next week unread. */
  isDebouncing: boolean;
  advanceQueue(hasReviewed: boolean): void;
};

/** Steps the MemberWeek screen through the review queue, starting from the given week. */
export function useReviewSession(userId: UserId, week: WeekStart): ReviewSession {
  const [, setParams] = useParams<"MemberWeek">();
  const queue = useReviewQueue();
  const [reviewedCount, setReviewedCount] = useState(0);
  const [isDebouncing, setIsDebouncing] = useState(false);
  const index = queue.weeks.findIndex(({ person, weekStart }) => person.id === userId && weekStart === week);
  const isQueued = index >= 0;
  // Wraps around to the skipped weeks.
  const next = queue.weeks[index + 1] ?? (index > 0 ? queue.weeks[0] : undefined);

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), ADVANCE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function advanceQueue(hasReviewed: boolean): void {
    if (hasReviewed && isQueued) setReviewedCount(reviewedCount + 1);
    if (next) {
      setIsDebouncing(true);
      setParams({ userId: next.person.id, week: next.weekStart });
    } else {
      showToast(t("teamReport.allReviewed"));
      goBack();
    }
  }

  const progress = { position: reviewedCount + index + 1, count: reviewedCount + queue.count };
  return { progress: isQueued ? progress : undefined, next, reviewedCount, isDebouncing, advanceQueue };
}
