import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { teamReportParamSchema, teamReportRowSchema } from "@quarterbeat/contract/teamReport";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { TeamReportUsecase } from "./teamReportUsecase";

export function makeTeamReportRoute(teamReports: TeamReportUsecase) {
  return new Hono<CompanyEnv>().get(
    "/weeks/:weekStart/teams/:teamId",
    describe("Who in a team has submitted, is missing or is late", 200, pageOf(teamReportRowSchema)),
    takes("param", teamReportParamSchema),
    takes("query", pageQuerySchema),
    async (c) => {
      const { teamId, weekStart } = c.req.valid("param");
      return c.json(await teamReports.read(c.var.actor, teamId, weekStart, c.req.valid("query")));
    },
  );
}

export type TeamReportRoute = ReturnType<typeof makeTeamReportRoute>;
