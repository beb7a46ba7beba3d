import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { mailedCodes, sessions, signUps } from "@quarterbeat/drizzle/accountSchema";
import { idempotencyKeys, rateLimits } from "@quarterbeat/drizzle/requestSchema";
import { lt } from "drizzle-orm";

import type { Dependencies } from "../../dependencies";
import type { JobHandler } from "../../infra/jobs/job";

export function makeHousekeepingJobs({ db, clock }: Dependencies): JobHandler[] {
  async function removeExpired(): Promise<void> {
    const now = clock.now();
    await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(signUps).where(lt(signUps.createdAt, addTime(now, -7 * DAY)));
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, addTime(now, -30 * DAY)));
    // The rate limiter keeps the machine's time, not the injected clock's.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  }

  return [{ name: "removeExpired", cron: "17 * * * *", run: removeExpired }];
}
