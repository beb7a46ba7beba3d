import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";
import { reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, gte, isNull, type SQL } from "drizzle-orm";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { isSameWeek, whereSpanCovers } from "../../query/reportFacts";

/** `teamId` is null for someone who stops reporting. */
export type Reporter = { userId: UserId; teamId: TeamId | null };

function whereOf(companyId: CompanyId, people: { userId: UserId }[]): SQL | undefined {
  const userIds = people.map((person) => person.userId);
  return and(eq(reportingSpans.companyId, companyId), isAnyOf(reportingSpans.userId, userIds));
}

export function makeSpanRepository(db: Database) {
  return {
    /** The team that each of them reports in, if any. */
    async currentTeams(companyId: CompanyId, people: { userId: UserId }[]): Promise<Map<UserId, TeamId>> {
      const open = await db
        .select()
        .from(reportingSpans)
        .where(and(whereOf(companyId, people), isNull(reportingSpans.lastWeek)));
      return new Map(open.map((span) => [span.userId, span.teamId]));
    },

    async hasSubmitted(companyId: CompanyId, userId: UserId, weekStart: WeekStart): Promise<boolean> {
      return (await db.$count(submissions, isSameWeek(submissions, { companyId, userId, weekStart }))) > 0;
    },

    /** Leaves every week before `firstWeek` as it was. */
    async replaceFrom(companyId: CompanyId, firstWeek: WeekStart, reporters: Reporter[]): Promise<void> {
      const theirs = whereOf(companyId, reporters);
      await db.delete(reportingSpans).where(and(theirs, gte(reportingSpans.firstWeek, firstWeek)));
      await db
        .update(reportingSpans)
        .set({ lastWeek: addWeeks(firstWeek, -1) })
        .where(and(theirs, whereSpanCovers(firstWeek)));
      const spans = reporters.flatMap(({ userId, teamId }) =>
        teamId ? { companyId, userId, teamId, firstWeek } : [],
      );
      if (spans.length > 0) await db.insert(reportingSpans).values(spans);
    },
  };
}
