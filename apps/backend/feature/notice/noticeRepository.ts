import type { NoticeId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { notices } from "@quarterbeat/drizzle/noticeSchema";
import { eq, lt } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type NewNotice = typeof notices.$inferInsert;

export function makeNoticeRepository(db: Database) {
  return {
    /** Leaves out those that the person already has. */
    add(newNotices: NewNotice[]): Promise<{ id: NoticeId; userId: UserId }[]> {
      return db
        .insert(notices)
        .values(newNotices)
        .onConflictDoNothing()
        .returning({ id: notices.id, userId: notices.userId });
    },

    async removeBefore(instant: Instant): Promise<void> {
      await db.delete(notices).where(lt(notices.createdAt, instant));
    },

    async erase(userId: UserId): Promise<void> {
      await db.delete(notices).where(eq(notices.userId, userId));
    },
  };
}
