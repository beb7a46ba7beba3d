import { teamIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { personSchema } from "./fields";
import { measuresSchema, reportSchema, weekParamSchema } from "./week";

/** How a person's week went, for those who may see their measures. */
export const weekFiguresSchema = measuresSchema
  .pick({ plans: true, plansDone: true, overdue: true, problems: true })
  .extend({ happiness: z.number().nullable() });
export type WeekFigures = z.infer<typeof weekFiguresSchema>;

export const teamReportParamSchema = weekParamSchema.extend({ teamId: teamIdSchema });

export const teamReportRowSchema = z.object({ person: personSchema, report: reportSchema });
export type TeamReportRow = z.infer<typeof teamReportRowSchema>;
