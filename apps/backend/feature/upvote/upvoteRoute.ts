import { pageOf } from "@quarterbeat/contract/page";
import { giveUpvoteSchema, upvoteQuerySchema, upvoteSchema } from "@quarterbeat/contract/upvote";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { UpvoteUsecase } from "./upvoteUsecase";

export function makeUpvoteRoute(upvotes: UpvoteUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/upvotes",
      describe("The upvotes that a person got in some weeks, newest first", 200, pageOf(upvoteSchema)),
      takes("query", upvoteQuerySchema),
      async (c) => c.json(await upvotes.list(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/upvotes",
      describe("Upvote a colleague, once a week", 201, upvoteSchema),
      takes("json", giveUpvoteSchema),
      async (c) => created(c, await upvotes.give(c.var.actor, c.req.valid("json"))),
    );
}

export type UpvoteRoute = ReturnType<typeof makeUpvoteRoute>;
