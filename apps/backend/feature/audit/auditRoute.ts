import { auditEntrySchema, auditFilterSchema } from "@quarterbeat/contract/audit";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { AuditUsecase } from "./auditUsecase";

export function makeAuditRoute(audit: AuditUsecase) {
  return new Hono<CompanyEnv>().get(
    "/audit-log",
    describe("Changes to roles, privacy, teams and settings, newest first", 200, pageOf(auditEntrySchema)),
    takes("query", auditFilterSchema),
    async (c) => c.json(await audit.list(c.var.actor, c.req.valid("query"))),
  );
}

export type AuditRoute = ReturnType<typeof makeAuditRoute>;
