import type { TeamRoute } from "@quarterbeat/backend/feature/team/teamRoute";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { buildTeamTree, type TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { useMemo } from "react";

import { type Read, useRead } from "../../api/useRead";

/** The teams that the person can see. */
export function useTeams(): Read<TeamTree> {
  const read = useRead({
    key: ["teams"],
    topics: [ORGANISATION_TOPIC],
    keepOffline: true,
    fetch: (api) => api<TeamRoute>().teams.$get(),
  });
  const teams = read.data?.data;
  return { ...read, data: useMemo(() => teams && buildTeamTree(teams), [teams]) };
}
