import { randomUUID } from "node:crypto";

import { integrations } from "@quarterbeat/drizzle/integrationSchema";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { allowedAddresses } from "../../../infra/trackers/addressGuard";
import { ok, outcome } from "../../../test/support/client";
import { auditTrail } from "../../../test/support/organisation";
import { createCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { connect, GITHUB, linesOf, openSite, TRACKERS } from "./trackers";

const known = new Set(["allowed.test"]);
const server = serverForTests({
  env: { TRACKER_ALLOWED_HOSTS: "127.0.0.1, allowed.test" },
  dns: { lookup: async (host) => (known.has(host) ? [{ address: "127.0.0.1", family: 4 }] : []) },
});

const atHost = (site, host) => site.connection.baseUrl.replace("127.0.0.1", host);

function watch(site) {
  const hosts = [];
  site.intercept = (c) => void hosts.push(new URL(c.req.url).hostname);
  return hosts;
}

test.each([
  ["https://jira.test", ["93.184.216.34", "2606:2800:220:1::1"], "passes"],
  ["http://jira.test", ["93.184.216.34"], "plainHttp"],
  ["https://jira.test", [], "unknownHost"],
  ["https://jira.test", ["93.184.216.34", "10.0.0.5"], "privateAddress"],
  ...[
    "127.0.0.2",
    "0.0.0.0",
    "172.16.0.9",
    "192.168.1.9",
    "169.254.0.9",
    "100.64.0.9",
    "::1",
    "fd00::9",
    "fe80::9",
    "::ffff:10.0.0.5",
    "64:ff9b::a00:5",
    "2002:a00:5::",
  ].map((address) => ["https://jira.test", [address], "privateAddress"]),
  ...["https://10.0.0.5", "https://0x0a000005", "https://[::ffff:a00:5]"].map((url) => [
    url,
    [],
    "privateAddress",
  ]),
  ["http://inside.test:8080", ["10.0.0.5"], "passes"],
  ["https://inside.test:9090", ["10.0.0.5"], "privateAddress"],
])("the guard's answer to %s at %j is %s", async (url, addresses, expected) => {
  const surroundings = {
    settings: { TRACKER_ALLOWED_HOSTS: ["inside.test:8080"] },
    dns: { lookup: async () => addresses.map((address) => ({ address })) },
  };
  expect(
    await allowedAddresses(new URL(url), surroundings).then(
      () => "passes",
      (error) => error.fault,
    ),
  ).toBe(expected);
});

test("a host is checked on connecting and on every sync, and is called at the address that was checked", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server);
  const hosts = watch(site);
  const baseUrl = atHost(site, "turncoat.test").replace("http:", "https:");
  const integration = await connect(server, admin, site, { baseUrl });

  known.add("turncoat.test");
  expect((await integration.sync()).lastError).toContain("private network");
  const refusal = await admin.post("/integrations", {
    id: randomUUID(),
    ...site.connection,
    baseUrl,
    projectKeys: [],
  });
  expect(refusal.body.error.fields.baseUrl).toContain("private network");
  expect(hosts).toEqual([]);

  await ok(admin.post("/integrations/test", { ...site.connection, baseUrl: atHost(site, "allowed.test") }));
  expect(hosts).toEqual(["allowed.test"]);
});

test.each([
  ["a redirect", (c, url) => c.redirect(url)],
  ["a link to the next page", (c, url) => c.json([], 200, { Link: `<${url}>; rel="next"` })],
])("the token does not follow %s to another host", async (_how, sendTo) => {
  const { admin } = await createCompany(server);
  const [site, other] = [await openSite(server, GITHUB), await openSite(server, GITHUB)];
  const hosts = watch(other);
  site.intercept = (c) =>
    c.req.path.endsWith("/issues") ? sendTo(c, `${atHost(other, "allowed.test")}/user`) : undefined;
  expect((await (await connect(server, admin, site)).sync()).lastError).toContain("another address");
  expect(hosts).toEqual([]);
});

