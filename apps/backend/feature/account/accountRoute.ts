import { meSchema } from "@quarterbeat/contract/account";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { describe } from "../../lib/route";
import type { AccountUsecase } from "./accountUsecase";

export function makeAccountRoute(account: AccountUsecase) {
  return new Hono<AccountEnv>().get(
    "/me",
    describe("Who is signed in, and their companies", 200, meSchema),
    async (c) => c.json(await account.describe(c.var.user)),
  );
}

export type AccountRoute = ReturnType<typeof makeAccountRoute>;
