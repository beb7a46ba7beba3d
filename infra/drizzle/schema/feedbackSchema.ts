import type { CommentId, ItemId, UpvoteId, UserId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { items } from "./itemSchema";
import { companyRef, teamRef } from "./organisationSchema";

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

/** About one item, or about a person's whole week. */
export const comments = pgTable(
  "comments",
  {
    id: uuid().$type<CommentId>().primaryKey(),
    companyId: companyRef(),
    /** Whose item or week it is about. */
    userId: userRef().notNull(),
    itemId: itemRef(),
    weekStart: week(),
    teamId: teamRef().notNull(),
    writtenInPrivate: boolean().notNull(),
    authorId: userRef().notNull(),
    text: text().notNull(),
    mentionIds: uuid().array().$type<UserId[]>().notNull(),
    isQuestion: boolean().notNull(),
    /** Who should answer. Null for a remark, and for a question that is open to anyone. */
    askedId: userRef(),
    answered: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    editedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    index("comments_by_item").on(table.itemId, table.createdAt),
    index("comments_by_week").on(table.userId, table.weekStart).where(sql`week_start is not null`),
    index("comments_to_answer").on(table.askedId).where(sql`asked_id is not null and not answered`),
    check("comments_one_subject", sql`(item_id is null) <> (week_start is null)`),
  ],
);

export const upvotes = pgTable(
  "upvotes",
  {
    id: uuid().$type<UpvoteId>().primaryKey(),
    companyId: companyRef(),
    fromId: userRef().notNull(),
    toId: userRef().notNull(),
    /** The receiver's team. Its readers see the upvote. */
    teamId: teamRef().notNull(),
    writtenInPrivate: boolean().notNull(),
    weekStart: week().notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("upvotes_one_a_week").on(table.toId, table.weekStart, table.fromId, table.companyId),
    index("upvotes_by_week").on(table.companyId, table.weekStart),
    check("upvotes_not_for_oneself", sql`from_id <> to_id`),
  ],
);

/** One manager's review settles a week for all of the person's managers. */
export const reviews = pgTable(
  "reviews",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    weekStart: week().notNull(),
    reviewerId: userRef().notNull(),
    reviewedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.weekStart, table.userId] })],
);
