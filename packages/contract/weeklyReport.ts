import { itemIdSchema, teamIdSchema, upvoteIdSchema } from "@quarterbeat/domain/ids";
import { CATEGORY_KINDS } from "@quarterbeat/domain/item/item";
import { z } from "zod";

import { personSchema, weekStartSchema } from "./fields";
import { kpiSchema } from "./kpi";
import { objectiveMovementSchema } from "./objective";
import { pulseAverageSchema } from "./pulse";
import { reportSchema } from "./week";

/** The first of a list that can be long. `total` is null where there are more, and they were not counted. */
export type Shortlist<Row> = { shown: Row[]; total: number | null };

function shortlistOf<Row>(row: z.ZodType<Row>): z.ZodType<Shortlist<Row>> {
  return z.object({ shown: z.array(row), total: z.number().nullable() });
}

const totalsSchema = z.object({
  expected: z.number(),
  submitted: z.number(),
  itemCount: z.number(),
  plans: z.number(),
  plansDone: z.number(),
  problems: z.number(),
});
export type ReportTotals = z.infer<typeof totalsSchema>;

const lineSchema = z.object({
  id: itemIdSchema,
  text: z.string(),
  weekStart: weekStartSchema.describe("The first week that shows it"),
  state: z.enum(["open", "done", "dropped"]),
});
export type ReportLine = z.infer<typeof lineSchema>;

const personsWeekSchema = z.object({
  person: personSchema,
  report: reportSchema.nullable().describe("Null for someone who wrote here and reports elsewhere"),
  lists: z.array(
    z.object({ name: z.string(), kind: z.enum(CATEGORY_KINDS), items: shortlistOf(lineSchema) }),
  ),
});
export type PersonsWeek = z.infer<typeof personsWeekSchema>;

const healthSummarySchema = z.object({
  score: z.number().nullable(),
  lastWeekScore: z.number().nullable(),
  happiness: pulseAverageSchema,
});
export type HealthSummary = z.infer<typeof healthSummarySchema>;

export const weeklyReportSchema = z.object({
  weekStart: weekStartSchema,
  currentWeek: weekStartSchema.describe("The reader's"),
  teamId: teamIdSchema.nullable(),
  name: z.string().describe("The team's or the company's"),
  totals: totalsSchema.describe("Of what the reader can see"),
  health: healthSummarySchema.nullable().describe("For managers and admins"),
  problems: shortlistOf(lineSchema.extend({ author: personSchema, teamName: z.string() })),
  objectives: shortlistOf(objectiveMovementSchema),
  kpis: shortlistOf(kpiSchema),
  teams: shortlistOf(totalsSchema.extend({ id: teamIdSchema, name: z.string() })).describe(
    "In place of most people's weeks, where there are many",
  ),
  people: shortlistOf(personsWeekSchema),
  upvotes: shortlistOf(
    z.object({ id: upvoteIdSchema, from: personSchema, to: personSchema, note: z.string().nullable() }),
  ),
  missing: shortlistOf(personSchema),
});
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

export const weeklyReportQuerySchema = z.object({
  teamId: teamIdSchema.optional().describe("A team with its sub-teams; the whole company if left out"),
});
