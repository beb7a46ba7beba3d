import type { Review } from "@quarterbeat/contract/review";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { reviews } from "@quarterbeat/drizzle/feedbackSchema";
import { eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { personColumns } from "../../query/personColumns";
import { isSameWeek } from "../../query/reportFacts";
import type { WeekKey } from "./visibleWeek";

export function makeReviewRepository(db: Database) {
  return {
    async find(companyId: CompanyId, week: WeekKey): Promise<Review | null> {
      const [review = null] = await db
        .select({ reviewer: personColumns, reviewedAt: reviews.reviewedAt })
        .from(reviews)
        .innerJoin(users, eq(users.id, reviews.reviewerId))
        .where(isSameWeek(reviews, { companyId, ...week }));
      return review;
    },

    /** The first review stands. False if there was one. */
    async add(review: typeof reviews.$inferInsert): Promise<boolean> {
      const { rowCount } = await db.insert(reviews).values(review).onConflictDoNothing();
      return rowCount === 1;
    },

    /** False if there was none. */
    async remove(companyId: CompanyId, week: WeekKey): Promise<boolean> {
      const { rowCount } = await db.delete(reviews).where(isSameWeek(reviews, { companyId, ...week }));
      return rowCount === 1;
    },
  };
}
