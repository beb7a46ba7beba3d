import { teamPulseTopic } from "@quarterbeat/contract/pulse";
import type { Topic } from "@quarterbeat/contract/topic";
import type { TeamId } from "@quarterbeat/domain/ids";

import { useTeams } from "../team/useTeams";

// Over more teams than this, one answer hardly moves an average.
const MOST_TEAMS = 40;

/** The topics of the answers in a team and its sub-teams, or in the company. */
export function usePulseTopics(teamId: TeamId | undefined): Topic[] {
  const tree = useTeams().data;
  const teamIds = teamId ? tree?.subtree(teamId) : tree?.all.map(({ id }) => id);
  return (teamIds ?? []).slice(0, MOST_TEAMS).map(teamPulseTopic);
}
