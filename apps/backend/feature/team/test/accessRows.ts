import { randomUUID } from "node:crypto";

import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  { route: "GET C/teams", call: (viewer) => viewer.get("/teams"), allowed: COLLEAGUES },
  {
    route: "POST C/teams",
    call: (viewer) => viewer.post("/teams", { id: randomUUID(), name: "New", visibility: "company" }),
    allowed: ["admin"],
    forbidden: COLLEAGUES,
  },
];
