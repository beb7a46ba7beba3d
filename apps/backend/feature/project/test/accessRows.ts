import { COLLEAGUES, LEADS, OBSERVERS, TEAM_READERS } from "../../../test/support/accessWorld";
import { rowsOn, UPDATERS } from "../../goal/test/goalRows";
import { addProject, ofTeam, postProject } from "../../goal/test/goals";

const on = rowsOn("projects", ({ manager, team, owner }) =>
  addProject(manager, { ...ofTeam(team.id), leadId: owner.id }),
);

export default [
  ...["/projects", "/tags", "/tags/:tag", "/tags/:tag/items"].map((path) => ({
    route: `GET C${path}`,
    call: (viewer) => viewer.get(path.replace(":tag", "launch")),
    allowed: COLLEAGUES,
  })),
  {
    route: "POST C/projects",
    call: (viewer, { team }) => postProject(viewer, ofTeam(team.id)),
    allowed: LEADS,
    forbidden: [...TEAM_READERS, ...OBSERVERS],
  },
  on("GET", ""),
  on("PATCH", "", { body: () => ({ status: "paused" }), allowed: UPDATERS }),
  on("DELETE", ""),
];
