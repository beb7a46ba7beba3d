import { questionIdSchema, type TeamId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { MAX_STARS, QUESTION_KINDS } from "@quarterbeat/domain/pulse/pulse";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { instantSchema, optionalText, weekStartSchema } from "./fields";
import type { Topic } from "./topic";

export const teamPulseTopic = (teamId: TeamId): Topic => `pulse:${teamId}`;

export const pulseAverageSchema = z.object({
  average: z.number().nullable().describe("Null while fewer than 3 people have answered"),
  approximate: z.boolean().describe("Rounded to half a star"),
  answers: z.number().nullable(),
});

export const pulseEntrySchema = z.object({
  questionId: questionIdSchema,
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  isHappiness: z.boolean(),
  active: z.boolean(),
  stars: z.number().nullable(),
  answer: z.string().nullable().describe("The reply to a text question"),
  team: pulseAverageSchema,
});
export type PulseEntry = z.infer<typeof pulseEntrySchema>;

export const answerParamSchema = z.object({ weekStart: weekStartSchema, questionId: questionIdSchema });

export const answerPulseSchema = z.object({
  stars: z.int(t("pulse.errors.stars")).min(1).max(MAX_STARS).optional(),
  answer: optionalText(LIMITS.message).optional(),
  at: instantSchema.optional(),
});
export type AnswerPulse = z.infer<typeof answerPulseSchema>;

export const pulseAnswerSchema = answerParamSchema.extend(
  pulseEntrySchema.pick({ stars: true, answer: true }).shape,
);
export type PulseAnswer = z.infer<typeof pulseAnswerSchema>;
