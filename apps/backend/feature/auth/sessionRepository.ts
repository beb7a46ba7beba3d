import type { User } from "@quarterbeat/contract/account";
import type { SessionId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { sessions, users } from "@quarterbeat/drizzle/accountSchema";
import { and, desc, eq, gt, lt, ne, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { userColumns } from "./userRepository";

type StoredSession = typeof sessions.$inferSelect;
type Lifetime = { lastSeenAt: Instant; expiresAt: Instant };
export type Session = Lifetime & { id: SessionId; user: User };

export function makeSessionRepository(db: Database) {
  const selectByToken = db
    .select({
      id: sessions.id,
      lastSeenAt: sessions.lastSeenAt,
      expiresAt: sessions.expiresAt,
      user: userColumns,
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

    /** Newest first. */
    list(userId: UserId, now: Instant, before: SessionId | undefined): Promise<StoredSession[]> {
      return db
        .select()
        .from(sessions)
        .where(
          and(eq(sessions.userId, userId), gt(sessions.expiresAt, now), before && lt(sessions.id, before)),
        )
        .orderBy(desc(sessions.id))
        .limit(PAGE_SIZE + 1);
    },

    /** False if the person has no such session. */
    async remove(userId: UserId, id: SessionId): Promise<boolean> {
      const { rowCount } = await db
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), eq(sessions.id, id)));
      return rowCount === 1;
    },

    async removeAll(userId: UserId, except: SessionId | undefined): Promise<void> {
      await db.delete(sessions).where(and(eq(sessions.userId, userId), except && ne(sessions.id, except)));
    },
  };
}
