import { randomInt } from "node:crypto";

import { LIMITS } from "@quarterbeat/domain/limits";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { mailedCodes } from "@quarterbeat/drizzle/accountSchema";
import { and, eq, gt } from "drizzle-orm";

import type { Dependencies } from "../../dependencies";
import { RateLimited, Refusal } from "../../error";

type CodePurpose = typeof mailedCodes.$inferSelect.purpose;

/** Six-digit codes that prove that someone reads an address's mail. */
export function makeMailedCodes({ db, clock, sign, rateLimit }: Dependencies) {
  const tries = rateLimit({
    name: "code-tries",
    times: LIMITS.codeTries,
    perMinutes: 4 * LIMITS.codeMinutes,
  });
  const triesADay = rateLimit({ name: "code-tries-day", times: 40, perMinutes: 24 * 60 });

  return {
    /** Replaces the address's earlier code for this purpose. */
    async issue(email: string, purpose: CodePurpose): Promise<string> {
      const code = String(randomInt(1_000_000)).padStart(6, "0");
      const fresh = {
        codeHash: sign(purpose, `${email} ${code}`),
        expiresAt: addTime(clock.now(), LIMITS.codeMinutes * MINUTE),
      };
      await db
        .insert(mailedCodes)
        .values({ email, purpose, ...fresh })
        .onConflictDoUpdate({ target: [mailedCodes.email, mailedCodes.purpose], set: fresh });
      await tries.reset(`${purpose} ${email}`);
      return code;
    },

    /** Uses the code up, or refuses. A refusal is the same whether or not a code was ever sent. */
    async redeem(email: string, purpose: CodePurpose, code: string): Promise<void> {
      await triesADay.spend(email);
      await tries.spend(`${purpose} ${email}`).catch((error: unknown) => {
        throw error instanceof RateLimited ? new Refusal("invalid_code") : error;
      });
      const { rowCount } = await db
        .delete(mailedCodes)
        .where(
          and(
            eq(mailedCodes.email, email),
            eq(mailedCodes.codeHash, sign(purpose, `${email} ${code}`)),
            gt(mailedCodes.expiresAt, clock.now()),
          ),
        );
      if (rowCount !== 1) throw new Refusal("invalid_code");
    },
  };
}
