import { dashboardFilterSchema } from "@quarterbeat/contract/dashboard";
import {
  itemExportFilterSchema,
  kpiExportFilterSchema,
  okrExportFilterSchema,
} from "@quarterbeat/contract/export";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describeDownload, sendDownload } from "../../lib/download";
import { takes } from "../../lib/route";
import type { ExportUsecase } from "./exportUsecase";

export function makeExportRoute(usecase: ExportUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/exports/items",
      describeDownload("The items that you can see", "csv"),
      takes("query", itemExportFilterSchema),
      async (c) => sendDownload(c, await usecase.exportItems(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/exports/okrs",
      describeDownload("The OKRs that you can see, in the import's format", "csv"),
      takes("query", okrExportFilterSchema),
      async (c) => sendDownload(c, await usecase.exportOkrs(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/exports/kpis",
      describeDownload("The KPIs that you can see, with their weekly values", "csv"),
      takes("query", kpiExportFilterSchema),
      async (c) => sendDownload(c, await usecase.exportKpis(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/exports/dashboard",
      describeDownload("One week's measures of the people whom you oversee", "csv"),
      takes("query", dashboardFilterSchema),
      async (c) => sendDownload(c, await usecase.exportDashboard(c.var.actor, c.req.valid("query"))),
    )
    .get(
      "/exports/people",
      describeDownload("Members and invitees, in the import's format", "csv"),
      async (c) => sendDownload(c, await usecase.exportPeople(c.var.actor)),
    )
    .get(
      "/exports/company",
      describeDownload("The whole company, without one-on-ones or secrets", "zip"),
      async (c) => sendDownload(c, await usecase.exportCompany(c.var.actor)),
    );
}
