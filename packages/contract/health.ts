import { FULL_SCORE, HEALTH_PARTS, sumOfParts } from "@quarterbeat/domain/health/weights";
import { CATEGORY_KINDS } from "@quarterbeat/domain/item/item";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { pulseAverageSchema } from "./pulse";
import type { Topic } from "./topic";
import { measuresSchema } from "./week";

/** Any count of items or reports in the company. */
export const TALLIES_TOPIC: Topic = "tallies";
export const HEALTH_WEIGHTS_TOPIC: Topic = "health-weights";

export const itemMeasuresSchema = measuresSchema.extend({
  sections: z
    .record(z.enum(CATEGORY_KINDS), z.number())
    .describe("How many items each kind of section lists"),
});
export type ItemMeasures = z.infer<typeof itemMeasuresSchema>;

const notAWeight = t("health.errors.weight");

export const healthWeightsSchema = z
  .record(z.enum(HEALTH_PARTS), z.int(notAWeight).min(0, notAWeight).max(FULL_SCORE, notAWeight))
  .refine((weights) => sumOfParts((part) => weights[part]) === FULL_SCORE, t("health.errors.sum"));

export const healthScoreSchema = z.object({
  score: z.number().nullable().describe("From 0 to 100; null with nothing to go by"),
  parts: z
    .record(z.enum(HEALTH_PARTS), z.number().nullable())
    .describe("From 0 to 1, where 1 is best; null for a part that is left out"),
});

export const healthFactsSchema = z.object({
  objectives: z.object({ count: z.number(), progress: z.number().nullable() }),
  happiness: pulseAverageSchema,
  reports: z.object({ expected: z.number(), submitted: z.number() }),
  items: z.object({ count: z.number(), open: z.number(), overdue: z.number() }),
});

/** One week of the company, or of a team with its sub-teams. */
export type Health = z.infer<typeof healthScoreSchema> & z.infer<typeof healthFactsSchema>;
