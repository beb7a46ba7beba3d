import type { DashboardRoute } from "@quarterbeat/backend/feature/dashboard/dashboardRoute";
import type {
  Concern,
  Dashboard,
  DashboardFilter,
  PeopleOrder,
  PersonMeasures,
} from "@quarterbeat/contract/dashboard";
import { HEALTH_WEIGHTS_TOPIC, TALLIES_TOPIC } from "@quarterbeat/contract/health";
import { KPIS_TOPIC } from "@quarterbeat/contract/kpi";
import { OKRS_TOPIC } from "@quarterbeat/contract/objective";
import type { Page } from "@quarterbeat/contract/page";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { usePulseTopics } from "../pulseResults/usePulseTopics";

type Reads = {
  dashboard: Read<Dashboard>;
  attention: Read<Page<Concern>>;
  people: PagedRead<PersonMeasures>;
};

export function useDashboard(filter: DashboardFilter, order: PeopleOrder, enabled: boolean): Reads {
  const topics = [
    TALLIES_TOPIC,
    OKRS_TOPIC,
    KPIS_TOPIC,
    HEALTH_WEIGHTS_TOPIC,
    ...usePulseTopics(filter.teamId),
  ];
  const shared = { topics, enabled, keepOffline: true };
  return {
    dashboard: useRead({
      ...shared,
      key: ["dashboard", filter],
      fetch: (api) => api<DashboardRoute>().dashboard.$get({ query: filter }),
    }),
    attention: useRead({
      ...shared,
      key: ["dashboard-attention", filter],
      fetch: (api) => api<DashboardRoute>().dashboard.attention.$get({ query: filter }),
    }),
    people: usePagedRead({
      ...shared,
      key: ["dashboard-people", filter, order],
      keepPrevious: true,
      fetch: (api, cursor) =>
        api<DashboardRoute>().dashboard.people.$get({ query: { ...filter, ...order, cursor } }),
    }),
  };
}
