import type { PulseResultsRoute } from "@quarterbeat/backend/feature/pulseResults/pulseResultsRoute";
import type { PersonAnswers, PulseFilter, PulseResults } from "@quarterbeat/contract/pulseResults";
import { weekTopic } from "@quarterbeat/contract/week";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { usePulseTopics } from "./usePulseTopics";

export function usePulseResults(filter: PulseFilter): {
  results: Read<PulseResults>;
  people: PagedRead<PersonAnswers>;
} {
  const { user } = useMember();
  const topics = [weekTopic(filter.userId ?? user.id), ...usePulseTopics(filter.teamId)];
  return {
    results: useRead({
      key: ["pulse-results", filter],
      topics,
      keepOffline: true,
      fetch: (api) => api<PulseResultsRoute>().pulse.results.$get({ query: filter }),
    }),
    people: usePagedRead({
      key: ["pulse-people", filter],
      topics,
      keepOffline: true,
      fetch: (api, cursor) =>
        api<PulseResultsRoute>().pulse.results.people.$get({ query: { ...filter, cursor } }),
    }),
  };
}
