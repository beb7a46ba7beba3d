import type { User } from "@quarterbeat/contract/account";
import type { MiddlewareHandler } from "hono";

import type { Dependencies } from "../dependencies";
import type { AccountEnv, Credential } from "../env";
import { Refusal } from "../error";
import { API_TOKEN_PREFIX, makeApiTokenUsecase } from "../feature/apiToken/apiTokenUsecase";
import { makeSessionUsecase } from "../feature/auth/sessionUsecase";
import { requireFullAccess } from "./requireCredential";

const READ_METHODS = ["GET", "HEAD"];

/** Accepts a session token or an API token as the bearer token. */
export function authenticate(dependencies: Dependencies): MiddlewareHandler<AccountEnv> {
  const sessions = makeSessionUsecase(dependencies);
  const apiTokens = makeApiTokenUsecase(dependencies);

  async function findCaller(token: string): Promise<{ user: User; credential: Credential } | undefined> {
    if (token.startsWith(API_TOKEN_PREFIX)) {
      const grant = await apiTokens.authenticate(token);
      return grant && { user: grant.user, credential: { kind: "apiToken", access: grant.access } };
    }
    const session = await sessions.resume(token);
    return session && { user: session.user, credential: { kind: "session", sessionId: session.id } };
  }

  return async (c, next) => {
    const token = c.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await findCaller(token));
    if (!caller) throw new Refusal("unauthenticated");
    c.set("user", caller.user);
    c.set("credential", caller.credential);
    return READ_METHODS.includes(c.req.method) ? next() : requireFullAccess(c, next);
  };
}
