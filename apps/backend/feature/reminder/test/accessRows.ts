import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  { route: "GET C/reminders", call: (viewer) => viewer.get("/reminders"), allowed: COLLEAGUES },
  {
    route: "PATCH C/reminders/:kind",
    call: (viewer) => viewer.patch("/reminders/report", { time: "16:00" }),
    allowed: ["admin"],
    forbidden: COLLEAGUES,
  },
  {
    route: "PUT C/reminders/:kind/own",
    call: (viewer) => viewer.put("/reminders/weekly/own", { time: "07:30" }),
    allowed: COLLEAGUES,
  },
  {
    route: "DELETE C/reminders/:kind/own",
    call: (viewer) => viewer.delete("/reminders/weekly/own"),
    allowed: COLLEAGUES,
  },
];
