import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

export default ["team-report", "team-report/summary"].map((path) => ({
  route: `GET C/weeks/:weekStart/${path}`,
  call: (viewer, { team }) => viewer.get(`/weeks/${THIS_WEEK}/${path}?teamId=${team.id}`),
  allowed: [...LEADS, "observer"],
  forbidden: TEAM_READERS,
}));
