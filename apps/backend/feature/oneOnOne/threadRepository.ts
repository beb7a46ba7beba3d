import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import type { Person } from "@quarterbeat/contract/fields";
import type { ListedThread, Pair, Thread } from "@quarterbeat/contract/oneOnOne";
import type { ThreadId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { messages, threads } from "@quarterbeat/drizzle/oneOnOneSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, count, desc, eq, exists, inArray, isNull, ne, not, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { takesPart } from "../../access/colleagues";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { byName, whereAfterName } from "../../query/byName";
import { whereBeyond } from "../../query/byTime";
import { isActiveWriter } from "../../query/isActiveWriter";
import { personColumns } from "../../query/personColumns";
import { whereContains } from "../../query/whereContains";

const PREVIEW_LENGTH = 140;

/** The only way to a thread: being one of its two people. No role opens another. */
function whereOwn({ companyId, userId }: Actor): SQL {
  return sql`(${threads.companyId} = ${companyId} and (${threads.managerId} = ${userId} or ${threads.memberId} = ${userId}))`;
}

/** Drops `lastMessage`, for responses that are persisted: idempotent replies and the offline cache. */
export function omitMessageText({ lastMessage, ...thread }: ListedThread): Thread {
  return thread;
}

export function makeThreadRepository(db: Database) {
  function selectOwn(actor: Actor, where: SQL | undefined) {
    const countReceived = (condition: SQL): SQL<number> => sql`(select count(*)::int from ${messages}
      where ${messages.threadId} = ${threads.id} and ${messages.authorId} <> ${actor.userId} and ${condition})`;
    const partnerId = sql`case when ${threads.managerId} = ${actor.userId} then ${threads.memberId} else ${threads.managerId} end`;
    return db
      .select({
        id: threads.id,
        managerId: threads.managerId,
        memberId: threads.memberId,
        activeAt: threads.activeAt,
        partner: personColumns,
        unreadCount: countReceived(not(messages.read)),
        questionCount: countReceived(sql`${messages.isQuestion} and not ${messages.answered}`),
        lastMessage: sql<ListedThread["lastMessage"]>`(
          select json_build_object('authorId', ${messages.authorId}, 'text', left(${messages.text}, ${PREVIEW_LENGTH}))
          from ${messages} where ${messages.threadId} = ${threads.id} order by ${messages.position} desc limit 1)`,
        can: {
          write: sql<boolean>`${takesPart(actor)} and ${isActiveWriter}`,
        },
      })
      .from(threads)
      .innerJoin(members, and(eq(members.companyId, threads.companyId), eq(members.userId, partnerId)))
      .innerJoin(users, eq(users.id, members.userId))
      .where(and(whereOwn(actor), where));
  }

  return {
    async findOwn(actor: Actor, id: ThreadId): Promise<ListedThread | undefined> {
      const [thread] = await selectOwn(actor, eq(threads.id, id));
      return thread;
    },

    async findOwnOf(actor: Actor, { managerId, memberId }: Pair): Promise<ListedThread | undefined> {
      const [thread] = await selectOwn(actor, inArray(members.userId, [managerId, memberId]));
      return thread;
    },

    listOwn(actor: Actor, cursor: string | undefined): Promise<ListedThread[]> {
      return selectOwn(actor, whereBeyond(cursor, "earlier", threads.activeAt, threads.id))
        .orderBy(desc(threads.activeAt), desc(threads.id))
        .limit(PAGE_SIZE + 1);
    },

    /** Omits read-only threads, whose questions cannot be answered. */
    async listWithOpenQuestions(actor: Actor): Promise<Thread[]> {
      const openQuestions = db
        .select({ id: messages.id })
        .from(messages)
        .where(
          and(
            eq(messages.threadId, threads.id),
            ne(messages.authorId, actor.userId),
            messages.isQuestion,
            not(messages.answered),
          ),
        );
      const rows = await selectOwn(actor, and(isActiveWriter, exists(openQuestions)))
        .orderBy(threads.activeAt)
        .limit(PAGE_SIZE);
      return rows.map(omitMessageText);
    },

    async countUnread(actor: Actor): Promise<number> {
      const [unread] = await db
        .select({ count: count() })
        .from(threads)
        .innerJoin(messages, eq(messages.threadId, threads.id))
        .where(and(whereOwn(actor), ne(messages.authorId, actor.userId), not(messages.read)));
      return unread?.count ?? 0;
    },

    /** `among` is a condition on `members`. */
    listPeople(actor: Actor, among: SQL, { q, cursor }: DirectoryFilter): Promise<Person[]> {
      return db
        .select(personColumns)
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(
          and(
            eq(members.companyId, actor.companyId),
            among,
            isNull(members.deactivatedAt),
            whereContains(q, users.name),
            whereAfterName(cursor),
          ),
        )
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
    },

    /** False if its id is taken, or the two have a thread already. */
    async add(thread: typeof threads.$inferInsert): Promise<boolean> {
      const { rowCount } = await db.insert(threads).values(thread).onConflictDoNothing();
      return rowCount === 1;
    },
  };
}
