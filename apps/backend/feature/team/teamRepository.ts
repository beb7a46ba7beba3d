import type { Headcount } from "@quarterbeat/contract/team";
import type { CompanyId, TeamId } from "@quarterbeat/domain/ids";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, teamMembers, teams } from "@quarterbeat/drizzle/organisationSchema";
import { and, count, eq, isNull, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type StoredTeam = typeof teams.$inferSelect;

export function makeTeamRepository(db: Database) {
  return {
    async find(id: TeamId): Promise<StoredTeam | undefined> {
      const [team] = await db.select().from(teams).where(eq(teams.id, id));
      return team;
    },

    async add(team: typeof teams.$inferInsert): Promise<StoredTeam | undefined> {
      const [added] = await db.insert(teams).values(team).onConflictDoNothing().returning();
      return added;
    },

    async save({ id, ...team }: Team): Promise<void> {
      await db.update(teams).set(team).where(eq(teams.id, id));
    },

    /** For the teams that have people. */
    listHeadcounts(companyId: CompanyId): Promise<Headcount[]> {
      return db
        .select({
          teamId: teamMembers.teamId,
          people: count(),
          reporting: sql<number>`count(*) filter (where ${members.homeTeamId} = ${teamMembers.teamId})::int`,
          managers: sql<string[]>`array_remove(array_agg(${users.name} order by ${users.name}), null)`,
        })
        .from(teamMembers)
        .innerJoin(members, and(eq(members.companyId, companyId), eq(members.userId, teamMembers.userId)))
        .leftJoin(users, and(eq(users.id, teamMembers.userId), eq(teamMembers.role, "manager")))
        .where(and(eq(teamMembers.companyId, companyId), isNull(members.deactivatedAt)))
        .groupBy(teamMembers.teamId);
    },
  };
}
