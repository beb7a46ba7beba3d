import { findDirectReports } from "@quarterbeat/domain/feedback/directReports";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { and, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { isAnyOf } from "../infra/database/conditions";
import type { Database } from "../infra/database/database";
import { isOfMember } from "./isOfMember";

export function makeDirectReportQuery(db: Database) {
  const selectLeads = db
    .select({ teamId: teamMembers.teamId, userId: teamMembers.userId, homeTeamId: members.homeTeamId })
    .from(teamMembers)
    .innerJoin(members, isOfMember(teamMembers))
    .where(
      and(
        sql`${teamMembers.teamId} = any(${sql.placeholder("teamIds")}::uuid[]) and ${teamMembers.role} = 'manager'`,
        isNull(members.deactivatedAt),
      ),
    )
    .prepare("leads");

  return {
    /** A condition on `members`, which holds for the people whose weeks are the actor's to review. */
    async whereReportsTo({ companyId, userId, role, teams, tree }: Actor): Promise<SQL> {
      const isAdmin = role === "admin";
      const reach = isAdmin
        ? tree.all.map((team) => team.id)
        : teams.flatMap((seat) => (seat.role === "manager" ? tree.reach(seat.teamId) : []));
      if (reach.length === 0) return sql`false`;
      const leads = await selectLeads.execute({ teamIds: reach });
      const { teamIds, exceptIds, leadIds } = findDirectReports(tree, leads, { userId, isAdmin, reach });
      return sql`(${members.companyId} = ${companyId} and (${isAnyOf(members.userId, leadIds)}
        or ${isAnyOf(members.homeTeamId, teamIds)} and not ${isAnyOf(members.userId, exceptIds)}))`;
    },
  };
}
