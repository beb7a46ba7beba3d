import type { ImportPreview } from "@quarterbeat/contract/integration";
import type { TeamId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { trackerIssues as issues, trackerProjects } from "@quarterbeat/drizzle/integrationSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, count, desc, eq, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { Database } from "../../infra/database/database";
import { countOf } from "../../query/itemCounts";
import { firstWeekOf, type StoredIntegration } from "./integrationRepository";
import { isIssuesProject, matchedAssignee } from "./issueRepository";

/** What the issues read so far come to, with the present matches and options. */
export async function previewImport(db: Database, integration: StoredIntegration): Promise<ImportPreview> {
  const isOpen = sql`${issues.state} = 'open'`;
  const isMatched = sql`assignee.user_id is not null`;
  const closedOn = sql`${issues.closedAt} at time zone coalesce(${users.timezone}, 'UTC')`;
  const byTeam = await db
    .select({
      teamId: sql<TeamId | null>`case when ${members.userId} is not null
        then coalesce(${trackerProjects.teamId}, ${members.homeTeamId}) end`,
      count: count(),
      plans: countOf(sql`${isMatched} and ${isOpen}`),
      progress: countOf(sql`${isMatched} and not ${isOpen}`),
    })
    .from(issues)
    .innerJoin(trackerProjects, isIssuesProject)
    // Without the offset, PostgreSQL would look the assignee up again for each use.
    .crossJoinLateral(sql`(select ${matchedAssignee} as user_id offset 0) assignee`)
    .leftJoin(
      members,
      and(
        eq(members.companyId, integration.companyId),
        eq(members.userId, sql`coalesce(assignee.user_id, ${integration.fallbackUserId})`),
      ),
    )
    .leftJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(issues.integrationId, integration.id),
        sql`(${isOpen} or ${issues.state} = 'resolved' and ${closedOn} >= ${firstWeekOf(integration)})`,
      ),
    )
    .groupBy(sql`1`)
    .orderBy(desc(count()));

  return {
    plans: sumBy(byTeam, (team) => team.plans),
    progress: sumBy(byTeam, (team) => team.progress),
    unmatched: sumBy(byTeam, (team) => team.count - team.plans - team.progress),
    teams: byTeam.flatMap(({ teamId, count }) => (teamId ? { teamId, count } : [])),
  };
}
