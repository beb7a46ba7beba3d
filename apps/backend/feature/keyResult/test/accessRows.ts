import { randomUUID } from "node:crypto";

import { COLLEAGUES, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";
import { rowsOn, UPDATERS } from "../../goal/test/goalRows";
import { addKeyResult, addObjective, checkIn, ofTeam, QUARTER } from "../../goal/test/goals";

const objective = ({ manager, team }) => addObjective(manager, ofTeam(team.id));
const keyResult = async (world) =>
  addKeyResult(world.manager, await objective(world), { ownerId: world.owner.id });
const onObjective = rowsOn("objectives", objective);
const onKeyResult = rowsOn("key-results", keyResult);
const onCheckIn = rowsOn("check-ins", async (world) => checkIn(world.owner, await keyResult(world), 5));

export default [
  {
    route: "GET C/key-results",
    call: (viewer) => viewer.get(`/key-results?quarter=${QUARTER}`),
    allowed: COLLEAGUES,
  },
  onObjective("POST", "/key-results", {
    body: () => ({ id: randomUUID(), title: "More", startValue: 0, targetValue: 1 }),
  }),
  onObjective("GET", "/check-ins"),
  onKeyResult("PATCH", "", { body: () => ({ targetValue: 5 }) }),
  onKeyResult("DELETE", ""),
  onKeyResult("POST", "/check-ins", { body: () => ({ id: randomUUID(), value: 5 }), allowed: UPDATERS }),
  onCheckIn("PATCH", "", { body: () => ({ value: 6 }), allowed: UPDATERS }),
  onCheckIn("DELETE", "", { allowed: UPDATERS }),
  {
    route: "GET C/weeks/:weekStart/teams/:teamId/key-results",
    call: (viewer, { team }) => viewer.get(`/weeks/${THIS_WEEK}/teams/${team.id}/key-results`),
    allowed: TEAM_READERS,
  },
  {
    route: "GET C/weeks/:weekStart/people/:userId/check-ins",
    call: (viewer, { owner }) => viewer.get(`/weeks/${THIS_WEEK}/people/${owner.id}/check-ins`),
    allowed: TEAM_READERS,
  },
];
