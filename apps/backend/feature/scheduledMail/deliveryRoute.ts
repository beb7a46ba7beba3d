import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { deliveryTotalsSchema, mailFailureSchema } from "@quarterbeat/contract/reminder";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { DeliveryUsecase } from "./deliveryUsecase";

export function makeDeliveryRoute(delivery: DeliveryUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/mail-delivery",
      describe("How much recent scheduled mail was sent, and how much failed", 200, deliveryTotalsSchema),
      async (c) => c.json(await delivery.count(c.var.actor)),
    )
    .get(
      "/mail-delivery/failures",
      describe("Recent scheduled mail that has not got through", 200, pageOf(mailFailureSchema)),
      takes("query", pageQuerySchema),
      async (c) => c.json(await delivery.listFailures(c.var.actor, c.req.valid("query"))),
    )
    .post("/mail-delivery/retry", describe("Try failing mail again now", 202), async (c) => {
      await delivery.retry(c.var.actor);
      return c.json({}, 202);
    });
}

export type DeliveryRoute = ReturnType<typeof makeDeliveryRoute>;
