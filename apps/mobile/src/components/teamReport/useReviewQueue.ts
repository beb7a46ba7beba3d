import type { ReviewRoute } from "@quarterbeat/backend/feature/review/reviewRoute";
import { owedTopic } from "@quarterbeat/contract/comment";
import type { ReviewQueue } from "@quarterbeat/contract/review";

import { useRead } from "../../api/useRead";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { usePendingReview } from "../feedback/useWeekReview";

/** Removes from `queue` the weeks whose review is in the outbox. */
export function useUnreviewedWeeks(queue: ReviewQueue | undefined, readAt: number): ReviewQueue {
  const findPendingReview = usePendingReview(readAt);
  if (!queue) return { count: 0, weeks: [] };
  const weeks = queue.weeks.filter(({ person, weekStart }) => !findPendingReview(person.id, weekStart));
  return { count: queue.count - queue.weeks.length + weeks.length, weeks };
}

export function useReviewQueue(): ReviewQueue {
  const { user, can } = useMember();
  const { data, readAt } = useRead({
    key: ["review-queue", useToday().currentWeek],
    topics: [owedTopic(user.id)],
    keepOffline: true,
    enabled: can.write && can.readTeamReport,
    fetch: (api) => api<ReviewRoute>()["review-queue"].$get(),
  });
  return useUnreviewedWeeks(data, readAt);
}
