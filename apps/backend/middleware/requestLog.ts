import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";

import type { Logger } from "../infra/logger";

/** Logs the route's pattern, never its path or query: those can hold tokens and people's words. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const ms = Math.round(performance.now() - start);
    logger.info({ method: c.req.method, route: routePath(c), status: c.res.status, ms }, "request");
  };
}
