import type { QuestionId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { companyRef } from "./organisationSchema";
import { questions } from "./reportFormSchema";

/** A report that was submitted. Drafts and missed weeks have no row. */
export const submissions = pgTable(
  "submissions",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    weekStart: week().notNull(),
    submittedAt: instant().notNull(),
    late: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.weekStart, table.userId] })],
);

export const answers = pgTable(
  "answers",
  {
    companyId: companyRef(),
    questionId: uuid()
      .$type<QuestionId>()
      .notNull()
      .references(() => questions.id),
    userId: userRef().notNull(),
    weekStart: week().notNull(),
    stars: smallint(),
    text: text(),
    answeredAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.questionId, table.weekStart, table.userId] }),
    index("answers_by_user").on(table.userId, table.weekStart),
    check("answers_stars", sql`stars between 1 and 5`),
  ],
);
