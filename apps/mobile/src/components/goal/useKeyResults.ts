import type { KeyResultRoute } from "@quarterbeat/backend/feature/keyResult/keyResultRoute";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import type { KeyResult, KeyResultFilter } from "@quarterbeat/contract/keyResult";
import { OKRS_TOPIC } from "@quarterbeat/contract/objective";

import { type PagedRead, usePagedRead } from "../../api/useRead";

export function useKeyResults(filter: KeyResultFilter): PagedRead<KeyResult> {
  return usePagedRead({
    key: ["keyResults", filter],
    topics: [filter.ownerId ? personGoalsTopic(filter.ownerId) : OKRS_TOPIC],
    keepOffline: !filter.q,
    keepPrevious: Boolean(filter.q),
    fetch: (api, cursor) => api<KeyResultRoute>()["key-results"].$get({ query: { ...filter, cursor } }),
  });
}
