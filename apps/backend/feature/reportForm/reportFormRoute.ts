import {
  addCategorySchema,
  addQuestionSchema,
  categoryParamSchema,
  editCategorySchema,
  editQuestionSchema,
  formCategorySchema,
  questionParamSchema,
  questionSchema,
  reportFormFilterSchema,
  reportFormSchema,
} from "@quarterbeat/contract/reportForm";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { ReportFormUsecase } from "./reportFormUsecase";

export function makeReportFormRoute(form: ReportFormUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/report-form",
      describe("The categories and questions of the company or a team", 200, reportFormSchema),
      takes("query", reportFormFilterSchema),
      async (c) => c.json(await form.read(c.var.actor, c.req.valid("query").teamId)),
    )
    .post(
      "/categories",
      describe("Add a category", 201, formCategorySchema),
      takes("json", addCategorySchema),
      async (c) => created(c, await form.addCategory(c.var.actor, c.req.valid("json"))),
    )
    .patch(
      "/categories/:id",
      describe("Rename or move a category, or switch it on or off", 200, formCategorySchema),
      takes("param", categoryParamSchema),
      takes("json", editCategorySchema),
      async (c) => c.json(await form.editCategory(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .post(
      "/questions",
      describe("Add a question", 201, questionSchema),
      takes("json", addQuestionSchema),
      async (c) => created(c, await form.addQuestion(c.var.actor, c.req.valid("json"))),
    )
    .patch(
      "/questions/:id",
      describe("Reword or move a question, or switch it on or off", 200, questionSchema),
      takes("param", questionParamSchema),
      takes("json", editQuestionSchema),
      async (c) => c.json(await form.editQuestion(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    );
}

export type ReportFormRoute = ReturnType<typeof makeReportFormRoute>;
