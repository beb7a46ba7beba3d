import type { TeamReportQuery, TeamReportRow } from "@quarterbeat/contract/teamReport";
import { type DirectReports, isDirectReport } from "@quarterbeat/domain/feedback/directReports";
import type { ReportFacts } from "@quarterbeat/domain/report/report";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { reviews } from "@quarterbeat/drizzle/feedbackSchema";
import { awayWeeks, members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { answers, submissions } from "@quarterbeat/drizzle/weekSchema";
import type { SQL } from "drizzle-orm";
import { and, eq, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { seatsOfMember } from "../../access/actorRepository";
import { canSeeMeasures } from "../../access/people";
import { canSeeTeam } from "../../access/teams";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { makeOpaquePlaceholder } from "../../infra/database/placeholders";
import { byName, whereAfterName } from "../../query/byName";
import { makeDirectReportQuery, whereDirectReport } from "../../query/directReportQuery";
import { selectHappinessQuestionId } from "../../query/happinessQuestion";
import { isOfMember } from "../../query/isOfMember";
import { personColumns } from "../../query/personColumns";
import { isSameWeek, reportFactColumns, whereSpanCovers } from "../../query/reportFacts";
import { whereContains } from "../../query/whereContains";

export type Reporter = Omit<ReportFacts, "weekStart"> &
  Pick<TeamReportRow, "person" | "teamId" | "reviewed"> & {
    timezone: string;
    happiness: number | null;
    /** If false, `happiness` and `reviewed` must not reach the viewer. */
    areMeasuresVisible: boolean;
    isDirectReport: boolean;
  };

const NO_DIRECT_REPORTS: DirectReports = { teamIds: [], exceptIds: [], leadIds: [] };

/** Selects the people who reported in `reportedTeamIds`, and the bound `DirectReports` in any team. */
function selectReporters(db: Database, filter?: SQL) {
  const companyId = sql.placeholder("companyId");
  const weekStart = sql.placeholder("weekStart");
  const personWeek = { companyId, userId: reportingSpans.userId, weekStart };
  const isBoundDirectReport = whereDirectReport(companyId, {
    teamIds: makeOpaquePlaceholder("teamIds", "uuid[]"),
    exceptIds: makeOpaquePlaceholder("exceptIds", "uuid[]"),
    leadIds: makeOpaquePlaceholder("leadIds", "uuid[]"),
  });
  const userIds = db
    .select({ id: reportingSpans.userId })
    .from(reportingSpans)
    .where(
      and(
        isAnyOf(reportingSpans.teamId, makeOpaquePlaceholder("reportedTeamIds", "uuid[]")),
        whereSpanCovers(weekStart),
      ),
    )
    .unionAll(db.select({ id: members.userId }).from(members).where(isBoundDirectReport));

  return db
    .select({
      person: personColumns,
      member: { userId: members.userId, homeTeamId: members.homeTeamId, teams: seatsOfMember },
      deactivatedAt: members.deactivatedAt,
      teamId: reportingSpans.teamId,
      timezone: users.timezone,
      ...reportFactColumns,
      reviewed: sql<boolean>`${reviews.reviewedAt} is not null`,
      happiness: answers.stars,
    })
    .from(reportingSpans)
    .innerJoin(members, isOfMember(reportingSpans))
    .innerJoin(users, eq(users.id, reportingSpans.userId))
    .leftJoin(submissions, isSameWeek(submissions, personWeek))
    .leftJoin(awayWeeks, isSameWeek(awayWeeks, personWeek))
    .leftJoin(reviews, isSameWeek(reviews, personWeek))
    .leftJoin(
      answers,
      and(isSameWeek(answers, personWeek), eq(answers.questionId, selectHappinessQuestionId(companyId))),
    )
    .where(
      and(
        eq(reportingSpans.companyId, companyId),
        sql`${reportingSpans.userId} = any(array${userIds})`,
        whereSpanCovers(weekStart),
        filter,
      ),
    )
    .orderBy(byName);
}

export function makeTeamReportRepository(db: Database) {
  const { loadDirectReports } = makeDirectReportQuery(db);
  const selectUnfiltered = selectReporters(db).prepare("reporters");

  return {
    /** All who reported in the scope that week, by name, from the cursor on. */
    async listReporters(
      actor: Actor,
      weekStart: WeekStart,
      { teamId, q, cursor }: TeamReportQuery,
    ): Promise<Reporter[]> {
      const isOwnScope = !teamId && actor.role !== "observer";
      const ownReports = isOwnScope ? await loadDirectReports(actor) : NO_DIRECT_REPORTS;
      const reportedTeamIds = teamId ? [teamId] : actor.observerTeamIds;

      const filter = and(whereContains(q, users.name), whereAfterName(cursor));
      const statement = filter ? selectReporters(db, filter) : selectUnfiltered;
      const rows = await statement.execute({
        companyId: actor.companyId,
        weekStart,
        reportedTeamIds,
        ...ownReports,
      });

      const homeTeamIds = rows.flatMap(({ member }) => member.homeTeamId ?? []);
      const directReports = isOwnScope ? ownReports : await loadDirectReports(actor, homeTeamIds);
      return rows
        .filter((row) => canSeeTeam(actor, row.teamId))
        .map(({ member, deactivatedAt, ...row }) => ({
          ...row,
          areMeasuresVisible: canSeeMeasures(actor, member),
          isDirectReport: deactivatedAt === null && isDirectReport(directReports, member),
        }));
    },
  };
}
