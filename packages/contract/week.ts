import {
  categoryIdSchema,
  type TeamId,
  teamIdSchema,
  type UserId,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { CATEGORY_KINDS } from "@quarterbeat/domain/item/item";
import { REPORT_STATES } from "@quarterbeat/domain/report/report";
import { z } from "zod";

import { instantSchema, personSchema, weekStartSchema } from "./fields";
import { itemSchema } from "./item";
import { pulseEntrySchema } from "./pulse";
import type { Topic } from "./topic";

/** Any of one person's weeks. */
export const weekTopic = (userId: UserId): Topic => `week:${userId}`;
/** Any report or item written in a team. */
export const teamWeekTopic = (teamId: TeamId): Topic => `team-week:${teamId}`;

export const reportSchema = z.object({
  weekStart: weekStartSchema,
  state: z.enum(REPORT_STATES),
  submittedAt: instantSchema.nullable(),
  expected: z.boolean(),
  away: z.boolean(),
});

export const categorySchema = z.object({
  id: categoryIdSchema,
  teamId: teamIdSchema.nullable(),
  name: z.string(),
  kind: z.enum(CATEGORY_KINDS),
  order: z.number(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const measuresSchema = z.object({
  itemCount: z.number(),
  plans: z.number(),
  plansDone: z.number(),
  completionRatio: z.number().nullable(),
  open: z.number(),
  overdue: z.number(),
  problems: z.number(),
});

export const personWeekSchema = z.object({
  weekStart: weekStartSchema,
  person: personSchema.extend({ timezone: z.string(), teamId: teamIdSchema.nullable() }),
  report: reportSchema,
  quarterReports: z.array(reportSchema).describe("One for each week of this week's quarter"),
  lastWeekReport: reportSchema.describe("For the week before the person's current one"),
  categories: z.array(categorySchema),
  items: z.array(itemSchema).describe("As they stood in this week, with next week's plans"),
  pulse: z.array(pulseEntrySchema).describe("Empty for a viewer who may not see the answers"),
  measures: measuresSchema.nullable().describe("Null for a viewer who may not see them"),
});
export type PersonWeek = z.infer<typeof personWeekSchema>;

export const weekParamSchema = z.object({ weekStart: weekStartSchema });
export const personWeekParamSchema = weekParamSchema.extend({ userId: userIdSchema });
export const submitWeekSchema = z.object({ at: instantSchema.optional() });
