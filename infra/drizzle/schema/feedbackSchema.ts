import type { CommentId, ItemId, UpvoteId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { items } from "./itemSchema";
import { companyRef } from "./organisationSchema";

const itemRef = () =>
  uuid()
    .$type<ItemId>()
    .references(() => items.id);

export const likes = pgTable(
  "likes",
  {
    companyId: companyRef(),
    itemId: itemRef().notNull(),
    userId: userRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.userId] })],
);

export const comments = pgTable(
  "comments",
  {
    id: uuid().$type<CommentId>().primaryKey(),
    companyId: companyRef(),
    itemId: itemRef(),
    authorId: userRef().notNull(),
    text: text().notNull(),
    isQuestion: boolean().notNull(),
    answered: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index("comments_by_item").on(table.itemId, table.createdAt)],
);

export const upvotes = pgTable(
  "upvotes",
  {
    id: uuid().$type<UpvoteId>().primaryKey(),
    companyId: companyRef(),
    fromId: userRef().notNull(),
    toId: userRef().notNull(),
    weekStart: week().notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("upvotes_one_a_week").on(table.toId, table.weekStart, table.fromId, table.companyId),
    check("upvotes_not_for_oneself", sql`from_id <> to_id`),
  ],
);
