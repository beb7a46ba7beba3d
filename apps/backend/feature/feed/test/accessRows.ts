import { TEAM_READERS } from "../../../test/support/accessWorld";

export default [
  {
    route: "GET C/feed",
    call: (viewer, { team }) => viewer.get(`/feed?teamId=${team.id}`),
    allowed: TEAM_READERS,
  },
];
