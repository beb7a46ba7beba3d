import { companySettingsSchema, editCompanySchema, setupSchema } from "@quarterbeat/contract/company";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { CompanyUsecase } from "./companyUsecase";

export function makeCompanyRoute(company: CompanyUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/settings",
      describe("The company's name and business year", 200, companySettingsSchema),
      async (c) => c.json(await company.readSettings(c.var.actor)),
    )
    .patch(
      "/settings",
      describe("Change the company's name or business year", 200, companySettingsSchema),
      takes("json", editCompanySchema),
      async (c) => c.json(await company.editSettings(c.var.actor, c.req.valid("json"))),
    )
    .get("/setup", describe("How far a new company's set-up has come", 200, setupSchema), async (c) =>
      c.json(await company.readSetup(c.var.actor)),
    )
    .delete("/setup", describe("Put the set-up checklist away", 204), async (c) => {
      await company.dismissSetup(c.var.actor);
      return c.body(null, 204);
    });
}

export type CompanyRoute = ReturnType<typeof makeCompanyRoute>;
