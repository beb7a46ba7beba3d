import type { KeyResult } from "@quarterbeat/contract/keyResult";
import type { ReactNode } from "react";

import { useShownKeyResults } from "./checkInWrites";
import { KeyResultRow } from "./KeyResultRow";

/** Key results from a read that began at `readAt`, in a card of rows, each ready to check in. */
export function KeyResultRows({
  keyResults,
  readAt,
}: {
  keyResults: KeyResult[];
  readAt: number;
}): ReactNode {
  return useShownKeyResults(keyResults, readAt).map((keyResult) => (
    <KeyResultRow key={keyResult.id} keyResult={keyResult} />
  ));
}
