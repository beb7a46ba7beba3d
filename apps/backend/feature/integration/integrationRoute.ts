import {
  connectSchema,
  editIntegrationSchema,
  importPreviewSchema,
  integrationParamSchema,
  integrationSchema,
} from "@quarterbeat/contract/integration";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { created, describe, takes } from "../../lib/route";
import type { IntegrationUsecase } from "./integrationUsecase";

export function makeIntegrationRoute(integrations: IntegrationUsecase) {
  const id = takes("param", integrationParamSchema);
  return new Hono<CompanyEnv>()
    .get("/integrations", describe("The connected trackers", 200, pageOf(integrationSchema)), async (c) =>
      c.json(toSinglePage(await integrations.list(c.var.actor))),
    )
    .post(
      "/integrations",
      describe("Connect a tracker", 201, integrationSchema),
      takes("json", connectSchema),
      async (c) => created(c, await integrations.connect(c.var.actor, c.req.valid("json"))),
    )
    .get("/integrations/:id", describe("A connected tracker", 200, integrationSchema), id, async (c) =>
      c.json(await integrations.get(c.var.actor, c.req.valid("param").id)),
    )
    .patch(
      "/integrations/:id",
      describe("Choose what is imported, and where to", 200, integrationSchema),
      id,
      takes("json", editIntegrationSchema),
      async (c) => c.json(await integrations.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/integrations/:id", describe("Disconnect a tracker", 204), id, async (c) => {
      await integrations.disconnect(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .post("/integrations/:id/sync", describe("Sync now", 202), id, async (c) => {
      await integrations.sync(c.var.actor, c.req.valid("param").id);
      return c.json({}, 202);
    })
    .get(
      "/integrations/:id/preview",
      describe("What the import comes to", 200, importPreviewSchema),
      id,
      async (c) => c.json(await integrations.preview(c.var.actor, c.req.valid("param").id)),
    );
}

export type IntegrationRoute = ReturnType<typeof makeIntegrationRoute>;
