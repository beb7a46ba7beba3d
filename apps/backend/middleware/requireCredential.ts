import { t } from "@quarterbeat/i18n";
import type { MiddlewareHandler } from "hono";

import type { AccountEnv, SessionEnv } from "../env";
import { Refusal } from "../error";

/** Rejects every API token with 403, and sets `sessionId`. */
export const requireSession: MiddlewareHandler<SessionEnv> = (c, next) => {
  const { credential } = c.var;
  if (credential.kind !== "session") throw new Refusal("forbidden", t("apiToken.errors.sessionRequired"));
  c.set("sessionId", credential.sessionId);
  return next();
};

/** Rejects a read-only API token with 403. `authenticate` applies it to every write. */
export const requireFullAccess: MiddlewareHandler<AccountEnv> = (c, next) => {
  const { credential } = c.var;
  if (credential.kind === "apiToken" && credential.access !== "full")
    throw new Refusal("forbidden", t("apiToken.errors.readOnly"));
  return next();
};
