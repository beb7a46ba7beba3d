import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import {
  connectionSchema,
  connectionTestSchema,
  connectSchema,
  credentialsSchema,
  editIntegrationSchema,
  importPreviewSchema,
  integrationParamSchema,
  integrationSchema,
  matchAccountsSchema,
  trackerAccountSchema,
  trackerProjectSchema,
} from "@quarterbeat/contract/integration";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { created, describe, takes } from "../../lib/route";
import type { ConnectionUsecase } from "./connectionUsecase";
import type { IntegrationUsecase } from "./integrationUsecase";
import type { MatchUsecase } from "./matchUsecase";

const id = takes("param", integrationParamSchema);

export function makeIntegrationRoute(integrations: IntegrationUsecase) {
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

export function makeConnectionRoute(connections: ConnectionUsecase) {
  return new Hono<CompanyEnv>()
    .post(
      "/integrations/test",
      describe("Try an address and a token, and store neither", 200, connectionTestSchema),
      takes("json", connectionSchema),
      async (c) => c.json(await connections.test(c.var.actor, c.req.valid("json"))),
    )
    .put(
      "/integrations/:id/token",
      describe("Replace the token", 204),
      id,
      takes("json", credentialsSchema),
      async (c) => {
        await connections.replaceToken(c.var.actor, c.req.valid("param").id, c.req.valid("json"));
        return c.body(null, 204);
      },
    )
    .get(
      "/integrations/:id/projects",
      describe("The projects that the token can see", 200, pageOf(trackerProjectSchema)),
      id,
      async (c) => c.json(toSinglePage(await connections.listProjects(c.var.actor, c.req.valid("param").id))),
    );
}

export function makeMatchRoute(matches: MatchUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/integrations/:id/accounts",
      describe("The assignees of the issues read, and who each is", 200, pageOf(trackerAccountSchema)),
      id,
      takes("query", directoryQuerySchema),
      async (c) => c.json(await matches.list(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .patch(
      "/integrations/:id/accounts",
      describe("Match accounts to people", 204),
      id,
      takes("json", matchAccountsSchema),
      async (c) => {
        await matches.match(c.var.actor, c.req.valid("param").id, c.req.valid("json").matches);
        return c.body(null, 204);
      },
    );
}

export type IntegrationRoute = ReturnType<typeof makeIntegrationRoute>;
export type ConnectionRoute = ReturnType<typeof makeConnectionRoute>;
export type MatchRoute = ReturnType<typeof makeMatchRoute>;
