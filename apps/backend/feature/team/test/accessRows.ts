import { randomUUID } from "node:crypto";

import { COLLEAGUES, TEAM_READERS } from "../../../test/support/accessWorld";
import { forAdmins } from "../../../test/support/forAdmins";

export default [
  { route: "GET C/teams", call: (viewer) => viewer.get("/teams"), allowed: COLLEAGUES },
  forAdmins("GET C/headcounts", (viewer) => viewer.get("/headcounts")),
  forAdmins("POST C/teams", (viewer) =>
    viewer.post("/teams", { id: randomUUID(), name: "New", visibility: "company" }),
  ),
  forAdmins(
    "PATCH C/teams/:id",
    (viewer, { team }) => viewer.patch(`/teams/${team.id}`, { name: "New" }),
    TEAM_READERS,
  ),
  forAdmins(
    "POST C/teams/:id/archive",
    (viewer, { team, division }) => viewer.post(`/teams/${team.id}/archive`, { moveToTeamId: division.id }),
    TEAM_READERS,
  ),
  forAdmins(
    "POST C/teams/:id/restore",
    (viewer, { team }) => viewer.post(`/teams/${team.id}/restore`),
    TEAM_READERS,
  ),
];
