import { API_TOKEN_ACCESS_LEVELS } from "@quarterbeat/domain/apiToken/access";
import type { ApiTokenId } from "@quarterbeat/domain/ids";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";

export const apiTokens = pgTable(
  "api_tokens",
  {
    id: uuid().$type<ApiTokenId>().primaryKey(),
    userId: userRef().notNull(),
    name: text().notNull(),
    access: text({ enum: API_TOKEN_ACCESS_LEVELS }).notNull(),
    tokenHash: text().notNull().unique("api_tokens_by_token"),
    suffix: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index("api_tokens_by_user").on(table.userId)],
);
