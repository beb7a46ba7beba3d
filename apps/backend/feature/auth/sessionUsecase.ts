import { type Device, deviceParamSchema } from "@quarterbeat/contract/account";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import { newId, type SessionId, sessionIdSchema, type UserId } from "@quarterbeat/domain/ids";
import { addTime, DAY, HOUR } from "@quarterbeat/domain/time/instant";

import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeSignal } from "../../infra/live/signal";
import { hashToken, randomToken } from "../../infra/secrets";
import { readCursor, toPage } from "../../lib/paging";
import { describeDevice } from "./describeDevice";
import { makeSessionRepository, type Session } from "./sessionRepository";

const IDLE_LIFETIME = 90 * DAY;

export function makeSessionUsecase({ db, clock }: Dependencies) {
  const sessions = makeSessionRepository(db);
  const signal = makeSignal(db);

  return {
    /** Gives the token. Only its hash is kept. */
    async begin(userId: UserId, userAgent: string): Promise<string> {
      const token = randomToken();
      const now = clock.now();
      await sessions.add({
        id: newId(sessionIdSchema),
        userId,
        tokenHash: hashToken(token),
        userAgent: userAgent.slice(0, 400),
        createdAt: now,
        lastSeenAt: now,
        expiresAt: addTime(now, IDLE_LIFETIME),
      });
      return token;
    },

    async resume(token: string): Promise<Session | undefined> {
      const session = await sessions.find(hashToken(token));
      const now = clock.now();
      if (!session || session.expiresAt <= now) return undefined;
      if (session.lastSeenAt < addTime(now, -HOUR)) {
        await sessions.extend(session.id, { lastSeenAt: now, expiresAt: addTime(now, IDLE_LIFETIME) });
      }
      return session;
    },

    async list(userId: UserId, currentId: SessionId, { cursor }: PageQuery): Promise<Page<Device>> {
      const rows = await sessions.list(userId, clock.now(), readCursor(cursor, deviceParamSchema)?.id);
      const devices = rows.map(({ id, userAgent, createdAt, lastSeenAt }) => ({
        id,
        ...describeDevice(userAgent),
        isCurrent: id === currentId,
        createdAt,
        lastSeenAt,
      }));
      return toPage(devices, ({ id }) => ({ id }));
    },

    async end(userId: UserId, id: SessionId): Promise<void> {
      orNotFound(await sessions.remove(userId, id));
      await signal({ kind: "signedOut", userId });
    },

    async endAll(userId: UserId, except?: SessionId): Promise<void> {
      await sessions.removeAll(userId, except);
      await signal({ kind: "signedOut", userId });
    },
  };
}

export type SessionUsecase = ReturnType<typeof makeSessionUsecase>;
