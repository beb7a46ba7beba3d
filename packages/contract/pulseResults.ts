import { questionIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { dashboardFilterSchema, pulseTrendSchema, teamNameSchema } from "./dashboard";
import { personSchema } from "./fields";
import { pageQuerySchema } from "./page";
import { pulseAnswerSchema, pulseAverageSchema, pulseEntrySchema } from "./pulse";

export const pulseFilterSchema = dashboardFilterSchema.extend({
  questionId: questionIdSchema.optional().describe("The happiness question, if left out"),
  userId: userIdSchema.optional().describe("One person, beside their home team"),
});
export type PulseFilter = z.infer<typeof pulseFilterSchema>;

export const pulsePeopleFilterSchema = pulseFilterSchema.extend(pageQuerySchema.shape);
export type PulsePeopleFilter = z.infer<typeof pulsePeopleFilterSchema>;

const resultQuestionSchema = pulseEntrySchema
  .pick({ questionId: true, text: true, kind: true, active: true })
  .extend({ team: teamNameSchema.nullable().describe("Null for a question of the whole company") });
export type ResultQuestion = z.infer<typeof resultQuestionSchema>;

export const pulseResultsSchema = z.object({
  question: resultQuestionSchema,
  questions: z.array(resultQuestionSchema).describe("All that this company, team or person is asked"),
  person: personSchema.nullable(),
  team: teamNameSchema.nullable().describe("Whose average the trend is; null for the company's"),
  trend: pulseTrendSchema,
  teams: z
    .array(teamNameSchema.extend(pulseAverageSchema.shape))
    .describe("Up to 50 of the teams one level down, lowest average first"),
  teamCount: z.number(),
});
export type PulseResults = z.infer<typeof pulseResultsSchema>;

export const personAnswersSchema = z.object({
  person: personSchema,
  answers: z
    .array(pulseAnswerSchema.omit({ questionId: true }))
    .describe("In the trend's weeks, oldest first"),
});
export type PersonAnswers = z.infer<typeof personAnswersSchema>;
