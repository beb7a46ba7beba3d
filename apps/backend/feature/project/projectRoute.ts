import { pageOf } from "@quarterbeat/contract/page";
import {
  createProjectSchema,
  editProjectSchema,
  projectFilterSchema,
  projectParamSchema,
  projectSchema,
} from "@quarterbeat/contract/project";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { created, describe, takes } from "../../lib/route";
import type { ProjectReader } from "./projectReader";
import type { ProjectUsecase } from "./projectUsecase";

export function makeProjectRoute(projects: ProjectUsecase, reader: ProjectReader) {
  const id = takes("param", projectParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/projects",
      describe("Projects, with their progress", 200, pageOf(projectSchema)),
      takes("query", projectFilterSchema),
      async (c) => c.json(await reader.list(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/projects",
      describe("Create a project", 201, projectSchema),
      takes("json", createProjectSchema),
      async (c) => created(c, await projects.create(c.var.actor, c.req.valid("json"))),
    )
    .get("/projects/:id", describe("A project", 200, projectSchema), id, async (c) =>
      c.json(await reader.get(c.var.actor, c.req.valid("param").id)),
    )
    .patch(
      "/projects/:id",
      describe("Edit a project", 200, projectSchema),
      id,
      takes("json", editProjectSchema),
      async (c) => c.json(await projects.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/projects/:id", describe("Delete a project, but not its items", 204), id, async (c) => {
      await projects.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    });
}

export type ProjectRoute = ReturnType<typeof makeProjectRoute>;
