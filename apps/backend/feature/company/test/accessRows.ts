import { randomUUID } from "node:crypto";

import { SIGNED_IN } from "../../../test/support/accessWorld";
import { forAdmins } from "../../../test/support/forAdmins";

export default [
  {
    route: "POST /companies",
    call: (viewer) =>
      viewer.account.post("/companies", { id: randomUUID(), name: "New", quarterStartMonth: 1 }),
    allowed: SIGNED_IN,
  },
  forAdmins("GET C/settings", (viewer) => viewer.get("/settings")),
  forAdmins("PATCH C/settings", (viewer) => viewer.patch("/settings", { name: "New" })),
  forAdmins("GET C/setup", (viewer) => viewer.get("/setup")),
  forAdmins("DELETE C/setup", (viewer) => viewer.delete("/setup")),
];
