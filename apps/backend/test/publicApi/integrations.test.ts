import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { connect, GITHUB, JIRA_CLOUD, openSite } from "../../feature/integration/test/trackers";
import { ok, outcome } from "../support/client";
import { createCompany } from "../support/people";
import { serverForTests } from "../support/serverForTests";
import { expectList } from "./expectations";

const server = serverForTests();

test.each([JIRA_CLOUD, GITHUB])("C/integrations lists a created $name connection", async (tracker) => {
  const { admin } = await createCompany(server);
  const { connection } = await openSite(server, tracker);
  const { provider, baseUrl } = connection;
  const expected = { id: randomUUID(), provider, baseUrl, projectKeys: [tracker.projects[0]] };
  expect(await outcome(admin.post("/integrations", { ...connection, ...expected }))).toBe("201");
  await expectList(admin, "/integrations", [{ ...expected, lastSyncAt: null, lastError: null }]);
});

test("GET C/integrations omits the tracker's token", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server);
  await connect(server, admin, site);
  expect(JSON.stringify(await ok(admin.get("/integrations")))).not.toContain(site.token);
});

test("POST C/integrations/:id/sync answers 202", async () => {
  const { admin } = await createCompany(server);
  const { path } = await connect(server, admin, await openSite(server));
  expect(await outcome(admin.post(`${path}/sync`))).toBe("202");
});
