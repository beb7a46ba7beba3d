import { pushDeviceSchema, pushIdSchema, receivedPushSchema } from "@quarterbeat/contract/push";
import { Hono } from "hono";
import { z } from "zod";

import type { AccountEnv, CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { PushUsecase } from "./pushUsecase";

export function makePushRoute(push: PushUsecase) {
  return new Hono<AccountEnv>()
    .put(
      "/me/push-device",
      describe("Get pushes on this phone, until it signs out", 204),
      requireSession,
      takes("json", pushDeviceSchema),
      async (c) => {
        await push.register(c.var.sessionId, c.req.valid("json"));
        return c.body(null, 204);
      },
    )
    .get(
      "/me/pushes/:id",
      describe("The push that a live event named", 200, receivedPushSchema),
      requireSession,
      takes("param", z.object({ id: pushIdSchema })),
      async (c) => c.json(await push.receive(c.var.user.id, c.var.sessionId, c.req.valid("param").id)),
    );
}

export function makeTestPushRoute(push: PushUsecase) {
  return new Hono<CompanyEnv>().post(
    "/test-push",
    describe("Send yourself a test notification", 202),
    async (c) => {
      await push.sendTest(c.var.actor);
      return c.json({}, 202);
    },
  );
}

export type PushRoute = ReturnType<typeof makePushRoute>;
export type TestPushRoute = ReturnType<typeof makeTestPushRoute>;
