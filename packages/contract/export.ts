import { teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { quarterSchema, weekStartSchema } from "./fields";
import { goalFilterSchema } from "./goal";

export const kpiExportFilterSchema = goalFilterSchema.pick({ teamId: true });
export type KpiExportFilter = z.infer<typeof kpiExportFilterSchema>;

export const okrExportFilterSchema = kpiExportFilterSchema.extend({
  quarter: quarterSchema.optional().describe("Every quarter, if left out"),
});
export type OkrExportFilter = z.infer<typeof okrExportFilterSchema>;

export const itemExportFilterSchema = z.object({
  firstWeek: weekStartSchema.optional().describe("Leaves out the items that ended before this week"),
  lastWeek: weekStartSchema.optional().describe("Leaves out the items that began after this week"),
  teamId: teamIdSchema.optional().describe("A team with its sub-teams"),
  userId: userIdSchema.optional(),
});
export type ItemExportFilter = z.infer<typeof itemExportFilterSchema>;
