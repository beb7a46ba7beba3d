import { newId, sessionIdSchema, type UserId } from "@quarterbeat/domain/ids";
import { addTime, DAY, HOUR } from "@quarterbeat/domain/time/instant";

import type { Dependencies } from "../../dependencies";
import { hashToken, randomToken } from "../../infra/secrets";
import { makeSessionRepository, type Session } from "./sessionRepository";

const IDLE_LIFETIME = 90 * DAY;

export function makeSessionUsecase({ db, clock }: Dependencies) {
  const sessions = makeSessionRepository(db);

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

    end: sessions.remove,
    endAll: sessions.removeAll,
  };
}

export type SessionUsecase = ReturnType<typeof makeSessionUsecase>;
