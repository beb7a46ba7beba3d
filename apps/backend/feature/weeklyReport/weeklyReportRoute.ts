import { weekParamSchema } from "@quarterbeat/contract/week";
import { weeklyReportQuerySchema, weeklyReportSchema } from "@quarterbeat/contract/weeklyReport";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { CompileReport } from "./compileReport";
import type { PreviewUsecase } from "./previewUsecase";

export function makeWeeklyReportRoute(compile: CompileReport, preview: PreviewUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/weekly-reports/:weekStart",
      describe("The compiled report of the company or of a team", 200, weeklyReportSchema),
      takes("param", weekParamSchema),
      takes("query", weeklyReportQuerySchema),
      async (c) =>
        c.json(await compile(c.var.actor, c.req.valid("param").weekStart, c.req.valid("query").teamId)),
    )
    .post("/weekly-reports/preview", describe("Mail oneself the weekly e-mail now", 202), async (c) => {
      await preview.request(c.var.actor);
      return c.json({}, 202);
    });
}

export type WeeklyReportRoute = ReturnType<typeof makeWeeklyReportRoute>;
