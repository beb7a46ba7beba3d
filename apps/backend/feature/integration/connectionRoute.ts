import {
  connectionSchema,
  connectionTestSchema,
  credentialsSchema,
  integrationParamSchema,
  trackerProjectSchema,
} from "@quarterbeat/contract/integration";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { describe, takes } from "../../lib/route";
import type { ConnectionUsecase } from "./connectionUsecase";

export function makeConnectionRoute(connections: ConnectionUsecase) {
  const id = takes("param", integrationParamSchema);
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

export type ConnectionRoute = ReturnType<typeof makeConnectionRoute>;
