import { meSchema, profileSchema, timezoneChoiceSchema } from "@quarterbeat/contract/account";
import { ownPasswordSchema } from "@quarterbeat/contract/auth";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { AccountUsecase } from "./accountUsecase";
import type { DeletionUsecase } from "./deletionUsecase";
import { listTimezones } from "./timezones";

export function makeAccountRoute(account: AccountUsecase, deletion: DeletionUsecase) {
  return new Hono<AccountEnv>()
    .get("/me", describe("Who is signed in, and their companies", 200, meSchema), async (c) =>
      c.json(await account.describe(c.var.user)),
    )
    .patch(
      "/me",
      describe("Change your name or time zone", 200, meSchema),
      takes("json", profileSchema.partial()),
      async (c) => c.json(await account.editProfile(c.var.user, c.req.valid("json"))),
    )
    .post(
      "/me/delete",
      describe("Delete your account", 204),
      requireSession,
      takes("json", ownPasswordSchema),
      async (c) => {
        await deletion.deleteAccount(c.var.user, c.req.valid("json").password);
        return c.body(null, 204);
      },
    )
    .get("/timezones", describe("Time zones to choose from", 200, pageOf(timezoneChoiceSchema)), (c) =>
      c.json(toSinglePage(listTimezones())),
    );
}

export type AccountRoute = ReturnType<typeof makeAccountRoute>;
