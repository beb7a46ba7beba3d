import { COLLEAGUES, LEADS, OBSERVERS, TEAM_READERS } from "../../../test/support/accessWorld";
import { rowsOn } from "../../goal/test/goalRows";
import { addObjective, ofTeam, postObjective } from "../../goal/test/goals";

const teamObjective = ({ manager, team }) => addObjective(manager, ofTeam(team.id));
const on = rowsOn("objectives", teamObjective);

export default [
  { route: "GET C/objectives", call: (viewer) => viewer.get("/objectives"), allowed: COLLEAGUES },
  {
    route: "POST C/objectives",
    call: (viewer, { owner }) => postObjective(viewer, { ownerId: owner.id }),
    allowed: ["owner", ...LEADS],
    forbidden: ["teammate", ...OBSERVERS],
  },
  on("GET", ""),
  on("GET", "/items"),
  on("PATCH", "", { body: () => ({ title: "Changed" }) }),
  on("DELETE", ""),
  on("POST", "/close", { body: () => ({}) }),
  on("POST", "/reopen"),
  {
    route: "POST C/objectives/copy",
    call: async (viewer, world) =>
      viewer.post("/objectives/copy", { objectiveIds: [(await teamObjective(world)).id] }),
    allowed: LEADS,
    forbidden: TEAM_READERS,
  },
];
