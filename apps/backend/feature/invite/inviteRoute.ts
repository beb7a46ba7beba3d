import { membershipSchema } from "@quarterbeat/contract/account";
import { acceptInviteSchema, createInviteSchema, inviteSchema } from "@quarterbeat/contract/invite";
import { Hono } from "hono";

import type { AccountEnv, CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { InviteUsecase } from "./inviteUsecase";
import type { JoinUsecase } from "./joinUsecase";

export function makeInviteRoute(invites: InviteUsecase) {
  return new Hono<CompanyEnv>().post(
    "/invites",
    describe("Invite by code and link, and by mail if an address is given", 201, inviteSchema),
    takes("json", createInviteSchema),
    async (c) => created(c, await invites.create(c.var.actor, c.req.valid("json"))),
  );
}

export function makeJoinRoute(joining: JoinUsecase) {
  return new Hono<AccountEnv>().post(
    "/invites/accept",
    describe("Join a company", 200, membershipSchema),
    takes("json", acceptInviteSchema),
    async (c) => c.json(await joining.accept(c.var.user, c.req.valid("json").code)),
  );
}

export type InviteRoute = ReturnType<typeof makeInviteRoute>;
export type JoinRoute = ReturnType<typeof makeJoinRoute>;
