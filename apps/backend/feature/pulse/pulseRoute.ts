import { personSchema } from "@quarterbeat/contract/fields";
import { pageOf } from "@quarterbeat/contract/page";
import { answerParamSchema, answerPulseSchema, pulseAnswerSchema } from "@quarterbeat/contract/pulse";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { PulseReader } from "./pulseReader";
import type { PulseUsecase } from "./pulseUsecase";

export function makePulseRoute(pulse: PulseUsecase, reader: PulseReader) {
  return new Hono<CompanyEnv>()
    .put(
      "/weeks/:weekStart/pulse/:questionId",
      describe("Answer a question, or change your answer", 200, pulseAnswerSchema),
      takes("param", answerParamSchema),
      takes("json", answerPulseSchema),
      async (c) => {
        const { weekStart, questionId } = c.req.valid("param");
        return c.json(await pulse.answer(c.var.actor, weekStart, questionId, c.req.valid("json")));
      },
    )
    .get("/pulse/readers", describe("Who sees your answers", 200, pageOf(personSchema)), async (c) =>
      c.json(await reader.listReaders(c.var.actor)),
    );
}

export type PulseRoute = ReturnType<typeof makePulseRoute>;
