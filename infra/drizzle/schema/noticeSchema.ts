import type { CommentId, ItemId, NoticeId, ThreadId, UpvoteId } from "@quarterbeat/domain/ids";
import { CHANNELS, NOTICE_KINDS } from "@quarterbeat/domain/notice/kinds";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { companyRef } from "./organisationSchema";

/** Two notices that agree in these tell the same news. */
export const NEWS_COLUMNS = [
  "companyId",
  "kind",
  "fromId",
  "itemId",
  "commentId",
  "upvoteId",
  "threadId",
  "weekStart",
] as const;

/** A notice holds no words, only what it is about, so it shows nothing that has since gone or turned private. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().$type<NoticeId>().primaryKey(),
    companyId: companyRef(),
    userId: userRef().notNull(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    /** Null for a reminder. */
    fromId: userRef(),
    itemId: uuid().$type<ItemId>(),
    commentId: uuid().$type<CommentId>(),
    upvoteId: uuid().$type<UpvoteId>(),
    threadId: uuid().$type<ThreadId>(),
    weekStart: week(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index("notices_by_person").on(table.userId, table.companyId, table.createdAt, table.id),
    index("notices_unread").on(table.userId, table.companyId).where(sql`read_at is null`),
    index("notices_by_item").on(table.itemId).where(sql`item_id is not null`),
    unique("notices_once")
      .on(table.userId, ...NEWS_COLUMNS.map((column) => table[column]))
      .nullsNotDistinct(),
  ],
);

/** Only what a person has chosen. The rest follows the defaults. */
export const noticePreferences = pgTable(
  "notice_preferences",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    wanted: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.companyId, table.kind, table.channel] })],
);
