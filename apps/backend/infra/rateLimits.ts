import { t } from "@quarterbeat/i18n";
import type pg from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { RateLimited } from "../error";
import { hashToken } from "./secrets";

type Rate = { name: string; times: number; perMinutes: number; message?: string };

export type RateLimit = {
  /** Counts uses by `key`, and throws `RateLimited` past the limit. A rollback does not undo the count. */
  spend(key: string, times?: number): Promise<void>;
  countRemaining(key: string): Promise<number>;
  reset(key: string): Promise<void>;
};

export type MakeRateLimit = (rate: Rate) => RateLimit;

export function rateLimitsOn(pool: pg.Pool): MakeRateLimit {
  return (rate) => {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rate.name,
      points: rate.times,
      duration: rate.perMinutes * 60,
    });
    return {
      async spend(key, times = 1) {
        const { consumedPoints, msBeforeNext } = await limiter.penalty(hashToken(key), times);
        if (consumedPoints <= rate.times) return;
        // A batch that is turned down must not use up what a smaller one could still have.
        if (times > 1) await limiter.reward(hashToken(key), times);
        const seconds = Math.ceil(msBeforeNext / 1000);
        throw new RateLimited(
          seconds,
          rate.message ?? t("errors.tryAgainIn", { count: Math.ceil(seconds / 60) }),
        );
      },
      async countRemaining(key) {
        return (await limiter.get(hashToken(key)))?.remainingPoints ?? rate.times;
      },
      async reset(key) {
        await limiter.delete(hashToken(key));
      },
    };
  };
}
