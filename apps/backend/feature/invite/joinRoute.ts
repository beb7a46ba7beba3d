import { membershipSchema } from "@quarterbeat/contract/account";
import {
  acceptInviteSchema,
  receivedInvitesQuerySchema,
  receivedInvitesSchema,
} from "@quarterbeat/contract/invite";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireFullAccess } from "../../middleware/requireCredential";
import type { JoinUsecase } from "./joinUsecase";

export function makeJoinRoute(invites: JoinUsecase) {
  return new Hono<AccountEnv>()
    .get(
      "/invites/received",
      describe(
        "Open invites mailed to the caller, and the one with `code`: the 20 newest",
        200,
        receivedInvitesSchema,
      ),
      requireFullAccess,
      takes("query", receivedInvitesQuerySchema),
      async (c) => c.json({ invites: await invites.listReceived(c.var.user, c.req.valid("query").code) }),
    )
    .post(
      "/invites/accept",
      describe("Join a company, or a further team in it", 200, membershipSchema),
      takes("json", acceptInviteSchema),
      async (c) => c.json(await invites.accept(c.var.user, c.req.valid("json").code)),
    );
}

export type JoinRoute = ReturnType<typeof makeJoinRoute>;
