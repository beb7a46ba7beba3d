import type { TeamReportQuery, TeamReportRow } from "@quarterbeat/contract/teamReport";
import type { UserId } from "@quarterbeat/domain/ids";
import type { ReportFacts } from "@quarterbeat/domain/report/report";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { reviews } from "@quarterbeat/drizzle/feedbackSchema";
import { awayWeeks, members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { answers, submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereTeamVisible } from "../../access/audience";
import { whereMeasuresVisible } from "../../access/people";
import type { Database } from "../../infra/database/database";
import { byName, whereAfterName } from "../../query/byName";
import { makeDirectReportQuery } from "../../query/directReportQuery";
import { happinessQuestion } from "../../query/happinessQuestion";
import { isOfMember } from "../../query/isOfMember";
import { type CountedItems, selectCountedItems } from "../../query/itemCounts";
import { isSameWeek, reportFactColumns, whereSpanCovers } from "../../query/reportFacts";
import { whereContains } from "../../query/whereContains";

export type Reporter = Omit<ReportFacts, "weekStart"> &
  Pick<TeamReportRow, "person" | "teamId" | "reviewed"> & {
    timezone: string;
    /** The viewer may see their measures. */
    isPrivy: boolean;
    isDirectReport: boolean;
  };

type CountedWeek = { userId: UserId; counted: CountedItems; happiness: number | null };

export function makeTeamReportRepository(db: Database) {
  const directReports = makeDirectReportQuery(db);

  return {
    /** All who reported in the scope that week, by name, from the cursor on. */
    async listReporters(
      actor: Actor,
      weekStart: WeekStart,
      { teamId, q, cursor }: TeamReportQuery,
    ): Promise<Reporter[]> {
      const theirWeek = { companyId: actor.companyId, userId: reportingSpans.userId, weekStart };
      const reportsToActor = await directReports.whereReportsTo(actor);
      const ownScope = actor.role === "observer" ? undefined : reportsToActor;
      return db
        .select({
          person: { id: users.id, name: users.name },
          teamId: reportingSpans.teamId,
          timezone: users.timezone,
          ...reportFactColumns,
          reviewed: sql<boolean>`${reviews.reviewedAt} is not null`,
          isPrivy: sql<boolean>`${whereMeasuresVisible(actor, members)}`,
          isDirectReport: sql<boolean>`coalesce(${and(reportsToActor, isNull(members.deactivatedAt))}, false)`,
        })
        .from(reportingSpans)
        .innerJoin(members, isOfMember(reportingSpans))
        .innerJoin(users, eq(users.id, reportingSpans.userId))
        .leftJoin(submissions, isSameWeek(submissions, theirWeek))
        .leftJoin(awayWeeks, isSameWeek(awayWeeks, theirWeek))
        .leftJoin(reviews, isSameWeek(reviews, theirWeek))
        .where(
          and(
            eq(reportingSpans.companyId, actor.companyId),
            teamId
              ? eq(reportingSpans.teamId, teamId)
              : and(ownScope, whereTeamVisible(actor, reportingSpans.teamId)),
            whereSpanCovers(weekStart),
            whereContains(q, users.name),
            whereAfterName(cursor),
          ),
        )
        .orderBy(byName);
    },

    /** For people whose measures the actor may see. */
    async countWeeks(actor: Actor, weekStart: WeekStart, userIds: UserId[]): Promise<CountedWeek[]> {
      if (userIds.length === 0) return [];
      const userId = sql<UserId>`person.id`;
      return db
        .select({ userId, counted: selectCountedItems(actor, userId, weekStart), happiness: answers.stars })
        .from(sql`unnest(${sql.param(userIds)}::uuid[]) as person (id)`)
        .leftJoin(
          answers,
          and(
            eq(answers.questionId, happinessQuestion(actor.companyId)),
            eq(answers.weekStart, weekStart),
            eq(answers.userId, userId),
          ),
        );
    },
  };
}
