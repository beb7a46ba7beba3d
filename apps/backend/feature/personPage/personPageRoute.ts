import { periodSchema, personPageSchema, personParamSchema } from "@quarterbeat/contract/personPage";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { PersonPageUsecase } from "./personPageUsecase";

export function makePersonPageRoute(pages: PersonPageUsecase) {
  return new Hono<CompanyEnv>().get(
    "/people/:userId/overview",
    describe("A person's weeks and recognition over a period", 200, personPageSchema),
    takes("param", personParamSchema),
    takes("query", periodSchema),
    async (c) => c.json(await pages.read(c.var.actor, c.req.valid("param").userId, c.req.valid("query"))),
  );
}

export type PersonPageRoute = ReturnType<typeof makePersonPageRoute>;
