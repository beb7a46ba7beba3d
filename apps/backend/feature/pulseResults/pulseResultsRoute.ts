import { pageOf } from "@quarterbeat/contract/page";
import {
  personAnswersSchema,
  pulseFilterSchema,
  pulsePeopleFilterSchema,
  pulseResultsSchema,
} from "@quarterbeat/contract/pulseResults";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { PulseResultsUsecase } from "./pulseResultsUsecase";

export function makePulseResultsRoute(results: PulseResultsUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/pulse/results",
      describe("A question's averages over time and by team", 200, pulseResultsSchema),
      takes("query", pulseFilterSchema),
      async (c) => c.json(await results.read(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/pulse/results/people",
      describe("Your answers, and those of the people whom you oversee", 200, pageOf(personAnswersSchema)),
      takes("query", pulsePeopleFilterSchema),
      async (c) => c.json(await results.listPeople(c.var.actor, c.req.valid("query"))),
    );
}

export type PulseResultsRoute = ReturnType<typeof makePulseResultsRoute>;
