import type { User } from "@quarterbeat/contract/account";
import type { SessionId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { sessions, users } from "@quarterbeat/drizzle/accountSchema";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

type Lifetime = { lastSeenAt: Instant; expiresAt: Instant };
export type Session = Lifetime & { id: SessionId; user: User };

export function makeSessionRepository(db: Database) {
  const selectByToken = db
    .select({
      id: sessions.id,
      lastSeenAt: sessions.lastSeenAt,
      expiresAt: sessions.expiresAt,
      user: { id: users.id, email: sql<string>`${users.email}`, name: users.name, timezone: users.timezone },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("session");

  return {
    async find(tokenHash: string): Promise<Session | undefined> {
      const [session] = await selectByToken.execute({ tokenHash });
      return session;
    },

    async add(session: typeof sessions.$inferInsert): Promise<void> {
      await db.insert(sessions).values(session);
    },

    async extend(id: SessionId, lifetime: Lifetime): Promise<void> {
      await db.update(sessions).set(lifetime).where(eq(sessions.id, id));
    },

    async remove(id: SessionId): Promise<void> {
      await db.delete(sessions).where(eq(sessions.id, id));
    },

    async removeAll(userId: UserId): Promise<void> {
      await db.delete(sessions).where(eq(sessions.userId, userId));
    },
  };
}
