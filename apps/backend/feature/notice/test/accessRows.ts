import { COLLEAGUES, OBSERVERS, WRITERS } from "../../../test/support/accessWorld";

export default [
  { route: "GET C/inbox", call: (viewer) => viewer.get("/inbox"), allowed: WRITERS, forbidden: OBSERVERS },
  { route: "GET C/notifications", call: (viewer) => viewer.get("/notifications"), allowed: COLLEAGUES },
  {
    route: "POST C/notifications/read",
    call: (viewer) => viewer.post("/notifications/read", {}),
    allowed: COLLEAGUES,
  },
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
