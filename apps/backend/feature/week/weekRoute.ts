import {
  personWeekParamSchema,
  personWeekSchema,
  reportSchema,
  submitWeekSchema,
  weekParamSchema,
} from "@quarterbeat/contract/week";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { SubmitUsecase } from "./submitUsecase";
import type { WeekReader } from "./weekReader";

export function makeWeekRoute(reports: SubmitUsecase, reader: WeekReader) {
  return new Hono<CompanyEnv>()
    .get(
      "/weeks/:weekStart/people/:userId",
      describe("A person's week", 200, personWeekSchema),
      takes("param", personWeekParamSchema),
      async (c) => {
        const { userId, weekStart } = c.req.valid("param");
        return c.json(await reader.get(c.var.actor, userId, weekStart));
      },
    )
    .post(
      "/weeks/:weekStart/submit",
      describe("Submit your report", 200, reportSchema),
      takes("param", weekParamSchema),
      takes("json", submitWeekSchema),
      async (c) =>
        c.json(await reports.submit(c.var.actor, c.req.valid("param").weekStart, c.req.valid("json").at)),
    );
}

export type WeekRoute = ReturnType<typeof makeWeekRoute>;
