import { API_ROOT, SERVER_TIME_HEADER } from "@quarterbeat/contract/http";
import { sql } from "drizzle-orm";
import { Hono } from "hono";
import { describeRoute, openAPIRouteHandler } from "hono-openapi";

import type { Dependencies, Feature } from "./dependencies";
import { Refusal } from "./error";
import { authenticate } from "./middleware/authenticate";
import { findClientAddress } from "./middleware/clientAddress";
import { enterCompany } from "./middleware/enterCompany";
import { answerErrors } from "./middleware/errors";
import { honourIdempotencyKey } from "./middleware/idempotency";
import { receiveJson } from "./middleware/jsonLimit";
import { logRequests } from "./middleware/requestLog";

const COMPANY = "/companies/:companyId";

// A route answers before the middleware below it runs, so this order is the order of trust.
function makeApi(dependencies: Dependencies, features: Feature[]): Hono {
  const { clock, logger, settings } = dependencies;
  const api = new Hono().basePath(API_ROOT);

  api.use(logRequests(logger), (c, next) => {
    c.header(SERVER_TIME_HEADER, clock.now());
    c.header("Cache-Control", "no-store");
    c.header("X-Content-Type-Options", "nosniff");
    return next();
  });
  api.use(findClientAddress(settings.TRUSTED_PROXY_HOPS), receiveJson);
  api.get(
    "/openapi.json",
    openAPIRouteHandler(api, {
      documentation: {
        info: { title: "Quarterbeat", version: "1" },
        servers: [{ url: settings.PUBLIC_URL }],
        components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      },
    }),
  );
  for (const route of features.flatMap((feature) => feature.publicRoutes ?? [])) api.route("/", route);

  api.use(describeRoute({ security: [{ bearer: [] }] }), authenticate(dependencies));
  api.use(`${COMPANY}/*`, enterCompany(dependencies));
  api.use(honourIdempotencyKey(dependencies));
  for (const route of features.flatMap((feature) => feature.accountRoutes ?? [])) api.route("/", route);
  for (const route of features.flatMap((feature) => feature.companyRoutes ?? [])) api.route(COMPANY, route);

  return api.all("*", () => {
    throw new Refusal("not_found");
  });
}

export function makeApp(dependencies: Dependencies, features: Feature[], webApp: Hono): Hono {
  return new Hono()
    .onError(answerErrors(dependencies.logger))
    .get("/healthz", async (c) => {
      await dependencies.db.execute(sql`select 1`).catch(() => {
        throw new Refusal("unavailable");
      });
      return c.json({ ok: true });
    })
    .route("/", makeApi(dependencies, features))
    .route("/", webApp);
}
