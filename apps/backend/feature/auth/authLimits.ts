import type { MakeRateLimit, RateLimit } from "../../infra/rateLimits";

/** Both are counted for each e-mail address, whichever route spends them. */
export function makeAuthLimits(rateLimit: MakeRateLimit): Record<"passwordTries" | "codeMails", RateLimit> {
  return {
    passwordTries: rateLimit({ name: "password-tries", times: 10, perMinutes: 15 }),
    codeMails: rateLimit({ name: "code-mails", times: 6, perMinutes: 60 }),
  };
}
