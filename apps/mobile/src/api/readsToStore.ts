import type { Topic } from "@quarterbeat/contract/topic";
import { DAY } from "@quarterbeat/domain/time/instant";
import type { DehydratedState } from "@tanstack/react-query";

type StoredRead = DehydratedState["queries"][number];

export const KEEP_READS_FOR = 21 * DAY;
/** Android reads at most 2 MB under one key, and the outbox must always find room beside this. */
export const MOST_STORED_CHARACTERS = 600_000;

// A failed request holds its headers, and so the token, which belongs in the secure store alone.
function withoutFailure(read: StoredRead): StoredRead {
  return { ...read, state: { ...read.state, status: "success", error: null, fetchFailureReason: null } };
}

/** As many as fit: those on the `essential` topic first, and then the most recently read. */
export function readsToStore(reads: StoredRead[], essential: Topic): StoredRead[] {
  const rank = ({ meta }: StoredRead): number => Number(meta?.topics.includes(essential) ?? false);
  const candidates = reads
    .filter(({ state }) => state.dataUpdatedAt > Date.now() - KEEP_READS_FOR)
    .map(withoutFailure)
    .sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const kept: StoredRead[] = [];
  let room = MOST_STORED_CHARACTERS;
  for (const read of candidates) {
    const size = JSON.stringify(read).length;
    if (size > room) continue;
    room -= size;
    kept.push(read);
  }
  return kept;
}
