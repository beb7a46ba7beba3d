import { Hono } from "hono";

import { fakeGithub } from "./fakeGithub";
import { fakeJira } from "./fakeJira";
import type { FakeSite, SiteEnv } from "./fakeSite";

/** Serves each site's API at /<its name>, and as Atlassian's gateway does at /ex/jira/<its name>. */
export function makeFakeTrackers(sites: ReadonlyMap<string, FakeSite>): Hono {
  const api = new Hono<SiteEnv>()
    .basePath("/:site")
    .use(async (c, next) => {
      const site = sites.get(c.req.param("site") ?? "");
      if (!site) return c.notFound();
      c.set("site", site);
      return (await site.intercept?.(c)) ?? next();
    })
    .route("/", fakeJira)
    .route("/", fakeGithub);
  return new Hono().route("/ex/jira", api).route("/", api);
}
