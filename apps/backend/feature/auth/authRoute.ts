import {
  addressSchema,
  resetPasswordSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
} from "@quarterbeat/contract/auth";
import { type Context, Hono } from "hono";

import type { PublicEnv } from "../../env";
import type { MakeRateLimit } from "../../infra/rateLimits";
import { describe, takes } from "../../lib/route";
import type { AuthUsecase } from "./authUsecase";

const userAgent = (c: Context): string => c.req.header("User-Agent") ?? "";

export function makeSignInRoute(auth: AuthUsecase, rateLimit: MakeRateLimit) {
  // Loose, because an office of 500 shares one address.
  const byAddress = rateLimit({ name: "auth-address", times: 3000, perMinutes: 15 });

  return new Hono<PublicEnv>()
    .use("/auth/*", async (c, next) => {
      await byAddress.spend(c.var.clientAddress);
      await next();
    })
    .post(
      "/auth/sign-up",
      describe("Sign up, and get a code by mail", 202),
      takes("json", signUpSchema),
      async (c) => {
        await auth.signUp(c.req.valid("json"));
        return c.json({}, 202);
      },
    )
    .post(
      "/auth/resend-code",
      describe("Get a new sign-up code", 202),
      takes("json", addressSchema),
      async (c) => {
        await auth.resendCode(c.req.valid("json").email);
        return c.json({}, 202);
      },
    )
    .post(
      "/auth/verify",
      describe("Finish signing up", 200, signedInSchema),
      takes("json", verifySchema),
      async (c) => c.json(await auth.verify(c.req.valid("json"), userAgent(c))),
    )
    .post("/auth/sign-in", describe("Sign in", 200, signedInSchema), takes("json", signInSchema), async (c) =>
      c.json(await auth.signIn(c.req.valid("json"), userAgent(c))),
    )
    .post(
      "/auth/forgot-password",
      describe("Get a code to reset the password", 202),
      takes("json", addressSchema),
      async (c) => {
        await auth.forgotPassword(c.req.valid("json").email);
        return c.json({}, 202);
      },
    )
    .post(
      "/auth/reset-password",
      describe("Set a new password, and end every other sign-in", 200, signedInSchema),
      takes("json", resetPasswordSchema),
      async (c) => c.json(await auth.resetPassword(c.req.valid("json"), userAgent(c))),
    );
}

export type SignInRoute = ReturnType<typeof makeSignInRoute>;
