import { COLLEAGUES, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";
import { review } from "../../comment/test/feedback";

export default [
  { route: "GET C/review-queue", call: (viewer) => viewer.get("/review-queue"), allowed: COLLEAGUES },
  {
    route: "GET C/weeks/:weekStart/people/:userId/review",
    call: (viewer, { owner }) => viewer.get(`/weeks/${THIS_WEEK}/people/${owner.id}/review`),
    allowed: TEAM_READERS,
  },
  {
    route: "PUT C/weeks/:weekStart/people/:userId/review",
    call: (viewer, { owner }) => review(viewer, owner),
    allowed: ["manager", "managerAbove"],
    forbidden: TEAM_READERS,
  },
];
