import { deviceParamSchema, deviceSchema } from "@quarterbeat/contract/account";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { SessionUsecase } from "./sessionUsecase";

export function makeDeviceRoute(sessions: SessionUsecase) {
  return new Hono<AccountEnv>()
    .post("/auth/sign-out", describe("Sign out", 204), requireSession, async (c) => {
      await sessions.end(c.var.user.id, c.var.sessionId);
      return c.body(null, 204);
    })
    .get(
      "/me/sessions",
      describe("The devices that you are signed in on", 200, pageOf(deviceSchema)),
      requireSession,
      takes("query", pageQuerySchema),
      async (c) => c.json(await sessions.list(c.var.user.id, c.var.sessionId, c.req.valid("query"))),
    )
    .delete("/me/sessions", describe("Sign out every other device", 204), requireSession, async (c) => {
      await sessions.endAll(c.var.user.id, c.var.sessionId);
      return c.body(null, 204);
    })
    .delete(
      "/me/sessions/:id",
      describe("Sign out a device", 204),
      requireSession,
      takes("param", deviceParamSchema),
      async (c) => {
        await sessions.end(c.var.user.id, c.req.valid("param").id);
        return c.body(null, 204);
      },
    );
}

export type DeviceRoute = ReturnType<typeof makeDeviceRoute>;
