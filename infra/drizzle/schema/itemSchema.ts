import type { CategoryId, ItemId, KeyResultId } from "@quarterbeat/domain/ids";
import {
  CATEGORY_KINDS,
  type EarlierDueDate,
  ITEM_SOURCES,
  ITEM_STATUSES,
} from "@quarterbeat/domain/item/item";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { keyResults } from "./goalSchema";
import { companyRef, teamRef } from "./organisationSchema";
import { categories } from "./reportFormSchema";

export const items = pgTable(
  "items",
  {
    id: uuid().$type<ItemId>().primaryKey(),
    companyId: companyRef(),
    userId: userRef().notNull(),
    teamId: teamRef().notNull(),
    writtenInPrivate: boolean().notNull(),
    weekStart: week().notNull(),
    lastWeek: week(),
    /** The category that it was written in, also once a finished plan is listed under Progress. */
    categoryId: uuid()
      .$type<CategoryId>()
      .notNull()
      .references(() => categories.id),
    kind: text({ enum: CATEGORY_KINDS }).notNull(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    /** Empty once an admin has removed it. */
    text: text().notNull(),
    tags: text().array().notNull(),
    dueDate: date(),
    earlierDueDates: jsonb().$type<EarlierDueDate[]>().notNull().default([]),
    keyResultId: uuid()
      .$type<KeyResultId>()
      .references(() => keyResults.id, { onDelete: "set null" }),
    source: text({ enum: ITEM_SOURCES }).notNull(),
    externalRef: text(),
    externalKey: text(),
    externalUrl: text(),
    /** An imported issue that nobody here is assigned to. It stays out of every measure. */
    unassigned: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index("items_by_person").on(table.userId, sql`coalesce(last_week, 'infinity')`, table.weekStart),
    index("items_by_key_result").on(table.keyResultId).where(sql`key_result_id is not null`),
    index("items_by_tag").using("gin", table.tags).where(sql`tags <> '{}'`),
    index("items_due")
      .on(table.companyId, table.dueDate)
      .where(sql`due_date is not null and status = 'open'`),
    uniqueIndex("items_by_external_ref")
      .on(table.companyId, table.externalRef)
      .where(sql`external_ref is not null`),
    check("items_week_order", sql`last_week >= week_start`),
  ],
);
