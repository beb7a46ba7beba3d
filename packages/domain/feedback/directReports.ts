import type { TeamId, UserId } from "../ids";
import type { TeamTree } from "../organisation/teamTree";

/** A manager's seat in a team. */
export type Lead = { teamId: TeamId; userId: UserId; homeTeamId: TeamId | null };

/** Everyone whose home team is among `teamIds`, less `exceptIds`, and also `leadIds`. */
export type DirectReports = { teamIds: TeamId[]; exceptIds: UserId[]; leadIds: UserId[] };

/**
 * The people to whom `manager` is nearest in the chain of command: their team, the leads of its
 * sub-teams, and sub-teams without a lead. An admin also stands in for all who have no manager.
 */
export function findDirectReports(
  tree: TeamTree,
  leads: readonly Lead[],
  manager: { userId: UserId; isAdmin: boolean; reach: TeamId[] },
): DirectReports {
  const leadsOf = new Map<TeamId, Set<UserId>>();
  for (const { teamId, userId } of leads)
    leadsOf.set(teamId, (leadsOf.get(teamId) ?? new Set<UserId>()).add(userId));

  function isNearest(homeTeamId: TeamId, personId?: UserId): boolean {
    const nearest = tree
      .chainOfCommand(homeTeamId)
      .map((id) => leadsOf.get(id))
      .find((managers) => managers && !(personId && managers.has(personId)));
    return nearest ? nearest.has(manager.userId) : manager.isAdmin;
  }

  const teamIds = new Set(manager.reach.filter((id) => isNearest(id)));
  const exceptIds = [manager.userId];
  const leadIds: UserId[] = [];
  for (const { userId, homeTeamId } of leads) {
    if (!homeTeamId || userId === manager.userId) continue;
    if (isNearest(homeTeamId, userId)) leadIds.push(userId);
    else if (teamIds.has(homeTeamId)) exceptIds.push(userId);
  }
  return { teamIds: [...teamIds], exceptIds, leadIds };
}

export function isDirectReport(
  { teamIds, exceptIds, leadIds }: DirectReports,
  { userId, homeTeamId }: Omit<Lead, "teamId">,
): boolean {
  const isInTeams = homeTeamId !== null && teamIds.includes(homeTeamId);
  return leadIds.includes(userId) || (isInTeams && !exceptIds.includes(userId));
}
