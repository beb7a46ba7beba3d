import type { Category } from "@quarterbeat/contract/week";
import type { CategoryId, CompanyId, TeamId } from "@quarterbeat/domain/ids";
import type { ReportFacts } from "@quarterbeat/domain/report/report";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { categories } from "@quarterbeat/drizzle/reportFormSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { isSameWeek, reportFactColumns, whereSpanCovers } from "../../query/reportFacts";

/** `teamId` is the home team that the person had in that week. */
export type WeekFacts = ReportFacts & { teamId: TeamId | null };

const { companyId: _companyId, ...categoryColumns } = getTableColumns(categories);

export function makeWeekRepository(db: Database) {
  const companyId = sql.placeholder("companyId");
  const userId = sql.placeholder("userId");
  const thisWeek = { companyId, userId, weekStart: sql<WeekStart>`week.start` };

  const selectFacts = db
    .select({ weekStart: thisWeek.weekStart, teamId: reportingSpans.teamId, ...reportFactColumns })
    .from(sql`unnest(${sql.placeholder("weeks")}::date[]) with ordinality as week (start, position)`)
    .leftJoin(
      reportingSpans,
      and(
        eq(reportingSpans.companyId, companyId),
        eq(reportingSpans.userId, userId),
        whereSpanCovers(thisWeek.weekStart),
      ),
    )
    .leftJoin(submissions, isSameWeek(submissions, thisWeek))
    .leftJoin(awayWeeks, isSameWeek(awayWeeks, thisWeek))
    .orderBy(sql`week.position`)
    .prepare("report_facts");

  const selectCategories = db
    .select(categoryColumns)
    .from(categories)
    .where(
      sql`${categories.companyId} = ${companyId} and (${categories.id} = any(${sql.placeholder("usedIds")}::uuid[])
        or ${categories.active} and (${categories.teamId} is null or ${categories.teamId} = any(${sql.placeholder("teamIds")}::uuid[])))`,
    )
    .orderBy(sql`${categories.teamId} nulls first`, categories.order, categories.id)
    .prepare("week_categories");

  return {
    /** One for each week asked for, in the same order. */
    listFacts(person: Actor, weeks: WeekStart[]): Promise<WeekFacts[]> {
      return selectFacts.execute({ companyId: person.companyId, userId: person.userId, weeks });
    },

    /** The company's and these teams' active categories, and any other that is in use. */
    listCategories(company: CompanyId, teamIds: TeamId[], usedIds: CategoryId[]): Promise<Category[]> {
      return selectCategories.execute({ companyId: company, teamIds, usedIds });
    },

    /** The first submission stands. False if there was one. */
    async addSubmission(submission: typeof submissions.$inferInsert): Promise<boolean> {
      const { rowCount } = await db.insert(submissions).values(submission).onConflictDoNothing();
      return rowCount === 1;
    },
  };
}
