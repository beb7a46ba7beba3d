import { healthWeightsSchema } from "@quarterbeat/contract/health";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { HealthWeightsUsecase } from "./healthWeightsUsecase";

export function makeHealthWeightsRoute(weights: HealthWeightsUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/health-weights",
      describe("How much each part of the health score counts", 200, healthWeightsSchema),
      async (c) => c.json(await weights.read(c.var.actor)),
    )
    .put(
      "/health-weights",
      describe("Set the weights, which must add up to 100", 200, healthWeightsSchema),
      takes("json", healthWeightsSchema),
      async (c) => c.json(await weights.set(c.var.actor, c.req.valid("json"))),
    );
}

export type HealthWeightsRoute = ReturnType<typeof makeHealthWeightsRoute>;
