import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { Standing } from "@quarterbeat/domain/organisation/standing";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { and, arrayContains, eq, isNull, type SQL, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { randomToken } from "../../infra/secrets";

/** A person as they are to stand from now on. An `Actor` is one. */
export type Posting = Standing & { userId: UserId; timezone: string; active: boolean };

const SEATS_A_STATEMENT = 5000;

function whereActive(companyId: CompanyId, condition?: SQL): SQL | undefined {
  return and(eq(members.companyId, companyId), isNull(members.deactivatedAt), condition);
}

export function makeMemberRepository(db: Database) {
  return {
    /** Adds those who are new, and replaces the standing of the rest. */
    async save(companyId: CompanyId, postings: Posting[], now: Instant): Promise<void> {
      await db
        .insert(members)
        .values(
          postings.map(({ userId, role, homeTeamId, observerTeamIds, active }) => ({
            companyId,
            userId,
            role,
            homeTeamId,
            observerTeamIds,
            inboundAlias: randomToken(16),
            joinedAt: now,
            deactivatedAt: active ? null : now,
          })),
        )
        .onConflictDoUpdate({
          target: [members.companyId, members.userId],
          set: {
            role: sql`excluded.role`,
            homeTeamId: sql`excluded.home_team_id`,
            observerTeamIds: sql`excluded.observer_team_ids`,
            deactivatedAt: sql`excluded.deactivated_at`,
          },
        });
      const userIds = postings.map((posting) => posting.userId);
      await db
        .delete(teamMembers)
        .where(and(eq(teamMembers.companyId, companyId), isAnyOf(teamMembers.userId, userIds)));
      const seats = postings.flatMap(({ userId, teams }) =>
        teams.map((seat) => ({ ...seat, companyId, userId })),
      );
      for (const some of chunk(seats, SEATS_A_STATEMENT)) await db.insert(teamMembers).values(some);
    },

    async countActive(companyId: CompanyId): Promise<number> {
      return db.$count(members, whereActive(companyId));
    },

    async countAdmins(companyId: CompanyId): Promise<number> {
      return db.$count(members, whereActive(companyId, sql`${members.role} = 'admin'`));
    },

    /** The active people whose home team it is. */
    async listReporting(companyId: CompanyId, teamId: TeamId): Promise<UserId[]> {
      const rows = await db
        .select({ userId: members.userId })
        .from(members)
        .where(whereActive(companyId, eq(members.homeTeamId, teamId)));
      return rows.map((row) => row.userId);
    },

    /** Takes the team off every observer's list, and gives how many lists had it. */
    async removeObservers(companyId: CompanyId, teamId: TeamId): Promise<number> {
      const { rowCount } = await db
        .update(members)
        .set({ observerTeamIds: sql`array_remove(${members.observerTeamIds}, ${teamId}::uuid)` })
        .where(and(eq(members.companyId, companyId), arrayContains(members.observerTeamIds, [teamId])));
      return rowCount ?? 0;
    },
  };
}
