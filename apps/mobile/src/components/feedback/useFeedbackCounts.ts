import { type Item, itemTopic } from "@quarterbeat/contract/item";
import { isMissingFrom, type Write } from "@quarterbeat/outbox/write";
import { useMemo, useSyncExternalStore } from "react";

import { useSession } from "../../session/useSession";
import { commentWrite, countsAfterSchema, type FeedbackCounts, likeWrite } from "./feedbackWrites";

const WRITE_KINDS = [likeWrite.name, commentWrite.name];

/** Undefined for other kinds of write, and for an answer sent from the Inbox, which has no item to count from. */
function parseCounts(write: Write): FeedbackCounts | undefined {
  return WRITE_KINDS.includes(write.kind) ? countsAfterSchema.safeParse(write.input).data?.counts : undefined;
}

/**
 * Returns an item's like and comment counts, overridden by its latest write in the outbox. Items come
 * from many reads, so a sent write applies until the counts in `item` next change.
 */
export function useFeedbackCounts(item: Item): FeedbackCounts {
  const { id, likeCount, likedByMe, commentCount, hasUnansweredQuestion } = item;
  const { outbox } = useSession();
  const snapshot = useMemo(
    () => ({
      readAt: Date.now(),
      topic: itemTopic(id),
      counts: { likeCount, likedByMe, commentCount, hasUnansweredQuestion },
    }),
    [id, likeCount, likedByMe, commentCount, hasUnansweredQuestion],
  );
  const isOverride = (write: Write): boolean =>
    write.topics.includes(snapshot.topic) &&
    isMissingFrom(write, snapshot.readAt) &&
    parseCounts(write) !== undefined;
  // Selecting a single write re-renders only the rows of the item that it affects.
  const latestWrite = useSyncExternalStore(outbox.subscribe, () => outbox.writes().findLast(isOverride));
  return (latestWrite && parseCounts(latestWrite)) ?? snapshot.counts;
}
