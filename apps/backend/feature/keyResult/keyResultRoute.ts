import {
  addKeyResultSchema,
  editKeyResultSchema,
  keyResultFilterSchema,
  keyResultParamSchema,
  keyResultSchema,
  teamWeekParamSchema,
  weekKeyResultSchema,
} from "@quarterbeat/contract/keyResult";
import { objectiveParamSchema } from "@quarterbeat/contract/objective";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { KeyResultReader } from "./keyResultReader";
import type { KeyResultUsecase } from "./keyResultUsecase";

export function makeKeyResultRoute(keyResults: KeyResultUsecase, reader: KeyResultReader) {
  const id = takes("param", keyResultParamSchema);

  return new Hono<CompanyEnv>()
    .post(
      "/objectives/:id/key-results",
      describe("Add a key result", 201, keyResultSchema),
      takes("param", objectiveParamSchema),
      takes("json", addKeyResultSchema),
      async (c) =>
        created(c, await keyResults.add(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .get(
      "/key-results",
      describe("A quarter's open key results", 200, pageOf(keyResultSchema)),
      takes("query", keyResultFilterSchema),
      async (c) => c.json(await reader.list(c.var.actor, c.req.valid("query"))),
    )
    .patch(
      "/key-results/:id",
      describe("Edit a key result", 200, keyResultSchema),
      id,
      takes("json", editKeyResultSchema),
      async (c) => c.json(await keyResults.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/key-results/:id", describe("Delete a key result and its check-ins", 204), id, async (c) => {
      await keyResults.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .get(
      "/weeks/:weekStart/teams/:teamId/key-results",
      describe("Which of a team's key results were updated in a week", 200, pageOf(weekKeyResultSchema)),
      takes("param", teamWeekParamSchema),
      takes("query", pageQuerySchema),
      async (c) => {
        const { teamId, weekStart } = c.req.valid("param");
        return c.json(await reader.listForWeek(c.var.actor, teamId, weekStart, c.req.valid("query")));
      },
    );
}

export type KeyResultRoute = ReturnType<typeof makeKeyResultRoute>;
