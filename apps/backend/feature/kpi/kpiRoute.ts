import {
  createKpiSchema,
  editKpiSchema,
  kpiFilterSchema,
  kpiParamSchema,
  kpiSchema,
  kpiValueSchema,
  kpiWeekParamSchema,
  setKpiValueSchema,
} from "@quarterbeat/contract/kpi";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { KpiReader } from "./kpiReader";
import type { KpiUsecase } from "./kpiUsecase";

export function makeKpiRoute(kpis: KpiUsecase, reader: KpiReader) {
  const id = takes("param", kpiParamSchema);
  const idAndWeek = takes("param", kpiWeekParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/kpis",
      describe("KPIs, with their latest values", 200, pageOf(kpiSchema)),
      takes("query", kpiFilterSchema),
      async (c) => c.json(await reader.list(c.var.actor, c.req.valid("query"))),
    )
    .post("/kpis", describe("Create a KPI", 201, kpiSchema), takes("json", createKpiSchema), async (c) =>
      created(c, await kpis.create(c.var.actor, c.req.valid("json"))),
    )
    .get("/kpis/:id", describe("A KPI", 200, kpiSchema), id, async (c) =>
      c.json(await reader.get(c.var.actor, c.req.valid("param").id)),
    )
    .patch("/kpis/:id", describe("Edit a KPI", 200, kpiSchema), id, takes("json", editKpiSchema), async (c) =>
      c.json(await kpis.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/kpis/:id", describe("Delete a KPI and its values", 204), id, async (c) => {
      await kpis.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .get(
      "/kpis/:id/values",
      describe("A KPI's values, the latest week first", 200, pageOf(kpiValueSchema)),
      id,
      takes("query", pageQuerySchema),
      async (c) =>
        c.json(await reader.listValues(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .put(
      "/kpis/:id/values/:weekStart",
      describe("Add or correct a week's value", 200, kpiSchema),
      idAndWeek,
      takes("json", setKpiValueSchema),
      async (c) => {
        const param = c.req.valid("param");
        return c.json(await kpis.setValue(c.var.actor, param.id, param.weekStart, c.req.valid("json")));
      },
    )
    .delete(
      "/kpis/:id/values/:weekStart",
      describe("Remove a week's value", 200, kpiSchema),
      idAndWeek,
      async (c) => {
        const param = c.req.valid("param");
        return c.json(await kpis.removeValue(c.var.actor, param.id, param.weekStart));
      },
    );
}

export type KpiRoute = ReturnType<typeof makeKpiRoute>;
