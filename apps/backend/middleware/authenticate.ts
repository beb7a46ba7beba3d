import type { MiddlewareHandler } from "hono";

import type { Dependencies } from "../dependencies";
import type { AccountEnv } from "../env";
import { Refusal } from "../error";
import { makeSessionUsecase } from "../feature/auth/sessionUsecase";

export function authenticate(dependencies: Dependencies): MiddlewareHandler<AccountEnv> {
  const sessions = makeSessionUsecase(dependencies);
  return async (c, next) => {
    const token = c.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await sessions.resume(token));
    if (!session) throw new Refusal("unauthenticated");
    c.set("user", session.user);
    c.set("sessionId", session.id);
    await next();
  };
}
