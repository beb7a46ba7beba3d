import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import {
  createInviteSchema,
  invitedSchema,
  inviteManySchema,
  inviteParamSchema,
  inviteSchema,
  sentSchema,
  unsentSchema,
} from "@quarterbeat/contract/invite";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import { requireFullAccess } from "../../middleware/requireCredential";
import type { InviteUsecase } from "./inviteUsecase";

export function makeInviteRoute(invites: InviteUsecase) {
  const invite = takes("param", inviteParamSchema);
  return new Hono<CompanyEnv>()
    .get(
      "/invites",
      describe("The invites that are neither accepted nor revoked, newest first", 200, pageOf(inviteSchema)),
      // The response contains invite codes, which would give a read-only token's holder write access.
      requireFullAccess,
      takes("query", directoryQuerySchema),
      async (c) => c.json(await invites.list(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/invites",
      describe("Invite by code and link, and by mail if an address is given", 201, inviteSchema),
      takes("json", createInviteSchema),
      async (c) => created(c, await invites.create(c.var.actor, c.req.valid("json"))),
    )
    .post(
      "/invites/batch",
      describe("Invite many addresses, skipping those who belong or are invited", 200, invitedSchema),
      takes("json", inviteManySchema),
      async (c) => {
        const { people, send, ...offer } = c.req.valid("json");
        const invitees = people.map((person) => ({ ...person, ...offer }));
        return c.json(await invites.inviteMany(c.var.actor, invitees, send));
      },
    )
    .get("/invites/unsent", describe("How many invites wait to be mailed", 200, unsentSchema), async (c) =>
      c.json({ unsent: await invites.countUnsent(c.var.actor) }),
    )
    .post("/invites/unsent/send", describe("Mail them, up to a day's limit", 200, sentSchema), async (c) =>
      c.json(await invites.sendUnsent(c.var.actor)),
    )
    .post(
      "/invites/:id/resend",
      describe("Give an invite 14 more days, and mail it if it has an address", 200, inviteSchema),
      invite,
      async (c) => c.json(await invites.resend(c.var.actor, c.req.valid("param").id)),
    )
    .delete("/invites/:id", describe("Revoke an invite", 204), invite, async (c) => {
      await invites.revoke(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    });
}

export type InviteRoute = ReturnType<typeof makeInviteRoute>;
