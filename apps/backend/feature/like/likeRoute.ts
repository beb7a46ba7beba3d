import { personSchema } from "@quarterbeat/contract/fields";
import { itemParamSchema } from "@quarterbeat/contract/item";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { LikeUsecase } from "./likeUsecase";

export function makeLikeRoute(likes: LikeUsecase) {
  const id = takes("param", itemParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/items/:id/likes",
      describe("Who likes an item", 200, pageOf(personSchema)),
      id,
      takes("query", pageQuerySchema),
      async (c) => c.json(await likes.listPeople(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .put("/items/:id/like", describe("Like an item", 204), id, async (c) => {
      await likes.set(c.var.actor, c.req.valid("param").id, true);
      return c.body(null, 204);
    })
    .delete("/items/:id/like", describe("Take your like back", 204), id, async (c) => {
      await likes.set(c.var.actor, c.req.valid("param").id, false);
      return c.body(null, 204);
    });
}

export type LikeRoute = ReturnType<typeof makeLikeRoute>;
