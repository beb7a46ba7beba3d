import type { Push, PushDevice, PushId } from "@quarterbeat/contract/push";
import type { SessionId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { sessions } from "@quarterbeat/drizzle/accountSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { pushDevices, pushes } from "@quarterbeat/drizzle/pushSchema";
import { and, eq, gt, inArray, isNull, lt, or } from "drizzle-orm";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import type { Delivery } from "../../infra/push/pushRelay";
import { isOfMember } from "../../query/isOfMember";

const push = { title: pushes.title, body: pushes.body, path: pushes.path };
const device = { platform: pushDevices.platform, token: pushDevices.token, appId: pushDevices.appId };
const isStillMember = and(isOfMember(pushes), isNull(members.deactivatedAt));

export function makePushRepository(db: Database) {
  return {
    async add(rows: (typeof pushes.$inferInsert)[]): Promise<void> {
      await db.insert(pushes).values(rows);
    },

    async find(userId: UserId, id: PushId): Promise<Push | undefined> {
      const [found] = await db
        .select(push)
        .from(pushes)
        .innerJoin(members, isStillMember)
        .where(and(eq(pushes.id, id), eq(pushes.userId, userId)));
      return found;
    },

    /** Each of these pushes, for each phone on which its person is signed in. */
    listDeliveries(ids: PushId[], now: Instant): Promise<Delivery[]> {
      return db
        .select({ push, device })
        .from(pushes)
        .innerJoin(members, isStillMember)
        .innerJoin(sessions, and(eq(sessions.userId, pushes.userId), gt(sessions.expiresAt, now)))
        .innerJoin(pushDevices, eq(pushDevices.sessionId, sessions.id))
        .where(isAnyOf(pushes.id, ids))
        .orderBy(pushes.id);
    },

    async removeBefore(instant: Instant): Promise<void> {
      await db.delete(pushes).where(lt(pushes.createdAt, instant));
    },

    /** A phone belongs to whoever signed in on it last, also if the one before signed out offline. */
    async saveDevice(sessionId: SessionId, phone: PushDevice): Promise<void> {
      await db
        .delete(pushDevices)
        .where(or(eq(pushDevices.sessionId, sessionId), eq(pushDevices.token, phone.token)));
      await db
        .insert(pushDevices)
        .values({ sessionId, ...phone })
        .onConflictDoNothing();
    },

    async hasDevice(sessionId: SessionId): Promise<boolean> {
      return (await db.$count(pushDevices, eq(pushDevices.sessionId, sessionId))) > 0;
    },

    async removeDevices(tokens: string[]): Promise<void> {
      await db.delete(pushDevices).where(inArray(pushDevices.token, tokens));
    },
  };
}
