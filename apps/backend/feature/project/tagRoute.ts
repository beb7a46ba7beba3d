import { itemSchema } from "@quarterbeat/contract/item";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { tagParamSchema, tagWorkSchema } from "@quarterbeat/contract/tag";
import { Hono } from "hono";
import { z } from "zod";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { TagReader } from "./tagReader";

export function makeTagRoute(tags: TagReader) {
  const tag = takes("param", tagParamSchema);

  return new Hono<CompanyEnv>()
    .get("/tags", describe("Hashtags to suggest to you", 200, pageOf(z.string())), async (c) =>
      c.json(await tags.suggest(c.var.actor)),
    )
    .get("/tags/:tag", describe("How much of a hashtag's work is done", 200, tagWorkSchema), tag, async (c) =>
      c.json(await tags.get(c.var.actor, c.req.valid("param").tag)),
    )
    .get(
      "/tags/:tag/items",
      describe("A hashtag's items, the latest week first", 200, pageOf(itemSchema)),
      tag,
      takes("query", pageQuerySchema),
      async (c) => c.json(await tags.listItems(c.var.actor, c.req.valid("param").tag, c.req.valid("query"))),
    );
}

export type TagRoute = ReturnType<typeof makeTagRoute>;
