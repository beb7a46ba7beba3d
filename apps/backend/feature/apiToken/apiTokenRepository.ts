import type { User } from "@quarterbeat/contract/account";
import type { ApiTokenId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { apiTokens } from "@quarterbeat/drizzle/apiTokenSchema";
import { and, desc, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { userColumns } from "../auth/userRepository";

export type StoredApiToken = typeof apiTokens.$inferSelect;
export type ApiTokenGrant = Pick<StoredApiToken, "id" | "access" | "lastUsedAt"> & { user: User };

export function makeApiTokenRepository(db: Database) {
  const selectGrant = db
    .select({
      id: apiTokens.id,
      access: apiTokens.access,
      lastUsedAt: apiTokens.lastUsedAt,
      user: userColumns,
    })
    .from(apiTokens)
    .innerJoin(users, eq(users.id, apiTokens.userId))
    .where(eq(apiTokens.tokenHash, sql.placeholder("tokenHash")))
    .prepare("api_token_grant");

  return {
    async find(id: ApiTokenId): Promise<StoredApiToken | undefined> {
      const [row] = await db.select().from(apiTokens).where(eq(apiTokens.id, id));
      return row;
    },

    async findGrant(tokenHash: string): Promise<ApiTokenGrant | undefined> {
      const [grant] = await selectGrant.execute({ tokenHash });
      return grant;
    },

    /** Newest first. */
    list(userId: UserId): Promise<StoredApiToken[]> {
      return db
        .select()
        .from(apiTokens)
        .where(eq(apiTokens.userId, userId))
        .orderBy(desc(apiTokens.createdAt), desc(apiTokens.id));
    },

    /** Returns undefined if `row.id` is taken. */
    async add(row: typeof apiTokens.$inferInsert): Promise<StoredApiToken | undefined> {
      const [inserted] = await db.insert(apiTokens).values(row).onConflictDoNothing().returning();
      return inserted;
    },

    async recordUse(id: ApiTokenId, lastUsedAt: Instant): Promise<void> {
      await db.update(apiTokens).set({ lastUsedAt }).where(eq(apiTokens.id, id));
    },

    /** Returns false if `userId` has no token with this `id`. */
    async remove(userId: UserId, id: ApiTokenId): Promise<boolean> {
      const { rowCount } = await db
        .delete(apiTokens)
        .where(and(eq(apiTokens.userId, userId), eq(apiTokens.id, id)));
      return rowCount === 1;
    },

    async removeAll(userId: UserId): Promise<void> {
      await db.delete(apiTokens).where(eq(apiTokens.userId, userId));
    },
  };
}
