import { crashReportSchema } from "@quarterbeat/contract/crash";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { PublicEnv } from "../../env";
import { describe, takes } from "../../lib/route";

export function makeCrashRoute({ logger, rateLimit }: Dependencies) {
  const byAddress = rateLimit({ name: "crash-address", times: 100, perMinutes: 15 });

  return new Hono<PublicEnv>().post(
    "/crash-reports",
    describe("Put an error of the web app in the server's log", 204),
    takes("json", crashReportSchema),
    async (c) => {
      await byAddress.spend(c.var.clientAddress);
      logger.warn({ crash: c.req.valid("json") }, "the web app failed");
      return c.body(null, 204);
    },
  );
}

export type CrashRoute = ReturnType<typeof makeCrashRoute>;
