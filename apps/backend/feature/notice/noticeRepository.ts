import type { ItemId, UserId } from "@quarterbeat/domain/ids";
import type { NoticeKind } from "@quarterbeat/domain/notice/kinds";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { NEWS_COLUMNS, notices } from "@quarterbeat/drizzle/noticeSchema";
import { and, eq, inArray, isNull, lt, lte, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";

export type NewNotice = typeof notices.$inferInsert;
export type NoticeAddress = Pick<NewNotice, "id" | "companyId" | "userId">;
export type ReadRange = { until?: Instant; threadId?: NewNotice["threadId"] };

/** A duplicate of these kinds notifies again once the first is read or an hour old. Other kinds notify once. */
const RECURRING_KINDS: NoticeKind[] = ["oneOnOne", "review", "reportReminder", "deadlineReminder"];

export function makeNoticeRepository(db: Database) {
  return {
    /** Gives those that are news to their people. */
    add(newNotices: NewNotice[]): Promise<NoticeAddress[]> {
      return db
        .insert(notices)
        .values(newNotices)
        .onConflictDoUpdate({
          target: [notices.userId, ...NEWS_COLUMNS.map((column) => notices[column])],
          set: { createdAt: sql`excluded.created_at`, readAt: null },
          setWhere: and(
            inArray(notices.kind, RECURRING_KINDS),
            sql`(${notices.readAt} is not null or ${notices.createdAt} < excluded.created_at - interval '1 hour')`,
          ),
        })
        .returning({ id: notices.id, companyId: notices.companyId, userId: notices.userId });
    },

    /** Whether any was unread. */
    async markRead(
      { companyId, userId }: Actor,
      { until, threadId }: ReadRange,
      now: Instant,
    ): Promise<boolean> {
      const { rowCount } = await db
        .update(notices)
        .set({ readAt: now })
        .where(
          and(
            eq(notices.userId, userId),
            eq(notices.companyId, companyId),
            isNull(notices.readAt),
            until ? lte(notices.createdAt, until) : undefined,
            threadId ? eq(notices.threadId, threadId) : undefined,
          ),
        );
      return rowCount !== 0;
    },

    async listToldOf(itemIds: ItemId[]): Promise<UserId[]> {
      const rows = await db
        .selectDistinct({ userId: notices.userId })
        .from(notices)
        .where(isAnyOf(notices.itemId, itemIds));
      return rows.map((row) => row.userId);
    },

    async removeBefore(instant: Instant): Promise<void> {
      await db.delete(notices).where(lt(notices.createdAt, instant));
    },

    async erase(userId: UserId): Promise<void> {
      await db.delete(notices).where(eq(notices.userId, userId));
    },
  };
}
