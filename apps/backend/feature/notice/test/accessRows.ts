import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  {
    route: "GET C/notification-preferences",
    call: (viewer) => viewer.get("/notification-preferences"),
    allowed: COLLEAGUES,
  },
  {
    route: "PATCH C/notification-preferences/:kind",
    call: (viewer) => viewer.patch("/notification-preferences/weeklyReport", { email: false }),
    allowed: COLLEAGUES,
  },
];
