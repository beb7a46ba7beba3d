import { companySchema, createCompanySchema } from "@quarterbeat/contract/company";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { FoundingUsecase } from "./foundingUsecase";

export function makeFoundingRoute(founding: FoundingUsecase) {
  return new Hono<AccountEnv>().post(
    "/companies",
    describe("Create a company, as its first admin", 201, companySchema),
    takes("json", createCompanySchema),
    async (c) => created(c, await founding.create(c.var.user, c.req.valid("json"))),
  );
}

export type FoundingRoute = ReturnType<typeof makeFoundingRoute>;
