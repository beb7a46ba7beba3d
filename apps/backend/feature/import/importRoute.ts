import {
  importKindParamSchema,
  importQuerySchema,
  okrImportQuerySchema,
  okrImportSchema,
  peopleImportSchema,
  templateQuerySchema,
} from "@quarterbeat/contract/import";
import { Hono, type MiddlewareHandler } from "hono";
import { describeRoute } from "hono-openapi";

import type { CompanyEnv } from "../../env";
import { describeDownload, describeFileContent, sendDownload } from "../../lib/download";
import { describe, takes } from "../../lib/route";
import type { OkrImportUsecase } from "./okr/okrImportUsecase";
import type { PeopleImportUsecase } from "./people/peopleImportUsecase";
import type { BuildTemplate } from "./templates";

type Handlers = {
  people: PeopleImportUsecase;
  okrs: OkrImportUsecase;
  buildTemplate: BuildTemplate;
  receiveFile: MiddlewareHandler<CompanyEnv>;
};

export function makeImportRoute({ people, okrs, buildTemplate, receiveFile }: Handlers) {
  const fileBody = describeRoute({
    requestBody: { required: true, content: describeFileContent(["csv", "xlsx"]) },
  });
  return new Hono<CompanyEnv>()
    .post(
      "/imports/people",
      describe("Import people with their teams and roles, as unsent invites", 200, peopleImportSchema),
      fileBody,
      takes("query", importQuerySchema),
      receiveFile,
      async (c) => {
        const file = Buffer.from(await c.req.arrayBuffer());
        return c.json(await people.importFile(c.var.actor, file, c.req.valid("query")));
      },
    )
    .post(
      "/imports/okrs",
      describe("Import objectives and key results", 200, okrImportSchema),
      fileBody,
      takes("query", okrImportQuerySchema),
      receiveFile,
      async (c) => {
        const file = Buffer.from(await c.req.arrayBuffer());
        return c.json(await okrs.importFile(c.var.actor, file, c.req.valid("query")));
      },
    )
    .get(
      "/imports/:kind/template",
      describeDownload("A file with the import's headings and example rows", "csv", "xlsx"),
      takes("param", importKindParamSchema),
      takes("query", templateQuerySchema),
      (c) =>
        sendDownload(c, buildTemplate(c.var.actor, c.req.valid("param").kind, c.req.valid("query").format)),
    );
}
