import {
  concernSchema,
  countedItemSchema,
  countedItemsFilterSchema,
  dashboardFilterSchema,
  dashboardSchema,
  peopleFilterSchema,
  personMeasuresSchema,
} from "@quarterbeat/contract/dashboard";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { describe, takes } from "../../lib/route";
import type { AttentionUsecase } from "./attentionUsecase";
import type { DashboardUsecase } from "./dashboardUsecase";
import type { PeopleUsecase } from "./peopleUsecase";

export function makeDashboardRoute(
  dashboard: DashboardUsecase,
  attention: AttentionUsecase,
  people: PeopleUsecase,
) {
  return new Hono<CompanyEnv>()
    .get(
      "/dashboard",
      describe("The health score, happiness, teams and red KPIs of a week", 200, dashboardSchema),
      takes("query", dashboardFilterSchema),
      async (c) => c.json(await dashboard.read(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/dashboard/attention",
      describe("What needs attention, most pressing first", 200, pageOf(concernSchema)),
      takes("query", dashboardFilterSchema),
      async (c) => c.json(toSinglePage(await attention.list(c.var.actor, c.req.valid("query")))),
    )
    .get(
      "/dashboard/people",
      describe("The measures of the people whom you oversee", 200, pageOf(personMeasuresSchema)),
      takes("query", peopleFilterSchema),
      async (c) => c.json(await people.list(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/dashboard/items",
      describe("The items behind one of their measures", 200, pageOf(countedItemSchema)),
      takes("query", countedItemsFilterSchema),
      async (c) => c.json(await people.listItems(c.var.actor, c.req.valid("query"))),
    );
}

export type DashboardRoute = ReturnType<typeof makeDashboardRoute>;
