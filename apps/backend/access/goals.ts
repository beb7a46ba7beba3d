import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import type { TeamId, UserId } from "@quarterbeat/domain/ids";
import { roleOf, type TeamSeat } from "@quarterbeat/domain/organisation/standing";

import { abilitiesOf } from "./abilities";
import type { Actor } from "./actor";
import { canSee, type Placement } from "./audience";
import { canSeeMeasures } from "./people";
import { canManageTeam } from "./teams";

/** Whose an objective, KPI or project is. For a person's, `teamId` is their home team and `teams` their seats. */
export type GoalOwner = Placement & { level: GoalLevel; teams: TeamSeat[] };

/** Admins and managers edit the company's goals, managers their teams' and their people's, members their own. */
export function canEditGoal(actor: Actor, { teamId, userId, teams }: GoalOwner): boolean {
  if (!abilitiesOf(actor).write) return false;
  if (userId) return canSeeMeasures(actor, { userId, homeTeamId: teamId, teams });
  return teamId ? canManageTeam(actor, teamId) : roleOf(actor, actor.tree) !== "member";
}

/** The person named on a key result, KPI or project keeps it up to date, as can whoever may edit it. */
export function goalAbilities(
  actor: Actor,
  owner: GoalOwner,
  leadId: UserId,
): { edit: boolean; update: boolean } {
  const edit = canEditGoal(actor, owner);
  return { edit, update: edit || (abilitiesOf(actor).write && leadId === actor.userId) };
}

/** For a check-in that `actor` can see: a note written in a private team stays in that team. */
export function canReadCheckInNote(actor: Actor, authorId: UserId, privateTeamId: TeamId | null): boolean {
  return !privateTeamId || canSee(actor, { teamId: privateTeamId, writtenInPrivate: true, userId: authorId });
}
