import type { MessageId, ThreadId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { bigint, boolean, check, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef } from "./organisationSchema";

export const threads = pgTable(
  "one_on_ones",
  {
    id: uuid().$type<ThreadId>().primaryKey(),
    companyId: companyRef(),
    managerId: userRef().notNull(),
    memberId: userRef().notNull(),
    /** When it was opened or last written in. */
    activeAt: instant().notNull(),
  },
  (table) => [
    // Two people keep their thread even if they swap roles.
    uniqueIndex("one_on_ones_one_a_pair").on(
      table.companyId,
      sql`least(manager_id, member_id)`,
      sql`greatest(manager_id, member_id)`,
    ),
    index("one_on_ones_by_manager").on(table.managerId),
    index("one_on_ones_by_member").on(table.memberId),
    check("one_on_ones_two_people", sql`manager_id <> member_id`),
  ],
);

/** Kept apart from comments, so that no feed, search or export can reach them by mistake. */
export const messages = pgTable(
  "one_on_one_messages",
  {
    id: uuid().$type<MessageId>().primaryKey(),
    companyId: companyRef(),
    threadId: uuid()
      .$type<ThreadId>()
      .notNull()
      .references(() => threads.id),
    /** The order of arrival, which the clocks of two servers could not give. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    authorId: userRef().notNull(),
    text: text().notNull(),
    isQuestion: boolean().notNull(),
    answered: boolean().notNull().default(false),
    /** By the other person. */
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("one_on_one_messages_in_order").on(table.threadId, table.position),
    index("one_on_one_messages_waiting")
      .on(table.threadId)
      .where(sql`not read or is_question and not answered`),
  ],
);
