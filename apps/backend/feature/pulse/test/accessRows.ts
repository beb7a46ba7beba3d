import { COLLEAGUES, OBSERVERS, WRITERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

export default [
  {
    route: "PUT C/weeks/:weekStart/pulse/:questionId",
    call: async (viewer, { owner }) =>
      viewer.put(`/weeks/${THIS_WEEK}/pulse/${(await owner.week()).pulse[0].questionId}`, { stars: 4 }),
    allowed: WRITERS,
    forbidden: OBSERVERS,
  },
  { route: "GET C/pulse/readers", call: (viewer) => viewer.get("/pulse/readers"), allowed: COLLEAGUES },
];
