import type { UserId } from "@quarterbeat/domain/ids";
import { signUps, users } from "@quarterbeat/drizzle/accountSchema";
import { desc, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type StoredUser = typeof users.$inferSelect;
export type PendingSignUp = typeof signUps.$inferSelect;

// Each one costs a password check, and an address can sign up only this often in an hour.
const SIGN_UPS_CONSIDERED = 6;

/** Selects a `User`. `email` is null only for a deleted account, which has no session or API token. */
export const userColumns = {
  id: users.id,
  email: sql<string>`${users.email}`,
  name: users.name,
  timezone: users.timezone,
};

export function makeUserRepository(db: Database) {
  return {
    async findByEmail(email: string): Promise<StoredUser | undefined> {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      return user;
    },

    async update(id: UserId, changes: Partial<StoredUser>): Promise<void> {
      await db.update(users).set(changes).where(eq(users.id, id));
    },

    /** Locks the row until the transaction ends. Returns false if the password has changed since it was read. */
    async lockIfPasswordUnchanged({ id, passwordHash }: StoredUser): Promise<boolean> {
      const [current] = await db.select().from(users).where(eq(users.id, id)).for("no key update");
      return current?.passwordHash === passwordHash;
    },

    async addSignUp(signUp: PendingSignUp): Promise<void> {
      await db.insert(signUps).values(signUp);
    },

    listSignUps(email: string): Promise<PendingSignUp[]> {
      return db
        .select()
        .from(signUps)
        .where(eq(signUps.email, email))
        .orderBy(desc(signUps.id))
        .limit(SIGN_UPS_CONSIDERED);
    },

    /** Turns one sign-up into the account and discards the rest. False if the address has one by now. */
    async confirmSignUp(signUp: PendingSignUp): Promise<boolean> {
      await db.delete(signUps).where(eq(signUps.email, signUp.email));
      const { rowCount } = await db.insert(users).values(signUp).onConflictDoNothing();
      return rowCount === 1;
    },
  };
}
