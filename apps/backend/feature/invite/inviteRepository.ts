import type { InviteId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { invites } from "@quarterbeat/drizzle/organisationSchema";
import { eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type StoredInvite = typeof invites.$inferSelect;

export function isOpen(invite: StoredInvite, now: Instant): boolean {
  return invite.expiresAt > now && !invite.acceptedAt && !invite.revokedAt;
}

export function makeInviteRepository(db: Database) {
  return {
    async find(id: InviteId): Promise<StoredInvite | undefined> {
      const [invite] = await db.select().from(invites).where(eq(invites.id, id));
      return invite;
    },

    async findByCode(codeHash: string): Promise<StoredInvite | undefined> {
      const [invite] = await db.select().from(invites).where(eq(invites.codeHash, codeHash));
      return invite;
    },

    async add(invite: typeof invites.$inferInsert): Promise<StoredInvite | undefined> {
      const [added] = await db.insert(invites).values(invite).onConflictDoNothing().returning();
      return added;
    },

    async update(id: InviteId, changes: Partial<StoredInvite>): Promise<void> {
      await db.update(invites).set(changes).where(eq(invites.id, id));
    },
  };
}
