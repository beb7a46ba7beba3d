import type { CategoryId, ItemId, KeyResultId } from "@quarterbeat/domain/ids";
import {
  CATEGORY_KINDS,
  type EarlierDueDate,
  ITEM_SOURCES,
  ITEM_STATUSES,
} from "@quarterbeat/domain/item/item";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { boolean, check, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { keyResults } from "./goalSchema";
import { companyRef, teamRef } from "./organisationSchema";
import { categories } from "./reportFormSchema";
import { foldWords, toLexemes } from "./words";

export function dayNumber(moment: SQLWrapper): SQL<number> {
  return sql`((${moment} at time zone 'UTC')::date - date '2000-01-01')`;
}

/** Two companies may share a shelf, which costs only time. */
export function shelfOf(companyId: SQLWrapper, day: SQLWrapper): SQL {
  return sql`(right(${companyId}::text, 4) || ${day}::text || ':')`;
}

export function markOf(teamOrUserId: SQLWrapper): SQL {
  return sql`('@' || right(${teamOrUserId}::text, 8))`;
}

/**
 * What an item is found by: its words, #the words of its tags, and @its team and author. Each is
 * filed on the shelf of one company and day, so that a search reads one day's entries at a time
 * however long the history, and a new item touches only today's corner of the index.
 */
export const itemLexemes = toLexemes(
  sql`${foldWords(sql`text || ' ' || coalesce(external_key, '')`)}
    || regexp_replace(array_to_tsvector(tags)::text, '[^a-z0-9]+', ' #', 'g')
    || ' ' || ${markOf(sql`team_id`)} || ' ' || ${markOf(sql`user_id`)}`,
  shelfOf(sql`company_id`, dayNumber(sql`created_at`)),
);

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
    index("items_tagged_in_order")
      .on(table.companyId, table.weekStart, table.createdAt, table.id)
      .where(sql`tags <> '{}'`),
    index("items_by_word").using("gin", itemLexemes).with({ fastupdate: "off" }),
    index("items_by_age").on(table.companyId, table.createdAt),
    index("items_problems")
      .on(table.companyId, sql`coalesce(last_week, 'infinity')`, table.weekStart)
      .where(sql`kind = 'problems'`),
    index("items_problems_by_team")
      .on(table.teamId, sql`coalesce(last_week, 'infinity')`, table.weekStart)
      .where(sql`kind = 'problems'`),
    index("items_due")
      .on(table.companyId, table.dueDate)
      .where(sql`due_date is not null and status = 'open'`),
    uniqueIndex("items_by_external_ref")
      .on(table.companyId, table.externalRef)
      .where(sql`external_ref is not null`),
    check("items_week_order", sql`last_week >= week_start`),
  ],
);
