import { COLLEAGUES, LEADS } from "../../../test/support/accessWorld";

export default [
  {
    route: "GET C/health-weights",
    call: (viewer) => viewer.get("/health-weights"),
    allowed: LEADS,
    forbidden: COLLEAGUES,
  },
  {
    route: "PUT C/health-weights",
    call: (viewer) =>
      viewer.put("/health-weights", { objectives: 25, happiness: 25, submission: 25, overdue: 25 }),
    allowed: ["admin"],
    forbidden: COLLEAGUES,
  },
];
