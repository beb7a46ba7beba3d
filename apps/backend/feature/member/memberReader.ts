import type { Member, MemberFilter } from "@quarterbeat/contract/member";
import type { Page } from "@quarterbeat/contract/page";
import type { TeamId, UserId } from "@quarterbeat/domain/ids";
import { roleOf } from "@quarterbeat/domain/organisation/standing";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, teamMembers, teams } from "@quarterbeat/drizzle/organisationSchema";
import { and, arrayContains, eq, inArray, isNotNull, isNull, not, or, type SQL, sql } from "drizzle-orm";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { seatsOfMember } from "../../access/actorRepository";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { PAGE_SIZE, toPage } from "../../lib/paging";
import { byName, whereAfterName } from "../../query/byName";
import { whereContains } from "../../query/whereContains";

/** The company's people as an admin sees them. Deleted accounts are not among them. */
export function makeMemberReader({ db }: Dependencies) {
  async function selectMembers({ companyId, tree }: Actor, where: SQL | undefined): Promise<Member[]> {
    const { role, homeTeamId, observerTeamIds, joinedAt, deactivatedAt } = members;
    const rows = await db
      .select({
        id: users.id,
        name: users.name,
        email: sql<string>`${users.email}`,
        teams: seatsOfMember,
        role,
        homeTeamId,
        observerTeamIds,
        joinedAt,
        deactivatedAt,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(and(eq(members.companyId, companyId), isNotNull(users.email), where))
      .orderBy(byName)
      .limit(PAGE_SIZE + 1);
    return rows.map((row) => ({ ...row, overallRole: roleOf(row, tree) }));
  }

  function whereSeated(...conditions: SQL[]): SQL {
    const seated = db
      .select({ id: teamMembers.userId })
      .from(teamMembers)
      .innerJoin(teams, eq(teams.id, teamMembers.teamId))
      .where(and(...conditions));
    return inArray(members.userId, seated);
  }

  function whereInTeam(teamId: TeamId): SQL | undefined {
    return or(whereSeated(eq(teams.id, teamId)), arrayContains(members.observerTeamIds, [teamId]));
  }

  function whereInGroup({ companyId }: Actor, group: MemberFilter["group"]): SQL | undefined {
    if (group === "deactivated") return isNotNull(members.deactivatedAt);
    const isActive = isNull(members.deactivatedAt);
    if (group !== "manager" && group !== "member") return and(isActive, group && eq(members.role, group));
    const manages = whereSeated(
      eq(teams.companyId, companyId),
      eq(teamMembers.role, "manager"),
      isNull(teams.archivedAt),
    );
    return and(isActive, group === "manager" ? manages : and(eq(members.role, "member"), not(manages)));
  }

  return {
    async get(actor: Actor, userId: UserId): Promise<Member> {
      assertCan(actor, "administer");
      const [member] = await selectMembers(actor, eq(members.userId, userId));
      return orNotFound(member);
    },

    async list(actor: Actor, { q, teamId, group, cursor }: MemberFilter): Promise<Page<Member>> {
      assertCan(actor, "administer");
      if (teamId) getVisibleTeam(actor, teamId);
      const people = await selectMembers(
        actor,
        and(
          whereInGroup(actor, group),
          teamId && whereInTeam(teamId),
          whereContains(q, users.name, users.email),
          whereAfterName(cursor),
        ),
      );
      return toPage(people, ({ id, name }) => ({ id, name }));
    },
  };
}

export type MemberReader = ReturnType<typeof makeMemberReader>;
