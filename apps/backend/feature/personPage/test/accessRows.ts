import { TEAM_READERS } from "../../../test/support/accessWorld";
import { LAST_WEEK, THIS_WEEK } from "../../../test/support/testServer";

export default [
  {
    route: "GET C/people/:userId/overview",
    call: (viewer, { owner }) =>
      viewer.get(`/people/${owner.id}/overview?first=${LAST_WEEK}&last=${THIS_WEEK}`),
    allowed: TEAM_READERS,
  },
];
