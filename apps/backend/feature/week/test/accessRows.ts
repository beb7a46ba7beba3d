import { OBSERVERS, TEAM_READERS, WRITERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

export default [
  {
    route: "GET C/weeks/:weekStart/people/:userId",
    call: (viewer, { owner }) => viewer.get(`/weeks/${THIS_WEEK}/people/${owner.id}`),
    allowed: TEAM_READERS,
  },
  {
    route: "POST C/weeks/:weekStart/submit",
    call: (viewer) => viewer.post(`/weeks/${THIS_WEEK}/submit`),
    allowed: WRITERS,
    forbidden: OBSERVERS,
  },
];
