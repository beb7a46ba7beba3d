import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { serve } from "@hono/node-server";
import { makeFakeSite } from "@quarterbeat/dev/trackers/fakeSite";
import { makeFakeTrackers } from "@quarterbeat/dev/trackers/fakeTrackers";

import { ok } from "../../../test/support/client";

export const JIRA_CLOUD = {
  name: "Jira Cloud",
  provider: "jira",
  accountEmail: "bot@example.test",
  projects: ["WEB", "API"],
};
export const DATA_CENTER = { name: "Jira Data Center", provider: "jira", projects: ["WEB", "API"] };
export const GITHUB = { name: "GitHub", provider: "github", projects: ["acme/web", "acme/api"] };
export const TRACKERS = [JIRA_CLOUD, DATA_CENTER, GITHUB];

const sites = new Map();
const listener = serve({ fetch: makeFakeTrackers(sites).fetch, hostname: "127.0.0.1", port: 0 }).unref();
const listening = once(listener, "listening");

/** A fake tracker of its own, on loopback. New issues go to the first of its two projects. */
export async function openSite(server, { provider, accountEmail, projects } = JIRA_CLOUD) {
  await listening;
  const name = randomUUID();
  const site = makeFakeSite(
    server.clock,
    `token-${randomUUID()}`,
    Object.fromEntries(projects.map((key) => [key, `About ${key}`])),
  );
  sites.set(name, site);
  const baseUrl = `http://127.0.0.1:${listener.address().port}/${name}`;
  return Object.assign(site, {
    connection: { provider, accountEmail, baseUrl, token: site.token },
    open: (title, fields = {}) => site.add({ project: projects[0], title, ...fields }),
  });
}

/** Connects a site's first project. `sync` and `edit` return once their jobs have run. */
export async function connect(server, admin, site, fields = {}) {
  const id = randomUUID();
  const path = `/integrations/${id}`;
  await ok(
    admin.post("/integrations", {
      id,
      ...site.connection,
      projectKeys: [...site.projects.keys()].slice(0, 1),
      ...fields,
    }),
  );
  async function settle(call) {
    await ok(call);
    await server.runJobs();
    return ok(admin.get(path));
  }
  return {
    id,
    path,
    read: (part = "") => ok(admin.get(path + part)),
    sync: () => settle(admin.post(`${path}/sync`)),
    edit: (edits, part = "") => settle(admin.patch(path + part, edits)),
  };
}

/** A person's week, an item a line: "plan: Fix it", "done: Fixed it" or "dropped: Never mind". */
export async function linesOf(person, weekStart = undefined) {
  const { items } = await person.week(weekStart);
  const stateOf = (item) => (item.status === "done" ? "done" : item.lastWeek ? "dropped" : "plan");
  return items.map((item) => `${stateOf(item)}: ${item.text}`).sort();
}
