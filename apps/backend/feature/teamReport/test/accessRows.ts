import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

export default [
  {
    route: "GET C/weeks/:weekStart/teams/:teamId",
    call: (viewer, { team }) => viewer.get(`/weeks/${THIS_WEEK}/teams/${team.id}`),
    allowed: [...LEADS, "observer"],
    forbidden: TEAM_READERS,
  },
];
