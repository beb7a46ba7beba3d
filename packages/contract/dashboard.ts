import {
  itemIdSchema,
  keyResultIdSchema,
  objectiveIdSchema,
  teamIdSchema,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { z } from "zod";

import { dateSchema, personSchema, weekStartSchema } from "./fields";
import { healthFactsSchema, healthScoreSchema, healthWeightsSchema, itemMeasuresSchema } from "./health";
import { itemSchema } from "./item";
import { kpiSchema } from "./kpi";
import { pageQuerySchema } from "./page";
import { pulseAverageSchema } from "./pulse";
import { reportSchema } from "./week";

/** `?teamId=` is the same as no `teamId`. */
const leftBlank = z.literal("").transform(() => undefined);

export const dashboardFilterSchema = z.object({
  week: weekStartSchema.or(leftBlank).optional().describe("This week, if left out"),
  teamId: teamIdSchema
    .or(leftBlank)
    .optional()
    .describe("A team with its sub-teams; the company, if left out"),
});
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;

export const pulseTrendSchema = z
  .array(pulseAverageSchema.extend({ weekStart: weekStartSchema }))
  .describe("The 13 weeks up to this one, oldest first");
export type PulseTrend = z.infer<typeof pulseTrendSchema>;

export const teamNameSchema = z.object({ id: teamIdSchema, name: z.string() });

export const dashboardSchema = healthFactsSchema.extend({
  weekStart: weekStartSchema,
  health: healthScoreSchema.extend({
    weights: healthWeightsSchema,
    soFar: z.boolean().describe("The week is still open"),
    lastWeekScore: z.number().nullable(),
    change: z.number().nullable().describe("Null until the week has closed"),
  }),
  happinessTrend: pulseTrendSchema,
  teams: z
    .array(teamNameSchema.extend({ ...healthScoreSchema.shape, ...healthFactsSchema.shape }))
    .describe("Up to 50 of the teams one level down, lowest score first"),
  teamCount: z.number(),
  redKpis: z.array(kpiSchema).describe("Up to 20, the company's first"),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const laggingSchema = z.object({
  id: keyResultIdSchema,
  objectiveId: objectiveIdSchema,
  title: z.string(),
  progress: z.number(),
  shareGone: z.number(),
});

export const concernSchema = z.discriminatedUnion("reason", [
  z.object({ reason: z.literal("redKpi"), kpi: kpiSchema }),
  z.object({ reason: z.literal(["offTrack", "stale"]), keyResult: laggingSchema }),
  z.object({ reason: z.literal("happinessFell"), person: personSchema, from: z.number(), to: z.number() }),
  z.object({ reason: z.literal("missedReports"), person: personSchema, weekStart: weekStartSchema }),
  z.object({
    reason: z.literal("oldProblem"),
    person: personSchema,
    item: z.object({ id: itemIdSchema, text: z.string() }),
    weeks: z.number(),
  }),
]);
export type Concern = z.infer<typeof concernSchema>;

export const PEOPLE_COLUMNS = [
  "name",
  "report",
  "overdue",
  "completion",
  "happiness",
  "problems",
  "items",
] as const;
export type PeopleColumn = (typeof PEOPLE_COLUMNS)[number];

export const peopleOrderSchema = z.object({
  sort: z.enum(PEOPLE_COLUMNS).default("overdue"),
  order: z.enum(["asc", "desc"]).default("desc"),
});
export type PeopleOrder = z.infer<typeof peopleOrderSchema>;

export const peopleFilterSchema = dashboardFilterSchema.extend({
  ...peopleOrderSchema.shape,
  ...pageQuerySchema.shape,
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

export const personMeasuresSchema = z.object({
  person: personSchema,
  team: teamNameSchema.describe("Their home team in that week"),
  report: reportSchema,
  happiness: z.number().nullable(),
  measures: itemMeasuresSchema.describe("Of the items that you can see"),
});
export type PersonMeasures = z.infer<typeof personMeasuresSchema>;

export const countedItemsFilterSchema = dashboardFilterSchema.extend({
  ...pageQuerySchema.shape,
  measure: z.enum(["overdue", "plans", "problems", "itemCount"]),
  userId: userIdSchema.optional(),
});
export type CountedItemsFilter = z.infer<typeof countedItemsFilterSchema>;

export const countedItemSchema = z.object({
  item: itemSchema.describe("As it stood in that week"),
  today: dateSchema.describe("For its author"),
});
export type CountedItem = z.infer<typeof countedItemSchema>;
