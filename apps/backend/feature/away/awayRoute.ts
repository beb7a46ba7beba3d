import { awaySchema, markAwaySchema } from "@quarterbeat/contract/away";
import { memberParamSchema } from "@quarterbeat/contract/member";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { AwayUsecase } from "./awayUsecase";

export function makeAwayRoute(away: AwayUsecase) {
  const person = takes("param", memberParamSchema);
  return new Hono<CompanyEnv>()
    .get(
      "/people/:userId/away",
      describe("The weeks that a person is away", 200, awaySchema),
      person,
      async (c) => c.json(await away.read(c.var.actor, c.req.valid("param").userId)),
    )
    .patch(
      "/people/:userId/away",
      describe("Mark a run of weeks as away, or as not", 200, awaySchema),
      person,
      takes("json", markAwaySchema),
      async (c) => c.json(await away.mark(c.var.actor, c.req.valid("param").userId, c.req.valid("json"))),
    );
}

export type AwayRoute = ReturnType<typeof makeAwayRoute>;
