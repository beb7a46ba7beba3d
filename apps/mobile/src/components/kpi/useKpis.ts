import type { KpiRoute } from "@quarterbeat/backend/feature/kpi/kpiRoute";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { KPIS_TOPIC, type Kpi, type KpiFilter } from "@quarterbeat/contract/kpi";

import { type PagedRead, usePagedRead } from "../../api/useRead";

export function useKpis(filter: KpiFilter): PagedRead<Kpi> {
  return usePagedRead({
    key: ["kpis", filter],
    topics: [filter.userId ? personGoalsTopic(filter.userId) : KPIS_TOPIC],
    keepOffline: true,
    fetch: (api, cursor) => api<KpiRoute>().kpis.$get({ query: { ...filter, cursor } }),
  });
}
