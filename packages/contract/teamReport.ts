import { TEAM_REPORT_FILTERS } from "@quarterbeat/domain/feedback/teamReport";
import { teamIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { directoryQuerySchema } from "./directory";
import { personSchema } from "./fields";
import { measuresSchema, reportSchema } from "./week";

const filterSchema = z.enum(TEAM_REPORT_FILTERS);

/** How a person's week went, for those who may see their measures. */
export const weekFiguresSchema = measuresSchema
  .pick({ plans: true, plansDone: true, overdue: true, problems: true })
  .extend({ happiness: z.number().nullable() });
export type WeekFigures = z.infer<typeof weekFiguresSchema>;

export const teamScopeSchema = z.object({
  teamId: teamIdSchema
    .optional()
    .describe("Left out: those who report to you, or all of an observer's teams"),
});

export const teamReportQuerySchema = directoryQuerySchema.extend({
  ...teamScopeSchema.shape,
  filter: filterSchema
    .optional()
    .describe("`leftOver` is late and still missing, or waiting for your review"),
});
export type TeamReportQuery = z.infer<typeof teamReportQuerySchema>;

export const teamReportRowSchema = z.object({
  person: personSchema,
  teamId: teamIdSchema,
  report: reportSchema,
  reviewed: z.boolean().describe("Always false for a viewer who may not see the figures"),
  awaitsReview: z.boolean().describe("By you"),
  figures: weekFiguresSchema.nullable(),
});
export type TeamReportRow = z.infer<typeof teamReportRowSchema>;

export const teamSummarySchema = z.object({
  counts: z.record(filterSchema, z.number()),
  expected: z.number(),
  submitted: z.number(),
  figures: weekFiguresSchema
    .extend({ people: z.number() })
    .nullable()
    .describe("Over those whose figures you see"),
});
