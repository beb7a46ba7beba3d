import { OBSERVERS, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";
import { TEAM_WRITERS, upvote } from "../../comment/test/feedback";

export default [
  {
    route: "GET C/upvotes",
    call: (viewer, { owner }) => viewer.get(`/upvotes?toId=${owner.id}&first=${THIS_WEEK}&last=${THIS_WEEK}`),
    allowed: TEAM_READERS,
  },
  {
    route: "POST C/upvotes",
    call: (viewer, { owner, teammate }) => upvote(viewer, viewer === owner ? teammate : owner),
    allowed: TEAM_WRITERS,
    forbidden: OBSERVERS,
  },
];
