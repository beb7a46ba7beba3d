import { OBSERVERS, WRITERS } from "../../../test/support/accessWorld";

export default [
  {
    route: "POST C/inbound-address/replace",
    call: (viewer) => viewer.post("/inbound-address/replace"),
    allowed: WRITERS,
    forbidden: OBSERVERS,
  },
];
