import { randomUUID } from "node:crypto";

import { COLLEAGUES } from "../../../test/support/accessWorld";

const invite = (person) => person.post("/invites", { id: randomUUID(), role: "member" });

export default [
  { route: "POST C/invites", call: invite, allowed: ["admin"], forbidden: COLLEAGUES },
  {
    route: "POST /invites/accept",
    call: async (viewer, { admin }) => viewer.account.post("/invites/accept", (await invite(admin)).body),
    allowed: [...COLLEAGUES, "stranger"],
    forbidden: ["leaver"],
  },
];