test.each(TRACKERS)(
  "testing a connection to $name names the account, or the field at fault",
  async (tracker) => {
    const { admin } = await createCompany(server);
    const site = await openSite(server, tracker);
    const tryWith = async (changes) =>
      (await admin.post("/integrations/test", { ...site.connection, ...changes })).body;

    expect((await tryWith({ baseUrl: `${site.connection.baseUrl}/` })).accountName).toMatch(/import.bot/i);
    expect((await tryWith({ token: "wrong" })).error.fields.token).toContain("did not accept");
    site.intercept = (c) => c.html("<h1>Sign in</h1>");
    expect((await tryWith({})).error.fields.baseUrl).toContain("root of the API");
  },
);

test("through Atlassian's gateway, items link to the site itself", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server);
  const { origin, pathname, href } = new URL(site.connection.baseUrl);
  site.open("Scoped");
  await (await connect(server, admin, site, { baseUrl: `${origin}/ex/jira${pathname}` })).sync();
  expect((await admin.week()).items[0].externalUrl).toBe(`${href}/browse/WEB-1`);
});

test("a token is replaced only by one that works, and is in no reply, row, log or audit entry", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server);
  site.open("Arrives");
  const integration = await connect(server, admin, site, { token: "expired-token" });
  expect((await integration.sync()).lastError).toContain("did not accept the token");

  expect(await outcome(admin.put(`${integration.path}/token`, { token: "also-wrong" }))).toBe(
    "400 invalid_input",
  );
  await ok(admin.put(`${integration.path}/token`, { token: site.token }));
  await server.runJobs();
  expect(await linesOf(admin)).toEqual(["plan: Arrives"]);

  const trail = await auditTrail(admin);
  expect(trail.join()).toMatch(/Replaced the token for Jira at .*Chose the project WEB.*Connected Jira/);
  const everything = JSON.stringify([
    await integration.read(),
    trail,
    server.log,
    await server.db.select().from(integrations),
  ]);
  expect(everything).not.toMatch(new RegExp(`${site.token}|${btoa(site.token).slice(0, 20)}|expired-token`));
});

test("bad input is refused, a replay changes nothing, and another company's integration does not exist", async () => {
  const { admin } = await createCompany(server);
  const other = await createCompany(server);
  const request = {
    id: randomUUID(),
    ...(await openSite(server, GITHUB)).connection,
    projectKeys: ["acme/web"],
  };
  for (const changes of [
    { baseUrl: "file:///issues" },
    { baseUrl: "https://user:secret@allowed.test" },
    { baseUrl: "https://[" },
    { token: "two\nlines" },
    { projectKeys: ["acme/.."] },
    { provider: "jira", projectKeys: ['A" OR project != "A'] },
    { weeksBack: 14 },
  ])
    expect(await outcome(admin.post("/integrations", { ...request, ...changes }))).toBe("400 invalid_input");

  const path = `/integrations/${request.id}`;
  expect(await outcome(admin.post("/integrations", request))).toBe("201");
  expect(await outcome(admin.post("/integrations", request))).toBe("200");
  expect(await outcome(other.admin.post("/integrations", request))).toBe("409 id_taken");
  for (const call of [
    other.admin.get(path),
    other.admin.get(`${path}/projects`),
    other.admin.post(`${path}/sync`),
    admin.patch(path, { projectTeams: [{ key: "acme/web", teamId: other.firstTeamId }] }),
  ])
    expect(await outcome(call)).toBe("404 not_found");
});

test("a company's tokens go with its last person", async () => {
  const { id, admin } = await createCompany(server);
  await connect(server, admin, await openSite(server));
  await ok(admin.account.post("/me/delete", { password: PASSWORD }));
  await server.runJobs();
  expect(await server.db.$count(integrations, eq(integrations.companyId, id))).toBe(0);
});

test.each([
  [401, true],
  [502, false],
])("after a %i from the tracker, needsNewToken is %s", async (status, expected) => {
  const { admin } = await createCompany(server);
  const site = await openSite(server);
  site.intercept = (c) => c.json({}, status);
  const integration = await connect(server, admin, site);
  expect((await integration.sync()).needsNewToken).toBe(expected);
});
