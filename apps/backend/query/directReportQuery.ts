import type { DirectReports } from "@quarterbeat/domain/feedback/directReports";
import { findDirectReports } from "@quarterbeat/domain/feedback/directReports";
import type { CompanyId, TeamId } from "@quarterbeat/domain/ids";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import type { SQLWrapper } from "drizzle-orm";
import { and, isNull, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Actor } from "../access/actor";
import { isAnyOf } from "../infra/database/conditions";
import type { Database } from "../infra/database/database";
import { makeOpaquePlaceholder } from "../infra/database/placeholders";
import { isOfMember } from "./isOfMember";

/** `isDirectReport` as a condition on `members`. */
export function whereDirectReport(
  companyId: CompanyId | SQLWrapper,
  { teamIds, exceptIds, leadIds }: Record<keyof DirectReports, string[] | SQLWrapper>,
): SQL {
  return sql`(${members.companyId} = ${companyId} and (${isAnyOf(members.userId, leadIds)}
    or ${isAnyOf(members.homeTeamId, teamIds)} and not ${isAnyOf(members.userId, exceptIds)}))`;
}

function listManagedTeamIds({ role, teams, tree }: Actor): TeamId[] {
  if (role === "admin") return tree.all.map((team) => team.id);
  return teams.flatMap((seat) => (seat.role === "manager" ? tree.reach(seat.teamId) : []));
}

export function makeDirectReportQuery(db: Database) {
  const selectLeads = db
    .select({ teamId: teamMembers.teamId, userId: teamMembers.userId, homeTeamId: members.homeTeamId })
    .from(teamMembers)
    .innerJoin(members, isOfMember(teamMembers))
    .where(
      and(
        sql`${isAnyOf(teamMembers.teamId, makeOpaquePlaceholder("teamIds", "uuid[]"))} and ${teamMembers.role} = 'manager'`,
        isNull(members.deactivatedAt),
      ),
    )
    .prepare("leads");

  /** The people whose weeks are the actor's to review. With `homeTeamIds`, valid only for those teams' people. */
  async function loadDirectReports(actor: Actor, homeTeamIds?: TeamId[]): Promise<DirectReports> {
    const { userId, role, tree } = actor;
    const reach = homeTeamIds ? uniq(homeTeamIds.flatMap(tree.chainOfCommand)) : listManagedTeamIds(actor);
    const leads = reach.length > 0 ? await selectLeads.execute({ teamIds: reach }) : [];
    return findDirectReports(tree, leads, { userId, isAdmin: role === "admin", reach });
  }

  return {
    loadDirectReports,

    /** A condition on `members`, which holds for the people whose weeks are the actor's to review. */
    async whereReportsTo(actor: Actor): Promise<SQL> {
      return whereDirectReport(actor.companyId, await loadDirectReports(actor));
    },
  };
}
