import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../infra/database/conditions";
import type { Database } from "../infra/database/database";
import type { Actor } from "./actor";
import type { ActorRepository } from "./actorRepository";
import { canSeeMeasures, manages } from "./people";

export function makeManagerLookup(db: Database, actors: ActorRepository) {
  /** A person's managers and the admins: everyone else who sees their measures. */
  async function listOverseers(person: Actor): Promise<Actor[]> {
    const chain = person.homeTeamId ? person.tree.chainOfCommand(person.homeTeamId) : [];
    const leads = db
      .select({ id: teamMembers.userId })
      .from(teamMembers)
      .where(and(isAnyOf(teamMembers.teamId, chain), eq(teamMembers.role, "manager")));
    const candidates = await db
      .select({ id: members.userId })
      .from(members)
      .where(and(eq(members.companyId, person.companyId), sql`${members.role} = 'admin'`))
      .union(leads);
    const found = await actors.list(
      person.companyId,
      candidates.map(({ id }) => id),
    );
    return found.filter((other) => other.userId !== person.userId && canSeeMeasures(other, person));
  }

  return {
    listOverseers,

    /** Admins stand in for someone who has no manager. */
    async listManagers(person: Actor): Promise<Actor[]> {
      const overseers = await listOverseers(person);
      const managers = overseers.filter((other) => manages(other, person));
      return managers.length > 0 ? managers : overseers;
    },
  };
}
