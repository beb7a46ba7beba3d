import {
  addItemSchema,
  editItemSchema,
  itemParamSchema,
  itemSchema,
  moveItemSchema,
} from "@quarterbeat/contract/item";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { ItemReader } from "./itemReader";
import type { ItemUsecase } from "./itemUsecase";

export function makeItemRoute(items: ItemUsecase, reader: ItemReader) {
  const id = takes("param", itemParamSchema);
  const week = takes("json", moveItemSchema);

  return new Hono<CompanyEnv>()
    .post(
      "/items",
      describe("Add an item to a week", 201, itemSchema),
      takes("json", addItemSchema),
      async (c) => created(c, await items.add(c.var.actor, c.req.valid("json"))),
    )
    .get("/items/:id", describe("An item", 200, itemSchema), id, async (c) =>
      c.json(await reader.get(c.var.actor, c.req.valid("param").id)),
    )
    .patch(
      "/items/:id",
      describe("Edit your item", 200, itemSchema),
      id,
      takes("json", editItemSchema),
      async (c) => c.json(await items.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/items/:id", describe("Delete your item", 204), id, async (c) => {
      await items.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .post("/items/:id/restore", describe("Undo deleting your item", 200, itemSchema), id, async (c) =>
      c.json(await items.restore(c.var.actor, c.req.valid("param").id)),
    )
    .post(
      "/items/:id/finish",
      describe("Finish a plan or solve a problem", 200, itemSchema),
      id,
      week,
      async (c) =>
        c.json(
          await items.move(c.var.actor, c.req.valid("param").id, "finish", c.req.valid("json").weekStart),
        ),
    )
    .post("/items/:id/drop", describe("Stop carrying an item over", 200, itemSchema), id, week, async (c) =>
      c.json(await items.move(c.var.actor, c.req.valid("param").id, "drop", c.req.valid("json").weekStart)),
    )
    .post("/items/:id/reopen", describe("Undo finishing or dropping", 200, itemSchema), id, week, async (c) =>
      c.json(await items.move(c.var.actor, c.req.valid("param").id, "reopen", c.req.valid("json").weekStart)),
    )
    .post(
      "/items/:id/remove-text",
      describe("Remove anyone's text, as an admin", 200, itemSchema),
      id,
      async (c) => c.json(await items.removeText(c.var.actor, c.req.valid("param").id)),
    );
}

export type ItemRoute = ReturnType<typeof makeItemRoute>;
