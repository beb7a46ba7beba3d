import { itemSchema } from "@quarterbeat/contract/item";
import {
  createObjectiveSchema,
  editObjectiveSchema,
  objectiveFilterSchema,
  objectiveParamSchema,
  objectiveSchema,
  objectiveSummarySchema,
} from "@quarterbeat/contract/objective";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { ObjectiveReader } from "./objectiveReader";
import type { ObjectiveUsecase } from "./objectiveUsecase";

export function makeObjectiveRoute(objectives: ObjectiveUsecase, reader: ObjectiveReader) {
  const id = takes("param", objectiveParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/objectives",
      describe("A quarter's objectives, or one branch of its tree", 200, pageOf(objectiveSummarySchema)),
      takes("query", objectiveFilterSchema),
      async (c) => c.json(await reader.list(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/objectives",
      describe("Create an objective", 201, objectiveSchema),
      takes("json", createObjectiveSchema),
      async (c) => created(c, await objectives.create(c.var.actor, c.req.valid("json"))),
    )
    .get(
      "/objectives/:id",
      describe("An objective, with its key results and history", 200, objectiveSchema),
      id,
      async (c) => c.json(await reader.get(c.var.actor, c.req.valid("param").id)),
    )
    .patch(
      "/objectives/:id",
      describe("Edit or re-parent an objective", 200, objectiveSchema),
      id,
      takes("json", editObjectiveSchema),
      async (c) => c.json(await objectives.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/objectives/:id", describe("Delete an objective, but not its children", 204), id, async (c) => {
      await objectives.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .get(
      "/objectives/:id/items",
      describe("The items linked to its key results", 200, pageOf(itemSchema)),
      id,
      takes("query", pageQuerySchema),
      async (c) => c.json(await reader.listItems(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    );
}

export type ObjectiveRoute = ReturnType<typeof makeObjectiveRoute>;
