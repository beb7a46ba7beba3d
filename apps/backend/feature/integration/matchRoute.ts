import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import {
  integrationParamSchema,
  matchAccountsSchema,
  trackerAccountSchema,
} from "@quarterbeat/contract/integration";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { MatchUsecase } from "./matchUsecase";

export function makeMatchRoute(matches: MatchUsecase) {
  const id = takes("param", integrationParamSchema);
  return new Hono<CompanyEnv>()
    .get(
      "/integrations/:id/accounts",
      describe("The assignees of the issues read, and who each is", 200, pageOf(trackerAccountSchema)),
      id,
      takes("query", directoryQuerySchema),
      async (c) => c.json(await matches.list(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .patch(
      "/integrations/:id/accounts",
      describe("Match accounts to people", 204),
      id,
      takes("json", matchAccountsSchema),
      async (c) => {
        await matches.match(c.var.actor, c.req.valid("param").id, c.req.valid("json").matches);
        return c.body(null, 204);
      },
    );
}

export type MatchRoute = ReturnType<typeof makeMatchRoute>;
