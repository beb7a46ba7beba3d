import type { CategoryId, QuestionId } from "@quarterbeat/domain/ids";
import { CATEGORY_KINDS } from "@quarterbeat/domain/item/item";
import { QUESTION_KINDS } from "@quarterbeat/domain/pulse/pulse";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { companyRef, teamRef } from "./organisationSchema";

const placement = () => ({
  companyId: companyRef(),
  /** Null for the whole company. */
  teamId: teamRef(),
  order: integer().notNull(),
  active: boolean().notNull().default(true),
});

export const categories = pgTable(
  "categories",
  {
    id: uuid().$type<CategoryId>().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: CATEGORY_KINDS }).notNull(),
    ...placement(),
  },
  (table) => [
    index("categories_by_team").on(table.companyId, table.teamId),
    uniqueIndex("categories_one_built_in").on(table.companyId, table.kind).where(sql`kind <> 'custom'`),
  ],
);

export const questions = pgTable(
  "questions",
  {
    id: uuid().$type<QuestionId>().primaryKey(),
    text: text().notNull(),
    kind: text({ enum: QUESTION_KINDS }).notNull(),
    /** The built-in question, and the only one that counts as happiness. */
    isHappiness: boolean().notNull().default(false),
    ...placement(),
  },
  (table) => [
    index("questions_by_team").on(table.companyId, table.teamId),
    uniqueIndex("questions_one_happiness").on(table.companyId).where(sql`is_happiness`),
  ],
);
