import type { SearchRoute } from "@quarterbeat/backend/feature/search/searchRoute";
import type { Hit, HitKind } from "@quarterbeat/contract/search";

import { type PagedRead, usePagedRead } from "../../api/useRead";

export function useSearch(q: string, kind?: HitKind): PagedRead<Hit> {
  return usePagedRead({
    key: ["search", q, kind],
    topics: [],
    keepPrevious: true,
    enabled: q !== "",
    fetch: (api, cursor) => api<SearchRoute>().search.$get({ query: { q, kind, cursor } }),
  });
}
