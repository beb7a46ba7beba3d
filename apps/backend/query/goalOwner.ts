import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { TeamSeat } from "@quarterbeat/domain/organisation/standing";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { seatsOfMember } from "../access/actorRepository";
import { goalPlacement, type PlacementColumns, whereVisible } from "../access/audience";
import type { GoalOwner } from "../access/goals";
import { getVisibleTeam } from "../access/teams";
import { isAnyOf } from "../infra/database/conditions";

/** The table of objectives, KPIs or projects. */
export type GoalColumns = PlacementColumns & { level: SQLWrapper };

/** Selects a `GoalOwner`, with the name that goes with a personal goal. */
export function selectOwner(goal: GoalColumns) {
  const placement = goalPlacement(goal);
  return {
    ...placement,
    level: sql<GoalLevel>`${goal.level}`,
    personName: sql<
      string | null
    >`(select person.name from ${users} person where person.id = ${placement.userId})`,
    teams: sql<TeamSeat[]>`coalesce((
      select ${seatsOfMember} from ${members}
      where members.company_id = ${placement.companyId} and members.user_id = ${placement.userId}), '[]')`,
  };
}

export function ownerIdOf(actor: Actor, { teamId, userId }: GoalOwner): string {
  return userId ?? teamId ?? actor.companyId;
}

export function describeOwner(
  actor: Actor,
  owner: GoalOwner & { personName: string | null },
): { ownerId: string; ownerName: string } {
  const { personName, teamId } = owner;
  return {
    ownerId: ownerIdOf(actor, owner),
    ownerName: personName ?? (teamId && actor.tree.get(teamId)?.name) ?? actor.companyName,
  };
}

export function whereGoalVisible(actor: Actor, goal: GoalColumns): SQL {
  return whereVisible(actor, goalPlacement(goal));
}

const MAX_TEAMS_BY_INDEX = 20;

/** The goals of these teams, and of the people who reported in them in `week`. Null is the whole company. */
export function whereGoalOfTeams(
  goal: GoalColumns,
  teamIds: readonly TeamId[] | null,
  week: WeekStart,
): SQL | undefined {
  if (!teamIds) return undefined;
  const userIds = sql`
    select span.user_id from ${reportingSpans} span
    where ${isAnyOf(sql`span.team_id`, teamIds)}
      and ${week} between span.first_week and coalesce(span.last_week, 'infinity')`;
  // An array can drive an index scan, but is searched linearly. A subquery is hashed, but drives no index.
  const isAmongUserIds =
    teamIds.length <= MAX_TEAMS_BY_INDEX ? sql`= any(array(${userIds}))` : sql`in (${userIds})`;
  return sql`(${isAnyOf(goal.teamId, teamIds)} or ${goal.userId} ${isAmongUserIds})`;
}

/** The goals of a team that the actor asks for, with those of its sub-teams and their people. */
export function whereGoalWithin(
  actor: Actor,
  goal: GoalColumns,
  teamId: TeamId,
  week: WeekStart,
): SQL | undefined {
  return whereGoalOfTeams(goal, actor.tree.subtree(getVisibleTeam(actor, teamId).id), week);
}
