import type { UpvoteRoute } from "@quarterbeat/backend/feature/upvote/upvoteRoute";
import { feedbackTopic } from "@quarterbeat/contract/review";
import type { Upvote } from "@quarterbeat/contract/upvote";
import type { UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import { type PagedRead, usePagedRead } from "../../api/useRead";
import { usePendingWrites } from "../../outbox/useWrites";
import { upvoteWrite } from "./feedbackWrites";

export type ShownUpvote = Upvote & { isUnsent?: boolean };

/** The upvotes that a person got from week `first` to `last`. `shown` has one's own unsent ones too. */
export function useUpvotes(
  toId: UserId,
  first: WeekStart,
  last: WeekStart = first,
): { read: PagedRead<Upvote>; shown: ShownUpvote[] } {
  const read = usePagedRead({
    key: ["upvotes", toId, first, last],
    topics: [feedbackTopic(toId)],
    keepOffline: true,
    fetch: (api, cursor) => api<UpvoteRoute>().upvotes.$get({ query: { toId, first, last, cursor } }),
  });
  const known = read.data ?? [];
  const pending = usePendingWrites(upvoteWrite, read.readAt)
    .map(({ input, isUnsent }) => ({ ...input, isUnsent }))
    .filter((upvote) => upvote.toId === toId && upvote.weekStart >= first && upvote.weekStart <= last)
    .filter((upvote) => !known.some(({ id }) => id === upvote.id));
  return { read, shown: [...pending, ...known] };
}
