import {
  closeObjectiveSchema,
  copiesSchema,
  copyObjectivesSchema,
  objectiveParamSchema,
  objectiveSchema,
} from "@quarterbeat/contract/objective";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { QuarterEndUsecase } from "./quarterEndUsecase";

export function makeQuarterEndRoute(quarterEnd: QuarterEndUsecase) {
  const id = takes("param", objectiveParamSchema);

  return new Hono<CompanyEnv>()
    .post(
      "/objectives/:id/close",
      describe("Close an objective, with what was learnt", 200, objectiveSchema),
      id,
      takes("json", closeObjectiveSchema),
      async (c) =>
        c.json(await quarterEnd.close(c.var.actor, c.req.valid("param").id, c.req.valid("json").note)),
    )
    .post(
      "/objectives/:id/reopen",
      describe("Reopen a closed objective", 200, objectiveSchema),
      id,
      async (c) => c.json(await quarterEnd.reopen(c.var.actor, c.req.valid("param").id)),
    )
    .post(
      "/objectives/copy",
      describe("Copy objectives to their next quarter", 200, copiesSchema),
      takes("json", copyObjectivesSchema),
      async (c) => c.json(await quarterEnd.copy(c.var.actor, c.req.valid("json").objectiveIds)),
    );
}

export type QuarterEndRoute = ReturnType<typeof makeQuarterEndRoute>;
