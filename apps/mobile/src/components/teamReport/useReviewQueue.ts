import type { ReviewRoute } from "@quarterbeat/backend/feature/review/reviewRoute";
import { owedTopic } from "@quarterbeat/contract/comment";
import type { ReviewQueue } from "@quarterbeat/contract/review";

import { useRead } from "../../api/useRead";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { usePendingReview } from "../feedback/useWeekReview";

/** The weeks that wait for the person's review, less those whose review is on its way. */
export function useReviewQueue(): ReviewQueue {
  const { user, can } = useMember();
  const { data = { count: 0, weeks: [] }, readAt } = useRead({
    key: ["review-queue", useToday().currentWeek],
    topics: [owedTopic(user.id)],
    keepOffline: true,
    enabled: can.write && can.readTeamReport,
    fetch: (api) => api<ReviewRoute>()["review-queue"].$get(),
  });
  const findPending = usePendingReview(readAt);
  const weeks = data.weeks.filter(({ person, weekStart }) => !findPending(person.id, weekStart));
  return { count: data.count - data.weeks.length + weeks.length, weeks };
}
