import type { WeekHappiness } from "@quarterbeat/domain/feedback/talkingPoints";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { and, between, eq, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import type { Database } from "../infra/database/database";
import { selectHappinessQuestionId } from "./happinessQuestion";

/** Oldest first, for a viewer who may see the person's answers. */
export function listHappiness(
  db: Database,
  person: Actor,
  first: WeekStart,
  last: WeekStart,
): Promise<WeekHappiness[]> {
  return db
    .select({ weekStart: answers.weekStart, stars: sql<number>`${answers.stars}` })
    .from(answers)
    .where(
      and(
        eq(answers.userId, person.userId),
        between(answers.weekStart, first, last),
        eq(answers.questionId, selectHappinessQuestionId(person.companyId)),
      ),
    )
    .orderBy(answers.weekStart);
}
