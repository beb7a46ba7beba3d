import type { Person } from "@quarterbeat/contract/fields";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { ReportFacts } from "@quarterbeat/domain/report/report";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { byName, whereAfterName } from "../../query/byName";
import { isSameWeek, reportFactColumns, whereSpanCovers } from "../../query/reportFacts";

type Reporter = Omit<ReportFacts, "weekStart"> & { person: Person; timezone: string };

export function makeTeamReportRepository(db: Database) {
  return {
    /** Those whose home team it was in that week, by name. */
    listReporters(teamId: TeamId, weekStart: WeekStart, cursor: string | undefined): Promise<Reporter[]> {
      const theirWeek = { companyId: reportingSpans.companyId, userId: reportingSpans.userId, weekStart };
      return db
        .select({
          person: { id: users.id, name: users.name },
          timezone: users.timezone,
          ...reportFactColumns,
        })
        .from(reportingSpans)
        .innerJoin(users, eq(users.id, reportingSpans.userId))
        .leftJoin(submissions, isSameWeek(submissions, theirWeek))
        .leftJoin(awayWeeks, isSameWeek(awayWeeks, theirWeek))
        .where(and(eq(reportingSpans.teamId, teamId), whereSpanCovers(weekStart), whereAfterName(cursor)))
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
    },
  };
}
