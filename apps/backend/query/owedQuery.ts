import type { OwedQuestion } from "@quarterbeat/contract/comment";
import type { ReviewQueue } from "@quarterbeat/contract/review";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { addWeeks, weekAt, weekRange } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { comments, reviews } from "@quarterbeat/drizzle/feedbackSchema";
import { members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, inArray, isNull, not, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { whereTeamVisible } from "../access/audience";
import type { Database } from "../infra/database/database";
import { PAGE_SIZE } from "../lib/paging";
import { byName } from "./byName";
import { selectComments, toCommentView, whereCommentVisible } from "./commentQuery";
import { makeDirectReportQuery } from "./directReportQuery";
import { isOfMember } from "./isOfMember";
import { personColumns } from "./personColumns";
import { isSameWeek, whereSpanCovers } from "./reportFacts";

/** What colleagues are waiting for from the actor. `owedTopic` announces its changes. */
export function makeOwedQuery(db: Database) {
  const directReports = makeDirectReportQuery(db);

  return {
    /** The 50 that have waited longest. */
    async listQuestions(actor: Actor): Promise<OwedQuestion[]> {
      const rows = await selectComments(db)
        .where(and(eq(comments.askedId, actor.userId), not(comments.answered), whereCommentVisible(actor)))
        .orderBy(comments.createdAt)
        .limit(PAGE_SIZE);
      return rows.map((row) => ({ ...toCommentView(actor, row), itemText: row.itemText }));
    },

    /** A submitted report waits for review until its week locks. */
    async readReviewQueue(actor: Actor, now: Instant): Promise<ReviewQueue> {
      const currentWeek = weekAt(now, actor.timezone);
      const rows = await db
        .select({
          person: personColumns,
          weekStart: submissions.weekStart,
          submittedAt: submissions.submittedAt,
          count: sql<number>`(count(*) over ())::int`,
        })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .innerJoin(submissions, isOfMember(submissions))
        .innerJoin(reportingSpans, and(isOfMember(reportingSpans), whereSpanCovers(submissions.weekStart)))
        .leftJoin(reviews, isSameWeek(reviews, submissions))
        .where(
          and(
            await directReports.whereReportsTo(actor),
            isNull(members.deactivatedAt),
            // Further east it may be next week already.
            inArray(submissions.weekStart, weekRange(addWeeks(currentWeek, -1), addWeeks(currentWeek, 1))),
            whereTeamVisible(actor, reportingSpans.teamId),
            isNull(reviews.reviewedAt),
          ),
        )
        .orderBy(submissions.weekStart, byName)
        .limit(PAGE_SIZE);
      return { count: rows[0]?.count ?? 0, weeks: rows.map(({ count, ...week }) => week) };
    },
  };
}
