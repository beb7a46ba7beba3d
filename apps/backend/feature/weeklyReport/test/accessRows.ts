import { COLLEAGUES, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

export default [
  {
    route: "GET C/weekly-reports/:weekStart",
    call: (viewer, { team }) => viewer.get(`/weekly-reports/${THIS_WEEK}?teamId=${team.id}`),
    allowed: TEAM_READERS,
  },
  {
    route: "POST C/weekly-reports/preview",
    call: (viewer) => viewer.post("/weekly-reports/preview"),
    allowed: ["admin"],
    forbidden: COLLEAGUES,
  },
];
