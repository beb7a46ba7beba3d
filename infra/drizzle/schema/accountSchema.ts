import type { SessionId, UserId } from "@quarterbeat/domain/ids";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { wordIndex } from "./words";

/** A row exists only once its address is verified. */
export const users = pgTable(
  "users",
  {
    id: uuid().$type<UserId>().primaryKey(),
    /** Lower case. Null, like the password, once the account is deleted. */
    email: text().unique(),
    passwordHash: text(),
    name: text().notNull(),
    timezone: text().notNull(),
    createdAt: instant().notNull(),
  },
  () => [wordIndex("users_by_word", "name")],
);

export const userRef = () =>
  uuid()
    .$type<UserId>()
    .references(() => users.id);

/** Each attempt is its own row, so nobody can replace or pre-empt another person's sign-up. */
export const signUps = pgTable(
  "sign_ups",
  {
    id: uuid().$type<UserId>().primaryKey(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    name: text().notNull(),
    timezone: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index("sign_ups_by_email").on(table.email)],
);

export const mailedCodes = pgTable(
  "mailed_codes",
  {
    email: text().notNull(),
    purpose: text({ enum: ["verify", "reset", "changeEmail"] }).notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().$type<SessionId>().primaryKey(),
    userId: userRef().notNull(),
    tokenHash: text().notNull().unique("sessions_by_token"),
    userAgent: text().notNull(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);
