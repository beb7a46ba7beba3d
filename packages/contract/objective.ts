import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { PACES } from "@quarterbeat/domain/goal/pace";
import { type ObjectiveId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { instantSchema, nameSchema, optionalText, quarterSchema, weekStartSchema } from "./fields";
import { goalFilterSchema, goalOwnerIdSchema } from "./goal";
import { keyResultSchema } from "./keyResult";
import type { Topic } from "./topic";

/** Any objective, key result or check-in. */
export const OKRS_TOPIC: Topic = "okrs";
export const objectiveTopic = (id: ObjectiveId): Topic => `objective:${id}`;

export const objectiveLinkSchema = z.object({ id: objectiveIdSchema, title: z.string() });
export type ObjectiveLink = z.infer<typeof objectiveLinkSchema>;

export const objectiveSummarySchema = objectiveLinkSchema.extend({
  level: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  ownerName: z.string(),
  parentId: objectiveIdSchema.nullable().describe("Null too where the parent is hidden from you"),
  parent: objectiveLinkSchema.nullable(),
  quarter: quarterSchema,
  progress: z.number(),
  shareGone: z.number().describe("Of its quarter"),
  pace: z.enum(PACES).nullable().describe("Null with no key results and no children"),
  stale: z.boolean().describe("One of its key results is"),
  childCount: z.number(),
  lastCheckInAt: instantSchema
    .nullable()
    .describe("With no key results, the latest among its visible descendants"),
  closedAt: instantSchema.nullable(),
  can: z.object({ edit: z.boolean(), manage: z.boolean().describe("Close, reopen or copy it") }),
});
export type ObjectiveSummary = z.infer<typeof objectiveSummarySchema>;

export const objectiveSchema = objectiveSummarySchema.extend({
  keyResults: z.array(keyResultSchema),
  forecast: z.number().nullable(),
  history: z.array(z.object({ weekStart: weekStartSchema, progress: z.number() })),
  closingNote: z.string().nullable(),
});
export type Objective = z.infer<typeof objectiveSchema>;

/** An objective as it stood at a week's end, and how far it moved in that week. */
export const objectiveMovementSchema = objectiveSummarySchema
  .pick({ id: true, title: true, level: true, ownerName: true, progress: true, shareGone: true, pace: true })
  .extend({ change: z.number() });
export type ObjectiveMovement = z.infer<typeof objectiveMovementSchema>;

export const objectiveParamSchema = z.object({ id: objectiveIdSchema });

export const objectiveFilterSchema = goalFilterSchema.extend({
  quarter: quarterSchema.optional().describe("The present one unless given"),
  level: z.enum(GOAL_LEVELS).optional(),
  parentId: objectiveIdSchema.optional(),
  only: z.enum(["unaligned", "attention", "open", "uncopied"]).optional(),
  q: optionalText(LIMITS.name).optional().describe("Part of its title"),
});
export type ObjectiveFilter = z.infer<typeof objectiveFilterSchema>;

export const createObjectiveSchema = z.object({
  id: objectiveIdSchema,
  level: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  quarter: quarterSchema,
  title: nameSchema,
  parentId: objectiveIdSchema.nullish(),
});
export type CreateObjective = z.infer<typeof createObjectiveSchema>;

export const editObjectiveSchema = createObjectiveSchema
  .pick({ title: true, ownerId: true, parentId: true })
  .partial();
export type EditObjective = z.infer<typeof editObjectiveSchema>;

export const closeObjectiveSchema = z.object({ note: optionalText(LIMITS.message).optional() });

const MOST_COPIED_AT_ONCE = 200;

export const copyObjectivesSchema = z.object({
  objectiveIds: z
    .array(objectiveIdSchema)
    .min(1)
    .max(MOST_COPIED_AT_ONCE, t("objective.copy.tooMany", { max: MOST_COPIED_AT_ONCE })),
});

export const copiesSchema = z.object({
  objectiveIds: z.array(objectiveIdSchema).describe("The new copies. One that was copied before gets none."),
});
