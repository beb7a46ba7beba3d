import type { ReviewRoute } from "@quarterbeat/backend/feature/review/reviewRoute";
import { feedbackTopic, reviewSchema, type WeekReview } from "@quarterbeat/contract/review";
import { personWeekParamSchema } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { z } from "zod";

import { useRead } from "../../api/useRead";
import { usePendingWrites, type WriteKind } from "../../outbox/useWrites";

const givenReviewSchema = reviewSchema.extend(personWeekParamSchema.shape);
type GivenReview = z.infer<typeof givenReviewSchema>;

export const reviewWrite: WriteKind<GivenReview> = { name: "review", input: givenReviewSchema };

/** Finds one's own review of a week, where a read that began at `readAt` may lack it. */
export function usePendingReview(
  readAt: number,
): (userId: UserId, week: WeekStart) => GivenReview | undefined {
  const writes = usePendingWrites(reviewWrite, readAt);
  return (userId, week) =>
    writes.find(({ input }) => input.userId === userId && input.weekStart === week)?.input;
}

export function useWeekReview(userId: UserId, weekStart: WeekStart): WeekReview | undefined {
  const { data, readAt } = useRead({
    key: ["week-review", userId, weekStart],
    topics: [feedbackTopic(userId)],
    keepOffline: true,
    fetch: (api) =>
      api<ReviewRoute>().weeks[":weekStart"].people[":userId"].review.$get({ param: { weekStart, userId } }),
  });
  const findPending = usePendingReview(readAt);
  return data && { ...data, review: data.review ?? findPending(userId, weekStart) ?? null };
}
