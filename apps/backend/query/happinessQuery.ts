import type { WeekHappiness } from "@quarterbeat/domain/feedback/talkingPoints";
import type { CompanyId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { questions } from "@quarterbeat/drizzle/reportFormSchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { and, between, eq, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import type { Database } from "../infra/database/database";

/** Keeps `answers` to the company's built-in question. */
export function whereHappiness(companyId: CompanyId): SQL {
  return sql`${answers.questionId} = (
    select ${questions.id} from ${questions} where ${questions.companyId} = ${companyId} and ${questions.isHappiness})`;
}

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
        whereHappiness(person.companyId),
      ),
    )
    .orderBy(answers.weekStart);
}
