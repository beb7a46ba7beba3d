import type { TeamId } from "@quarterbeat/domain/ids";
import { liveSeats } from "@quarterbeat/domain/organisation/standing";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import { invalidField, orNotFound } from "../error";
import type { Actor } from "./actor";

export function isInTeam(actor: Actor, teamId: TeamId): boolean {
  return actor.teams.some((seat) => seat.teamId === teamId);
}

/** Has the manager's role in this very team. */
export function leadsTeam(person: Pick<Actor, "teams">, teamId: TeamId): boolean {
  return person.teams.some((seat) => seat.teamId === teamId && seat.role === "manager");
}

/** True for an admin, and for the manager of an unarchived team in `teamId`'s chain of command. */
export function canManageTeam(actor: Actor, teamId: TeamId): boolean {
  const leadsUnarchivedTeam = (id: TeamId): boolean =>
    leadsTeam(actor, id) && !actor.tree.get(id)?.archivedAt;
  return actor.tree.chainOfCommand(teamId).some((id) => actor.role === "admin" || leadsUnarchivedTeam(id));
}

export function canSeeTeam(actor: Actor, teamId: TeamId): boolean {
  const { tree } = actor;
  const visibility = tree.get(teamId)?.visibility;
  if (!visibility) return false;
  if (actor.role === "observer") return visibility !== "private" && actor.observerTeamIds.includes(teamId);
  if (actor.role === "admin" || visibility === "company" || isInTeam(actor, teamId)) return true;
  if (visibility === "private") return false;
  const isInSubTeam = liveSeats(actor, tree).some((seat) => tree.lineage(seat.teamId).includes(teamId));
  return isInSubTeam || tree.lineage(teamId).some((id) => leadsTeam(actor, id));
}

/** Archived teams included: their history stays readable. */
export function visibleTeams(actor: Actor): Team[] {
  return actor.tree.all.filter((team) => canSeeTeam(actor, team.id));
}

export function getVisibleTeam(actor: Actor, teamId: TeamId): Team {
  return orNotFound(canSeeTeam(actor, teamId) && actor.tree.get(teamId));
}

/** A team that can take people, sub-teams and questions. `field` is where the request named it. */
export function getLiveTeam(actor: Actor, teamId: TeamId, field: string): Team {
  const team = getVisibleTeam(actor, teamId);
  if (team.archivedAt) throw invalidField(field, t("team.errors.archived"));
  return team;
}

export function assertObservable(actor: Actor, teamIds: TeamId[]): void {
  if (teamIds.some((id) => getVisibleTeam(actor, id).visibility === "private"))
    throw invalidField("observerTeamIds", t("team.errors.observePrivate"));
}
