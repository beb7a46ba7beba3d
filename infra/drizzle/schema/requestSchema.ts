import { bigint, integer, pgTable, primaryKey, text, varchar } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: userRef().notNull(),
    key: text().notNull(),
    /** The method and path that the key was first used for. */
    request: text().notNull(),
    response: text().notNull().default(""),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** The table that rate-limiter-flexible expects, column for column. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
