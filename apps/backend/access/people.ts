import { teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

import { isAnyOf } from "../infra/database/conditions";
import type { Actor } from "./actor";
import { leadsTeam } from "./teams";

type Colleague = Pick<Actor, "userId" | "homeTeamId" | "teams">;

/** A person's managers lead their home team or a team above it, and are never their co-managers. */
export function manages(actor: Actor, person: Colleague): boolean {
  const chain = person.homeTeamId ? actor.tree.chainOfCommand(person.homeTeamId) : [];
  return chain.some((teamId) => leadsTeam(actor, teamId) && !leadsTeam(person, teamId));
}

/** A person's pulse answers and measures go to them, their managers and admins. */
export function canSeeMeasures(actor: Actor, person: Colleague): boolean {
  return actor.role === "admin" || actor.userId === person.userId || manages(actor, person);
}

/** `canSeeMeasures` as a condition, for a member of the actor's company. */
export function whereMeasuresVisible(actor: Actor, person: Record<"userId" | "homeTeamId", SQLWrapper>): SQL {
  if (actor.role === "admin") return sql`true`;
  const managed = actor.teams
    .filter((seat) => seat.role === "manager")
    .map(
      ({
        teamId,
      }) => sql`(${isAnyOf(person.homeTeamId, actor.tree.reach(teamId))} and ${person.userId} not in (
        select peer.user_id from ${teamMembers} peer where peer.team_id = ${teamId} and peer.role = 'manager'))`,
    );
  return sql`coalesce(${sql.join([sql`${person.userId} = ${actor.userId}`, ...managed], sql` or `)}, false)`;
}
