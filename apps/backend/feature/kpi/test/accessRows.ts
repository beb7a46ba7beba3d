import { COLLEAGUES, LEADS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";
import { rowsOn, UPDATERS } from "../../goal/test/goalRows";
import { addKpi, ofCompany, ofTeam, postKpi } from "../../goal/test/goals";

const on = rowsOn("kpis", ({ manager, team, owner }) =>
  addKpi(manager, { ...ofTeam(team.id), leadId: owner.id }),
);
const thisWeek = { path: `/values/${THIS_WEEK}`, allowed: UPDATERS };

export default [
  { route: "GET C/kpis", call: (viewer) => viewer.get("/kpis"), allowed: COLLEAGUES },
  {
    route: "POST C/kpis",
    call: (viewer, { company }) => postKpi(viewer, ofCompany(company)),
    allowed: LEADS,
    forbidden: COLLEAGUES,
  },
  on("GET", ""),
  on("GET", "/values"),
  on("PATCH", "", { body: () => ({ target: 20 }) }),
  on("DELETE", ""),
  on("PUT", "/values/:weekStart", { ...thisWeek, body: () => ({ value: 8 }) }),
  on("DELETE", "/values/:weekStart", thisWeek),
];
