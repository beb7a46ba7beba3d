import { pageOf } from "@quarterbeat/contract/page";
import {
  teamReportQuerySchema,
  teamReportRowSchema,
  teamScopeSchema,
  teamSummarySchema,
} from "@quarterbeat/contract/teamReport";
import { weekParamSchema } from "@quarterbeat/contract/week";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { TeamReportUsecase } from "./teamReportUsecase";

export function makeTeamReportRoute(teamReports: TeamReportUsecase) {
  const week = takes("param", weekParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/weeks/:weekStart/team-report",
      describe("Who has submitted, is missing or needs help, by name", 200, pageOf(teamReportRowSchema)),
      week,
      takes("query", teamReportQuerySchema),
      async (c) =>
        c.json(await teamReports.list(c.var.actor, c.req.valid("param").weekStart, c.req.valid("query"))),
    )
    .get(
      "/weeks/:weekStart/team-report/summary",
      describe("The Team report's totals", 200, teamSummarySchema),
      week,
      takes("query", teamScopeSchema),
      async (c) =>
        c.json(
          await teamReports.summarise(c.var.actor, c.req.valid("param").weekStart, c.req.valid("query")),
        ),
    );
}

export type TeamReportRoute = ReturnType<typeof makeTeamReportRoute>;
