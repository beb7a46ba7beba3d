import {
  addCheckInSchema,
  checkInParamSchema,
  checkInSchema,
  correctCheckInSchema,
  keyResultParamSchema,
} from "@quarterbeat/contract/keyResult";
import { objectiveParamSchema } from "@quarterbeat/contract/objective";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { personWeekParamSchema } from "@quarterbeat/contract/week";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { CheckInReader } from "./checkInReader";
import type { CheckInUsecase } from "./checkInUsecase";

export function makeCheckInRoute(checkIns: CheckInUsecase, reader: CheckInReader) {
  const id = takes("param", checkInParamSchema);
  const page = takes("query", pageQuerySchema);

  return new Hono<CompanyEnv>()
    .post(
      "/key-results/:id/check-ins",
      describe("Check in a key result's value", 201, checkInSchema),
      takes("param", keyResultParamSchema),
      takes("json", addCheckInSchema),
      async (c) => created(c, await checkIns.add(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .patch(
      "/check-ins/:id",
      describe("Correct a check-in", 200, checkInSchema),
      id,
      takes("json", correctCheckInSchema),
      async (c) => c.json(await checkIns.correct(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/check-ins/:id", describe("Remove a check-in", 204), id, async (c) => {
      await checkIns.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .get(
      "/objectives/:id/check-ins",
      describe("An objective's check-ins, newest first", 200, pageOf(checkInSchema)),
      takes("param", objectiveParamSchema),
      page,
      async (c) =>
        c.json(await reader.listForObjective(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .get(
      "/weeks/:weekStart/people/:userId/check-ins",
      describe("A person's check-ins in a week", 200, pageOf(checkInSchema)),
      takes("param", personWeekParamSchema),
      page,
      async (c) => {
        const { userId, weekStart } = c.req.valid("param");
        return c.json(await reader.listForWeek(c.var.actor, userId, weekStart, c.req.valid("query")));
      },
    );
}

export type CheckInRoute = ReturnType<typeof makeCheckInRoute>;
