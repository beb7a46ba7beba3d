import { pageOf } from "@quarterbeat/contract/page";
import {
  archiveTeamSchema,
  createdTeamSchema,
  createTeamSchema,
  editTeamSchema,
  headcountSchema,
  teamParamSchema,
  teamSchema,
} from "@quarterbeat/contract/team";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { ArchiveUsecase } from "./archiveUsecase";
import type { TeamUsecase } from "./teamUsecase";

export function makeTeamRoute(teams: TeamUsecase, archive: ArchiveUsecase) {
  const team = takes("param", teamParamSchema);
  return new Hono<CompanyEnv>()
    .get("/teams", describe("The teams that you can see", 200, pageOf(teamSchema)), (c) =>
      c.json(teams.list(c.var.actor)),
    )
    .get("/headcounts", describe("Each team's size and managers", 200, pageOf(headcountSchema)), async (c) =>
      c.json(await teams.listHeadcounts(c.var.actor)),
    )
    .post(
      "/teams",
      describe("Create a team", 201, createdTeamSchema),
      takes("json", createTeamSchema),
      async (c) => created(c, await teams.create(c.var.actor, c.req.valid("json"))),
    )
    .patch(
      "/teams/:id",
      describe("Rename or move a team, or change who sees it", 200, teamSchema),
      team,
      takes("json", editTeamSchema),
      async (c) => c.json(await teams.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .post(
      "/teams/:id/archive",
      describe("Archive a team, with its history", 200, teamSchema),
      team,
      takes("json", archiveTeamSchema),
      async (c) => c.json(await archive.archive(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .post("/teams/:id/restore", describe("Bring an archived team back", 200, teamSchema), team, async (c) =>
      c.json(await archive.restore(c.var.actor, c.req.valid("param").id)),
    );
}

export type TeamRoute = ReturnType<typeof makeTeamRoute>;
