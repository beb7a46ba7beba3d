import { randomUUID } from "node:crypto";

import { COLLEAGUES, SIGNED_IN } from "../../../test/support/accessWorld";
import { forAdmins } from "../../../test/support/forAdmins";
import { invite } from "../../../test/support/organisation";
import { newAddress } from "../../../test/support/people";

export default [
  forAdmins("GET C/invites", (viewer) => viewer.get("/invites")),
  forAdmins("POST C/invites", (viewer) => viewer.post("/invites", { id: randomUUID(), role: "member" })),
  forAdmins("POST C/invites/batch", (viewer) =>
    viewer.post("/invites/batch", { role: "member", people: [{ email: newAddress() }] }),
  ),
  forAdmins("GET C/invites/unsent", (viewer) => viewer.get("/invites/unsent")),
  forAdmins("POST C/invites/unsent/send", (viewer) => viewer.post("/invites/unsent/send")),
  forAdmins("POST C/invites/:id/resend", async (viewer, { admin }) =>
    viewer.post(`/invites/${(await invite(admin)).id}/resend`),
  ),
  forAdmins("DELETE C/invites/:id", async (viewer, { admin }) =>
    viewer.delete(`/invites/${(await invite(admin)).id}`),
  ),
  {
    route: "GET /invites/received",
    call: (viewer) => viewer.account.get("/invites/received"),
    allowed: SIGNED_IN,
  },
  {
    route: "POST /invites/accept",
    call: async (viewer, { admin }) => viewer.account.post("/invites/accept", await invite(admin)),
    allowed: [...COLLEAGUES, "stranger"],
    forbidden: ["leaver"],
  },
];
