import type { TeamId } from "@quarterbeat/domain/ids";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { groupBy, sortBy } from "es-toolkit";

import type { Actor } from "../access/actor";
import { canSeeTeam } from "../access/teams";
import { PAGE_SIZE } from "../lib/paging";

type Compared<Figures> = { teams: (Pick<Team, "id" | "name"> & Figures)[]; teamCount: number };

/** The nearest teams that the actor can see below a team or the company. A lone one gives way to its sub-teams. */
function teamsBelow(actor: Actor, teamId: TeamId | undefined, week: WeekStart): Team[] {
  const children = groupBy(actor.tree.all, (team): string => team.parentTeamId ?? "");
  const isShown = (team: Team): boolean => canSeeTeam(actor, team.id) && (team.archivedAt ?? week) >= week;
  const nearest = (id = ""): Team[] =>
    (children[id] ?? []).flatMap((team) => (isShown(team) ? [team] : nearest(team.id)));

  function spread(teams: Team[]): Team[] {
    const below = teams.length === 1 ? nearest(teams[0]?.id) : [];
    return below.length > 0 ? spread(below) : teams;
  }
  return teamId ? nearest(teamId) : spread(nearest());
}

/** Teams side by side, each with its sub-teams: the lowest `rank` first, and those without one last. */
export function compareTeams<Figures>(
  actor: Actor,
  { teamId, week }: { teamId: TeamId | undefined; week: WeekStart },
  figuresOf: (teamId: TeamId) => Figures,
  rank: (figures: Figures) => number | null,
): Compared<Figures> {
  const teams = teamsBelow(actor, teamId, week).map(({ id, name }) => ({ id, name, ...figuresOf(id) }));
  return {
    teams: sortBy(teams, [(team) => rank(team) ?? Number.POSITIVE_INFINITY]).slice(0, PAGE_SIZE),
    teamCount: teams.length,
  };
}
