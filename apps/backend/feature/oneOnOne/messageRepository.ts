import type { MessageId, ThreadId, UserId } from "@quarterbeat/domain/ids";
import { messages, threads } from "@quarterbeat/drizzle/oneOnOneSchema";
import { and, desc, eq, lt, lte, ne, not, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor } from "../../lib/paging";

export type StoredMessage = typeof messages.$inferSelect;

function whereReceived(threadId: ThreadId, readerId: UserId): SQL | undefined {
  return and(eq(messages.threadId, threadId), ne(messages.authorId, readerId));
}

export function makeMessageRepository(db: Database) {
  return {
    /** From any thread. */
    async find(id: MessageId): Promise<StoredMessage | undefined> {
      const [message] = await db.select().from(messages).where(eq(messages.id, id));
      return message;
    },

    list(threadId: ThreadId, cursor: string | undefined): Promise<StoredMessage[]> {
      const before = readCursor(cursor, z.int().positive());
      return db
        .select()
        .from(messages)
        .where(and(eq(messages.threadId, threadId), before ? lt(messages.position, before) : undefined))
        .orderBy(desc(messages.position))
        .limit(PAGE_SIZE + 1);
    },

    /** Adds a message. What it follows is thereby read, and answered if it was a question. */
    async add(message: typeof messages.$inferInsert): Promise<StoredMessage | undefined> {
      const { threadId, authorId, createdAt } = message;
      // First, as its lock on the thread makes the two writers take turns.
      await db.update(threads).set({ activeAt: createdAt }).where(eq(threads.id, threadId));
      await db
        .update(messages)
        .set({ read: true, answered: messages.isQuestion })
        .where(
          and(
            whereReceived(threadId, authorId),
            sql`(not ${messages.read} or ${messages.isQuestion} and not ${messages.answered})`,
          ),
        );
      const [added] = await db.insert(messages).values(message).onConflictDoNothing().returning();
      return added;
    },

    /** False if none was unread. */
    async markRead(readerId: UserId, upTo: StoredMessage): Promise<boolean> {
      const { rowCount } = await db
        .update(messages)
        .set({ read: true })
        .where(
          and(
            whereReceived(upTo.threadId, readerId),
            lte(messages.position, upTo.position),
            not(messages.read),
          ),
        );
      return Boolean(rowCount);
    },

    async removeAllBy(authorId: UserId): Promise<void> {
      await db.delete(messages).where(eq(messages.authorId, authorId));
    },
  };
}
