import type { TeamReportRoute } from "@quarterbeat/backend/feature/teamReport/teamReportRoute";
import { owedTopic } from "@quarterbeat/contract/comment";
import { teamPulseTopic } from "@quarterbeat/contract/pulse";
import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import type { Topic } from "@quarterbeat/contract/topic";
import { teamWeekTopic } from "@quarterbeat/contract/week";
import {
  PASSES_FILTER,
  type TeamReportFilter,
  type TeamSummary,
} from "@quarterbeat/domain/feedback/teamReport";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { usePendingReview } from "../feedback/useWeekReview";
import { useTeams } from "../team/useTeams";

const MOST_TEAMS_FOLLOWED = 20;

/** Without a team it is the viewer's own people, or all of an observer's teams. */
export type TeamScope = { week: WeekStart; teamId: TeamId | undefined };

/** The teams that the viewer leads or observes. */
export function useOwnTeamIds(): TeamId[] {
  const { teams, observerTeamIds } = useMember();
  return [...teams.flatMap(({ id, role }) => (role === "manager" ? id : [])), ...observerTeamIds];
}

function useTopics(teamId: TeamId | undefined): Topic[] {
  const { user, can } = useMember();
  const own = useOwnTeamIds();
  const below = (useTeams().data?.all ?? []).filter(({ parentTeamId }) =>
    parentTeamId ? own.includes(parentTeamId) : can.administer,
  );
  const followed = teamId
    ? [teamId]
    : [...new Set([...own, ...below.map(({ id }) => id)])].slice(0, MOST_TEAMS_FOLLOWED);
  return [owedTopic(user.id), ...followed.map(teamWeekTopic), ...followed.map(teamPulseTopic)];
}

export function useTeamSummary({ week, teamId }: TeamScope): Read<TeamSummary> {
  return useRead({
    key: ["team-summary", teamId, week],
    topics: useTopics(teamId),
    keepOffline: true,
    fetch: (api) =>
      api<TeamReportRoute>().weeks[":weekStart"]["team-report"].summary.$get({
        param: { weekStart: week },
        query: { teamId },
      }),
  });
}

export function useReporters(
  { week, teamId }: TeamScope,
  filter: TeamReportFilter,
  q = "",
): PagedRead<TeamReportRow> {
  const read = usePagedRead({
    key: ["team-report", teamId, week, filter, q],
    topics: useTopics(teamId),
    keepOffline: q === "",
    keepPrevious: q !== "",
    fetch: (api, cursor) =>
      api<TeamReportRoute>().weeks[":weekStart"]["team-report"].$get({
        param: { weekStart: week },
        query: { teamId, filter, q, cursor },
      }),
  });
  const findPending = usePendingReview(read.readAt);
  const data = read.data
    ?.map((row) => (findPending(row.person.id, week) ? { ...row, reviewed: true, awaitsReview: false } : row))
    .filter(PASSES_FILTER[filter]);
  return { ...read, data };
}
