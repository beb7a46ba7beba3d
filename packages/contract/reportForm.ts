import { categoryIdSchema, companyIdSchema, questionIdSchema, teamIdSchema } from "@quarterbeat/domain/ids";
import { QUESTION_KINDS } from "@quarterbeat/domain/pulse/pulse";
import { z } from "zod";

import { nameSchema } from "./fields";
import { categorySchema } from "./week";

export const formCategorySchema = categorySchema.extend({ companyId: companyIdSchema });

export const questionSchema = z.object({
  id: questionIdSchema,
  companyId: companyIdSchema,
  teamId: teamIdSchema.nullable(),
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  isHappiness: z.boolean(),
  order: z.number(),
  active: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

export const reportFormFilterSchema = z.object({
  teamId: teamIdSchema.optional().describe("The first that you can edit, if left out"),
});

export const reportFormSchema = z.object({
  teamId: teamIdSchema.nullable().describe("Whose form this is. Null for the company's."),
  editable: z.array(teamIdSchema.nullable()).describe("Every form that you can edit"),
  categories: z.array(formCategorySchema).describe("The company's, then the team's"),
  questions: z.array(questionSchema),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

const addSchema = z.object({ teamId: teamIdSchema.nullish().describe("The whole company, if left out") });

export const addCategorySchema = addSchema.extend({ id: categoryIdSchema, name: nameSchema });
export const addQuestionSchema = addSchema.extend({
  id: questionIdSchema,
  text: nameSchema,
  kind: z.enum(QUESTION_KINDS),
});
export type AddCategory = z.infer<typeof addCategorySchema>;
export type AddQuestion = z.infer<typeof addQuestionSchema>;

const editSchema = z.object({ active: z.boolean(), order: z.int().min(0).describe("Its zero-based index") });

export const editCategorySchema = editSchema.extend({ name: nameSchema }).partial();
export const editQuestionSchema = editSchema.extend({ text: nameSchema }).partial();

export const categoryParamSchema = addCategorySchema.pick({ id: true });
export const questionParamSchema = addQuestionSchema.pick({ id: true });
