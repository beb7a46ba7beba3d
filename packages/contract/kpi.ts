import { DIRECTIONS, GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { kpiIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, nameSchema, personSchema, weekStartSchema } from "./fields";
import { goalFilterSchema, goalOwnerIdSchema, unitSchema, valueSchema } from "./goal";
import type { Topic } from "./topic";

/** Any KPI or value of one. */
export const KPIS_TOPIC: Topic = "kpis";

const weekValueSchema = z.object({ weekStart: weekStartSchema, value: z.number() });
export type WeekValue = z.infer<typeof weekValueSchema>;

export const kpiSchema = z.object({
  id: kpiIdSchema,
  ownerLevel: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  ownerName: z.string(),
  lead: personSchema.describe("The person who enters its values"),
  name: z.string(),
  unit: z.string(),
  target: z.number(),
  threshold: z.number(),
  direction: z.enum(DIRECTIONS),
  latestValue: z.number().nullable(),
  underperforming: z.boolean(),
  trend: z.array(weekValueSchema).describe("Its latest values, oldest first"),
  can: z.object({ edit: z.boolean(), update: z.boolean().describe("Enter its values") }),
});
export type Kpi = z.infer<typeof kpiSchema>;

export const kpiValueSchema = weekValueSchema.extend({ author: personSchema, at: instantSchema });
export type KpiValue = z.infer<typeof kpiValueSchema>;

export const kpiParamSchema = z.object({ id: kpiIdSchema });
export const kpiWeekParamSchema = kpiParamSchema.extend({ weekStart: weekStartSchema });

export const kpiFilterSchema = goalFilterSchema.extend({ only: z.enum(["attention"]).optional() });
export type KpiFilter = z.infer<typeof kpiFilterSchema>;

export const createKpiSchema = z.object({
  id: kpiIdSchema,
  ownerLevel: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  leadId: userIdSchema.optional(),
  name: nameSchema,
  unit: unitSchema.optional(),
  target: valueSchema,
  threshold: valueSchema,
  direction: z.enum(DIRECTIONS),
});
export type CreateKpi = z.infer<typeof createKpiSchema>;

export const editKpiSchema = createKpiSchema.omit({ id: true, ownerLevel: true, ownerId: true }).partial();
export type EditKpi = z.infer<typeof editKpiSchema>;

export const setKpiValueSchema = z.object({
  value: valueSchema,
  at: instantSchema.optional().describe("When it was typed: it never replaces a value typed later"),
});
export type SetKpiValue = z.infer<typeof setKpiValueSchema>;
