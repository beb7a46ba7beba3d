import { pageOf } from "@quarterbeat/contract/page";
import { createTeamSchema, teamSchema } from "@quarterbeat/contract/team";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { TeamUsecase } from "./teamUsecase";

export function makeTeamRoute(teams: TeamUsecase) {
  return new Hono<CompanyEnv>()
    .get("/teams", describe("The teams that you can see", 200, pageOf(teamSchema)), (c) =>
      c.json(teams.list(c.var.actor)),
    )
    .post("/teams", describe("Create a team", 201, teamSchema), takes("json", createTeamSchema), async (c) =>
      created(c, await teams.create(c.var.actor, c.req.valid("json"))),
    );
}

export type TeamRoute = ReturnType<typeof makeTeamRoute>;
