import type { TeamId, UserId } from "@quarterbeat/domain/ids";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { partition } from "es-toolkit";

import { isAnyOf } from "../infra/database/conditions";
import type { Actor } from "./actor";
import { canSeeTeam, isInTeam } from "./teams";

/** Where a record was written, which decides who reads it. */
export type Placement = {
  /** Null for the whole company. */
  teamId: TeamId | null;
  /** Written while the team was private, so it stays among the team if that opens up. */
  writtenInPrivate: boolean;
  /** Its author or owner, who always sees it. */
  userId: UserId | null;
};

export type Audience = Placement | { only: UserId[] };

export const WHOLE_COMPANY: Audience = { teamId: null, writtenInPrivate: false, userId: null };

export function adminsAnd(userId: UserId): Audience {
  return { teamId: null, writtenInPrivate: false, userId };
}

/** The placement of something written in a team now. */
export function placeIn(actor: Actor, teamId: TeamId): { teamId: TeamId; writtenInPrivate: boolean } {
  return { teamId, writtenInPrivate: actor.tree.get(teamId)?.visibility === "private" };
}

/** The `writtenInPrivate` that a record gets when text is added to it or changed now. */
export function isPrivateEdit(actor: Actor, { teamId, writtenInPrivate }: Placement): boolean {
  return writtenInPrivate || (teamId !== null && placeIn(actor, teamId).writtenInPrivate);
}

/** A record's audience without the rest of the record. */
export function bareAudience(audience: Audience): Audience {
  if ("only" in audience) return { only: audience.only };
  return { teamId: audience.teamId, writtenInPrivate: audience.writtenInPrivate, userId: audience.userId };
}

/** For a record of the actor's own company. */
export function canSee(actor: Actor, audience: Audience): boolean {
  if ("only" in audience) return audience.only.includes(actor.userId);
  const { teamId, writtenInPrivate, userId } = audience;
  if (actor.role === "admin" || userId === actor.userId) return true;
  if (teamId === null) return userId === null;
  return writtenInPrivate ? isInTeam(actor, teamId) : canSeeTeam(actor, teamId);
}

export type PlacementColumns = Record<keyof Placement | "companyId", SQLWrapper>;

/** `canSee` as a condition. It also keeps to the actor's company. */
export function whereVisible(
  actor: Actor,
  { companyId, teamId, writtenInPrivate, userId }: PlacementColumns,
): SQL {
  const inCompany = sql`${companyId} = ${actor.companyId}`;
  if (actor.role === "admin") return inCompany;
  const ownTeamIds = actor.teams.map((seat) => seat.teamId);
  return sql`(${inCompany} and case
    when ${userId} = ${actor.userId} then true
    when ${teamId} is null then ${userId} is null
    when ${writtenInPrivate} then ${isAnyOf(teamId, ownTeamIds)}
    else ${whereTeamVisible(actor, teamId)} end)`;
}

type TeamIdsByVisibility = [visibleIds: TeamId[], hiddenIds: TeamId[]];

const teamIdsByActor = new WeakMap<Actor, TeamIdsByVisibility>();

/** Memoized, because one request can build a dozen conditions over a thousand teams. */
export function partitionTeamIds(actor: Actor): TeamIdsByVisibility {
  const teamIds =
    teamIdsByActor.get(actor) ??
    partition(
      actor.tree.all.map((team) => team.id),
      (id) => canSeeTeam(actor, id),
    );
  teamIdsByActor.set(actor, teamIds);
  return teamIds;
}

/** `canSeeTeam` as a condition, for a team of the actor's company. It sends the shorter list. */
export function whereTeamVisible(actor: Actor, teamId: SQLWrapper): SQL {
  const [visibleIds, hiddenIds] = partitionTeamIds(actor);
  return hiddenIds.length < visibleIds.length
    ? sql`not (${isAnyOf(teamId, hiddenIds)})`
    : isAnyOf(teamId, visibleIds);
}

/** The placement of an objective, KPI or project: a personal one follows its owner's home team. */
export function goalPlacement(goal: PlacementColumns) {
  return {
    companyId: sql`${goal.companyId}`,
    userId: sql<UserId | null>`${goal.userId}`,
    writtenInPrivate: sql<boolean>`${goal.writtenInPrivate}`,
    teamId: sql<TeamId | null>`coalesce(${goal.teamId}, (${sql`
      select owner.home_team_id from ${members} owner
      where owner.company_id = ${goal.companyId} and owner.user_id = ${goal.userId}`}))`,
  };
}
