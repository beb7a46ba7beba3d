import { type Item, itemTopic } from "@quarterbeat/contract/item";
import { isMissingFrom } from "@quarterbeat/outbox/write";
import { useMemo, useSyncExternalStore } from "react";

import { useSession } from "../../session/useSession";
import { commentWrite, countsAfterSchema, type FeedbackCounts, likeWrite } from "./feedbackWrites";

const KINDS = [likeWrite.name, commentWrite.name];

/**
 * An item's likes and comments, with what is still in the outbox. Items come from many reads, so a
 * sent write shows until these counts next change. Only the row that a write is about draws again.
 */
export function useFeedbackCounts({
  id,
  likeCount,
  likedByMe,
  commentCount,
  hasUnansweredQuestion,
}: Item): FeedbackCounts {
  const { outbox } = useSession();
  const seen = useMemo(
    () => ({
      at: Date.now(),
      topic: itemTopic(id),
      counts: { likeCount, likedByMe, commentCount, hasUnansweredQuestion },
    }),
    [id, likeCount, likedByMe, commentCount, hasUnansweredQuestion],
  );
  const latest = useSyncExternalStore(outbox.subscribe, () =>
    outbox
      .writes()
      .findLast(
        (write) =>
          KINDS.includes(write.kind) && isMissingFrom(write, seen.at) && write.topics.includes(seen.topic),
      ),
  );
  return (latest && countsAfterSchema.safeParse(latest.input).data?.counts) ?? seen.counts;
}
