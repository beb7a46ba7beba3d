import { getConnInfo } from "@hono/node-server/conninfo";
import type { MiddlewareHandler } from "hono";

import type { PublicEnv } from "../env";

/** Believes only as many entries of X-Forwarded-For as the operator has proxies. */
export function findClientAddress(trustedHops: number): MiddlewareHandler<PublicEnv> {
  return (c, next) => {
    const peer = getConnInfo(c).remote.address ?? "";
    const forwarded =
      trustedHops > 0 ? c.req.header("X-Forwarded-For")?.split(",").at(-trustedHops) : undefined;
    c.set("clientAddress", forwarded?.trim() ?? peer);
    return next();
  };
}
