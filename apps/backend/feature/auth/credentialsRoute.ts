import { userSchema } from "@quarterbeat/contract/account";
import { changePasswordSchema, signInSchema, verifySchema } from "@quarterbeat/contract/auth";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { CredentialsUsecase } from "./credentialsUsecase";

export function makeCredentialsRoute(credentials: CredentialsUsecase) {
  return new Hono<AccountEnv>()
    .put(
      "/me/password",
      describe("Change your password, and sign out every other device", 204),
      requireSession,
      takes("json", changePasswordSchema),
      async (c) => {
        await credentials.changePassword(c.var.user, c.var.sessionId, c.req.valid("json"));
        return c.body(null, 204);
      },
    )
    .post(
      "/me/email/code",
      describe("Mail a code to a new address", 202),
      requireSession,
      takes("json", signInSchema),
      async (c) => {
        await credentials.askToChangeEmail(c.var.user, c.req.valid("json"));
        return c.json({}, 202);
      },
    )
    .put(
      "/me/email",
      describe("Change your address", 200, userSchema),
      requireSession,
      takes("json", verifySchema),
      async (c) => c.json(await credentials.changeEmail(c.var.user, c.req.valid("json"))),
    );
}

export type CredentialsRoute = ReturnType<typeof makeCredentialsRoute>;
