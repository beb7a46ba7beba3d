import {
  apiTokenParamSchema,
  apiTokenSchema,
  createApiTokenSchema,
  createdApiTokenSchema,
} from "@quarterbeat/contract/apiToken";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { AccountEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { ApiTokenUsecase } from "./apiTokenUsecase";

export function makeApiTokenRoute(apiTokens: ApiTokenUsecase) {
  return new Hono<AccountEnv>()
    .get(
      "/me/api-tokens",
      describe("Your API tokens, newest first", 200, pageOf(apiTokenSchema)),
      requireSession,
      async (c) => c.json(await apiTokens.list(c.var.user.id)),
    )
    .post(
      "/me/api-tokens",
      describe("Create an API token", 201, createdApiTokenSchema),
      requireSession,
      takes("json", createApiTokenSchema),
      async (c) => {
        const creation = await apiTokens.create(c.var.user, c.req.valid("json"));
        c.set("replayBody", JSON.stringify({ ...creation.record, token: null }));
        return created(c, creation);
      },
    )
    .delete(
      "/me/api-tokens/:id",
      describe("Revoke an API token", 204),
      requireSession,
      takes("param", apiTokenParamSchema),
      async (c) => {
        await apiTokens.revoke(c.var.user.id, c.req.valid("param").id);
        return c.body(null, 204);
      },
    );
}

export type ApiTokenRoute = ReturnType<typeof makeApiTokenRoute>;
