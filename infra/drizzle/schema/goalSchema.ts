import { DIRECTIONS, GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import type { CheckInId, KeyResultId, ObjectiveId } from "@quarterbeat/domain/ids";
import { type AnyPgColumn, boolean, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef, teamRef } from "./organisationSchema";

/** Whose an objective, KPI or project is: a team's, a person's, or with neither, the company's. */
export const goalScope = () => ({
  companyId: companyRef(),
  level: text({ enum: GOAL_LEVELS }).notNull(),
  teamId: teamRef(),
  userId: userRef(),
  writtenInPrivate: boolean().notNull(),
});

export const objectives = pgTable(
  "objectives",
  {
    id: uuid().$type<ObjectiveId>().primaryKey(),
    ...goalScope(),
    parentId: uuid()
      .$type<ObjectiveId>()
      .references((): AnyPgColumn => objectives.id, { onDelete: "set null" }),
    quarter: text().notNull(),
    title: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("objectives_by_quarter").on(table.companyId, table.quarter),
    index("objectives_by_parent").on(table.parentId),
  ],
);

export const keyResults = pgTable(
  "key_results",
  {
    id: uuid().$type<KeyResultId>().primaryKey(),
    companyId: companyRef(),
    objectiveId: uuid()
      .$type<ObjectiveId>()
      .notNull()
      .references(() => objectives.id, { onDelete: "cascade" }),
    ownerId: userRef().notNull(),
    title: text().notNull(),
    startValue: doublePrecision().notNull(),
    targetValue: doublePrecision().notNull(),
    currentValue: doublePrecision().notNull(),
    /** Which side of the target counts as met when the target equals the start. */
    direction: text({ enum: DIRECTIONS }).notNull().default("up"),
    unit: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("key_results_by_objective").on(table.objectiveId),
    index("key_results_by_owner").on(table.ownerId),
  ],
);

export const checkIns = pgTable(
  "check_ins",
  {
    id: uuid().$type<CheckInId>().primaryKey(),
    companyId: companyRef(),
    keyResultId: uuid()
      .$type<KeyResultId>()
      .notNull()
      .references(() => keyResults.id, { onDelete: "cascade" }),
    authorId: userRef().notNull(),
    value: doublePrecision().notNull(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [index("check_ins_by_key_result").on(table.keyResultId, table.at)],
);
