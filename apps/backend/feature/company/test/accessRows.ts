import { randomUUID } from "node:crypto";

import { SIGNED_IN } from "../../../test/support/accessWorld";

export default [
  {
    route: "POST /companies",
    call: (viewer) =>
      viewer.account.post("/companies", { id: randomUUID(), name: "New", quarterStartMonth: 1 }),
    allowed: SIGNED_IN,
  },
];
