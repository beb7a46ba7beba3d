import {
  itemIdSchema,
  keyResultIdSchema,
  kpiIdSchema,
  objectiveIdSchema,
  projectIdSchema,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { z } from "zod";

import { instantSchema, optionalText, quarterSchema, weekStartSchema } from "./fields";
import { pageQuerySchema } from "./page";

export const HIT_KINDS = ["person", "objective", "keyResult", "kpi", "project", "tag", "item"] as const;
export type HitKind = (typeof HIT_KINDS)[number];

/** Of each kind but items, where no kind is asked for. */
export const FIRST_HITS = 5;

export const searchQuerySchema = pageQuerySchema.extend({
  q: optionalText(LIMITS.name).describe(
    "Each word must start a word of the hit, in any case, with or without accents",
  ),
  kind: z
    .enum(HIT_KINDS)
    .optional()
    .describe(`Without it, up to ${FIRST_HITS} of each other kind come first, and then all items`),
});
export type SearchFilter = z.infer<typeof searchQuerySchema>;

const namedSchema = z.object({ text: z.string() });
const ownedSchema = namedSchema.extend({ ownerName: z.string(), createdAt: instantSchema });

export const hitSchema = z.discriminatedUnion("kind", [
  namedSchema.extend({ kind: z.literal("person"), id: userIdSchema }),
  ownedSchema.extend({ kind: z.literal("objective"), id: objectiveIdSchema, quarter: quarterSchema }),
  ownedSchema.extend({
    kind: z.literal("keyResult"),
    id: keyResultIdSchema,
    objectiveId: objectiveIdSchema,
    quarter: quarterSchema,
  }),
  ownedSchema.extend({ kind: z.literal("kpi"), id: kpiIdSchema }),
  ownedSchema.extend({ kind: z.literal("project"), id: projectIdSchema }),
  namedSchema.extend({ kind: z.literal("tag"), id: z.string() }),
  ownedSchema.extend({ kind: z.literal("item"), id: itemIdSchema, weekStart: weekStartSchema }),
]);
export type Hit = z.infer<typeof hitSchema>;
