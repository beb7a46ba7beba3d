import type { CompanyId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

type PersonWeek = Record<"companyId" | "userId" | "weekStart", SQLWrapper | string>;

/** Matches a row of `submissions` or `awayWeeks` to a person's week. */
export function isSameWeek(table: PersonWeek, { companyId, userId, weekStart }: PersonWeek): SQL {
  return sql`(${table.companyId} = ${companyId} and ${table.weekStart} = ${weekStart} and ${table.userId} = ${userId})`;
}

export function whereSpanCovers(week: SQLWrapper | string): SQL {
  return sql`(${reportingSpans.firstWeek} <= ${week} and coalesce(${reportingSpans.lastWeek}, 'infinity') >= ${week})`;
}

/**
 * Excludes the items that carry over into `week` after their author stopped reporting. Only an author
 * can finish an item, so they would otherwise count in every later week.
 */
export function whereNotOrphaned(companyId: CompanyId, week: WeekStart): SQL {
  return sql`(${items.createdAt} >= ${week} or ${items.lastWeek} = ${week} or exists (
    select from ${reportingSpans} where ${reportingSpans.companyId} = ${companyId}
      and ${reportingSpans.userId} = ${items.userId} and ${whereSpanCovers(week)}))`;
}

/** What `toReport` needs, from a query that joins `reportingSpans`, `submissions` and `awayWeeks`. */
export const reportFactColumns = {
  submittedAt: submissions.submittedAt,
  submittedLate: sql<boolean>`coalesce(${submissions.late}, false)`,
  reporting: sql<boolean>`${reportingSpans.userId} is not null`,
  away: sql<boolean>`${awayWeeks.userId} is not null`,
};
