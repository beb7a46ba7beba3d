import { DIRECTIONS } from "@quarterbeat/domain/goal/levels";
import { PACES } from "@quarterbeat/domain/goal/pace";
import {
  checkInIdSchema,
  keyResultIdSchema,
  objectiveIdSchema,
  teamIdSchema,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { z } from "zod";

import {
  instantSchema,
  nameSchema,
  optionalText,
  personSchema,
  quarterSchema,
  weekStartSchema,
} from "./fields";
import { unitSchema, valueSchema } from "./goal";
import { pageQuerySchema } from "./page";

export const MOST_KEY_RESULTS = 50;

const callSchema = z.enum(PACES).nullable().describe("The owner's own call of the pace");

export const keyResultSchema = z.object({
  id: keyResultIdSchema,
  objectiveId: objectiveIdSchema,
  objectiveTitle: z.string(),
  ownerId: userIdSchema,
  ownerName: z.string(),
  title: z.string(),
  startValue: z.number(),
  targetValue: z.number(),
  currentValue: z.number(),
  direction: z.enum(DIRECTIONS).describe("Where target equals start: stay at or above it, or at or below"),
  unit: z.string(),
  progress: z.number(),
  shareGone: z.number().describe("Of its quarter"),
  pace: z.enum(PACES),
  call: callSchema,
  stale: z.boolean(),
  lastCheckInAt: instantSchema.nullable(),
  can: z.object({ edit: z.boolean(), checkIn: z.boolean() }),
});
export type KeyResult = z.infer<typeof keyResultSchema>;

export const keyResultParamSchema = z.object({ id: keyResultIdSchema });

export const keyResultFilterSchema = pageQuerySchema.extend({
  quarter: quarterSchema,
  ownerId: userIdSchema.optional(),
  teamId: teamIdSchema.optional(),
  q: optionalText(LIMITS.name).optional().describe("Part of its title"),
});
export type KeyResultFilter = z.infer<typeof keyResultFilterSchema>;

export const addKeyResultSchema = z.object({
  id: keyResultIdSchema,
  title: nameSchema,
  startValue: valueSchema,
  targetValue: valueSchema,
  direction: z.enum(DIRECTIONS).optional(),
  unit: unitSchema.optional(),
  ownerId: userIdSchema.nullish(),
});
export type AddKeyResult = z.infer<typeof addKeyResultSchema>;

export const editKeyResultSchema = addKeyResultSchema.omit({ id: true }).partial();
export type EditKeyResult = z.infer<typeof editKeyResultSchema>;

export const checkInSchema = z.object({
  id: checkInIdSchema,
  keyResultId: keyResultIdSchema,
  keyResult: z.object({ title: z.string(), unit: z.string(), objectiveId: objectiveIdSchema }),
  author: personSchema,
  value: z.number(),
  previousValue: z.number().describe("That of the check-in before it, or the start"),
  note: z.string().nullable(),
  call: callSchema,
  at: instantSchema,
  can: z.object({ edit: z.boolean() }),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInParamSchema = z.object({ id: checkInIdSchema });

export const addCheckInSchema = z.object({
  id: checkInIdSchema,
  value: valueSchema,
  note: optionalText(LIMITS.message).nullish(),
  call: callSchema.optional(),
  at: instantSchema.optional().describe("When the value held; a time in the future counts as now"),
});
export type AddCheckIn = z.infer<typeof addCheckInSchema>;

export const correctCheckInSchema = addCheckInSchema.omit({ id: true, at: true }).partial();
export type CorrectCheckIn = z.infer<typeof correctCheckInSchema>;

export const teamWeekParamSchema = z.object({ teamId: teamIdSchema, weekStart: weekStartSchema });

export const weekKeyResultSchema = keyResultSchema.extend({
  week: z.object({
    value: z.number().nullable().describe("Its last check-in of that week; null if it was not updated"),
    progress: z.number(),
    change: z.number().describe("In progress, since the week before"),
  }),
});
export type WeekKeyResult = z.infer<typeof weekKeyResultSchema>;
