import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import { type CompanyId, teamIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { canSee, placeIn } from "../../access/audience";
import { orHiddenPerson, takesPart } from "../../access/colleagues";
import type { GoalOwner } from "../../access/goals";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound } from "../../error";
import { assertCanEdit } from "./goalGuards";

const COMPANY: GoalOwner = {
  level: "company",
  teamId: null,
  userId: null,
  writtenInPrivate: false,
  teams: [],
};

/** The columns that say whose a goal is. A personal one stores no team, as it follows its owner's. */
export function toScope(
  { companyId }: Actor,
  { level, teamId, userId, writtenInPrivate }: GoalOwner,
): Omit<GoalOwner, "teams"> & { companyId: CompanyId } {
  return { companyId, level, teamId: userId ? null : teamId, userId, writtenInPrivate };
}

export function canBeLead(person: Actor, goal: GoalOwner): boolean {
  return takesPart(person) && canSee(person, goal);
}

/** Checks the teams and people that a goal names, as strictly as ids in a path. */
export function makeGoalChoices({ actors }: Dependencies) {
  async function getColleague(actor: Actor, userId: UserId): Promise<Actor> {
    return orHiddenPerson(actor, await actors.find(actor.companyId, userId));
  }

  async function find(actor: Actor, level: GoalLevel, ownerId: string): Promise<GoalOwner> {
    if (level === "company") return orNotFound(ownerId === actor.companyId && COMPANY);
    if (level === "team") {
      const team = getVisibleTeam(actor, teamIdSchema.parse(ownerId));
      if (team.archivedAt) throw invalidField("ownerId", t("goal.errors.archived", { name: team.name }));
      return { ...COMPANY, level, ...placeIn(actor, team.id) };
    }
    const { userId, name, homeTeamId, teams, active } = await getColleague(
      actor,
      userIdSchema.parse(ownerId),
    );
    if (!active || !homeTeamId) throw invalidField("ownerId", t("goal.errors.cannotOwn", { name }));
    return { level, userId, teams, ...placeIn(actor, homeTeamId) };
  }

  return {
    /** An owner for whom the actor may set goals. */
    async owner(actor: Actor, level: GoalLevel, ownerId: string): Promise<GoalOwner> {
      const owner = await find(actor, level, ownerId);
      assertCanEdit(actor, owner);
      return owner;
    },

    /** Who keeps it up to date: the person named, or else the one whose goal it is, or else the actor. */
    async lead(
      actor: Actor,
      goal: GoalOwner,
      field: string,
      named: UserId | null | undefined,
    ): Promise<UserId> {
      if (!named) return goal.userId ?? actor.userId;
      const person = await getColleague(actor, named);
      if (!canBeLead(person, goal))
        throw invalidField(field, t("goal.errors.cannotOwn", { name: person.name }));
      return named;
    },

    /** Returns `leadId` if that person can still update `goal`, and otherwise the default lead. */
    async retainLead(actor: Actor, goal: GoalOwner, leadId: UserId): Promise<UserId> {
      const person = await actors.find(actor.companyId, leadId);
      return person && canBeLead(person, goal) ? leadId : (goal.userId ?? actor.userId);
    },
  };
}
