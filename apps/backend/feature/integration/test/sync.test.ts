import { addTime, DAY, HOUR, MINUTE } from "@quarterbeat/domain/time/instant";
import { describe, expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, START } from "../../../test/support/testServer";
import { connect, GITHUB, linesOf, openSite, TRACKERS } from "./trackers";

const server = serverForTests();

const runSyncJob = ({ id }) =>
  server.backend.jobs.find(({ name }) => name === "syncTracker").run({ integrationId: id });

describe.each(TRACKERS)("$name", (tracker) => {
  async function setUp(titles, fields = {}) {
    const { admin } = await createCompany(server);
    const site = await openSite(server, tracker);
    const issues = titles.map((title) => site.open(title));
    return { admin, site, issues, integration: await connect(server, admin, site, fields) };
  }

  test("three open issues give exactly three plans, synced twice or twice at once", async () => {
    const { admin, site, integration } = await setUp(["One", "Two"]);
    site.open("Three #launch", { dueDate: "2027-02-19" });
    site.open("A pull request", { isPullRequest: true });

    await Promise.all([runSyncJob(integration), runSyncJob(integration)]);
    const { items, measures } = await admin.week();
    expect(await linesOf(admin)).toEqual(["plan: One", "plan: Three #launch", "plan: Two"]);
    expect(items[2]).toMatchObject({
      kind: "plans",
      source: "tracker",
      unassigned: true,
      tags: ["launch"],
      dueDate: "2027-02-19",
    });
    expect(items[2].externalKey).toMatch(/^(WEB-|web#)3$/);
    expect(items[2].externalUrl).toContain(`${site.connection.baseUrl}/browse/`);
    expect(measures.completionRatio).toBeNull();

    await integration.sync();
    expect(await integration.sync()).toMatchObject({
      lastError: null,
      issuesRead: null,
      lastSyncAt: expect.any(String),
    });
    expect((await admin.week()).items).toEqual(items);
  });

  test("the next sync completes one that stopped halfway, which then writes nothing more", async () => {
    const { admin, site, issues, integration } = await setUp(
      Array.from({ length: 130 }, (_, index) => `Issue ${index}`),
    );
    let resume: () => void;
    const stopped = new Promise((stop) => {
      site.intercept = (c) => {
        if (!/after=|nextPageToken=|startAt=[1-9]/.test(c.req.url)) return undefined;
        site.intercept = undefined;
        stop();
        return new Promise((resolve) => {
          resume = resolve;
        });
      };
    });
    const first = runSyncJob(integration);
    await stopped;
    expect([80, 100]).toContain((await linesOf(admin)).length);
    expect((await integration.read()).lastSyncAt).toBeNull();

    await integration.sync();
    site.change(issues.at(-1), { title: "Seen only by the first sync" });
    resume();
    await first;
    expect(await linesOf(admin)).toEqual(issues.map((_, index) => `plan: Issue ${index}`).sort());
  });

  test("an item follows its issue as it is renamed, resolved, abandoned and reopened", async () => {
    const { admin, site, issues, integration } = await setUp(["Ship", "Idea"]);
    await integration.sync();
    const ids = (await admin.week()).items.map(({ id }) => id);

    site.change(issues[0], { title: "Ship it", closedAt: server.clock.now() });
    site.change(issues[1], { closedAt: server.clock.now(), isAbandoned: true });
    await integration.sync();
    expect(await linesOf(admin)).toEqual(["done: Ship it", "dropped: Idea"]);

    for (const issue of issues) site.change(issue, { closedAt: null });
    await integration.sync();
    expect(await linesOf(admin)).toEqual(["plan: Idea", "plan: Ship it"]);
    expect((await admin.week()).items.map(({ id }) => id)).toEqual(ids);
  });

  test("resolved issues fill reports from last week on, or further back if the admin chooses", async () => {
    const { admin, site, integration } = await setUp([]);
    site.open("Last week", { closedAt: addTime(START, -7 * DAY), updatedAt: addTime(START, -7 * DAY) });
    site.open("Long ago, with a new comment", { closedAt: addTime(START, -21 * DAY) });
    site.open("Long ago", { closedAt: addTime(START, -21 * DAY), updatedAt: addTime(START, -21 * DAY) });
    await integration.sync();
    expect(await linesOf(admin, LAST_WEEK)).toEqual(["done: Last week"]);
    expect([...(await linesOf(admin)), ...(await linesOf(admin, "2027-01-25"))]).toEqual([]);

    await integration.edit({ weeksBack: 13 });
    expect(await linesOf(admin, "2027-01-25")).toEqual([
      "done: Long ago",
      "done: Long ago, with a new comment",
    ]);
  });

  test("an issue that is deleted or moved out is dropped, and one that moves back is a plan again", async () => {
    const { admin, site, issues, integration } = await setUp(["Deleted", "Moved", "Stays"]);
    await integration.sync();
    const original = { ...issues[1] };
    site.issues.delete(issues[0]);
    site.change(issues[1], { project: tracker.projects[1], ...(tracker.provider === "github" && { id: 7 }) });
    await integration.sync();
    expect(await linesOf(admin)).toEqual(["dropped: Deleted", "dropped: Moved", "plan: Stays"]);

    site.change(issues[1], original);
    await integration.sync();
    expect(await linesOf(admin)).toEqual(["dropped: Deleted", "plan: Moved", "plan: Stays"]);
  });

  test("a token revoked during a sync, or a project out of sight, drops nothing and is named", async () => {
    const { admin, site, integration } = await setUp(["Kept"], { projectKeys: tracker.projects });
    const { lastSyncAt } = await integration.sync();

    site.intercept = (c) => {
      if (/search|issues/.test(c.req.path)) site.token = "another";
    };
    expect(await integration.sync()).toMatchObject({
      lastSyncAt,
      lastError: expect.stringContaining("did not accept the token"),
    });

    Object.assign(site, { intercept: undefined, token: site.connection.token });
    site.projects.delete(tracker.projects[0]);
    site.open("Elsewhere", { project: tracker.projects[1] });
    expect((await integration.sync()).lastError).toBe(
      `${tracker.projects[0]}: This project does not exist, or the token cannot see it.`,
    );
    expect(await linesOf(admin)).toEqual(["plan: Elsewhere", "plan: Kept"]);
  });

  test("all the projects that the token sees are offered", async () => {
    const { site, integration } = await setUp([], { projectKeys: [] });
    for (let index = 0; index < 150; index++) site.projects.set(`${tracker.projects[0]}${index}`, "");
    expect((await integration.read("/projects")).data.map(({ key }) => key)).toEqual([
      ...site.projects.keys(),
    ]);
  });
});

test("the schedule reads only what changed, and waits as long as a rate limit says", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server, GITHUB);
  const integration = await connect(server, admin, site);
  await integration.sync();
  const asked = [];
  const later = (milliseconds) => {
    server.clock.advance(milliseconds);
    return server.runSchedules();
  };

  site.open("New");
  const reset = String(Math.round((Date.parse(START) + HOUR) / 1000));
  site.intercept = (c) => c.json({}, 403, { "X-RateLimit-Remaining": "0", "X-RateLimit-Reset": reset });
  await later(16 * MINUTE);
  expect((await integration.read()).lastError).toContain("slow down");

  site.intercept = (c) => (asked.push(c.req.url) === 1 ? c.json({}, 429, { "Retry-After": "0" }) : undefined);
  await later(30 * MINUTE);
  expect(asked).toEqual([]);
  await later(15 * MINUTE);
  expect(asked.filter((url) => url.includes("/issues"))).toEqual([
    expect.stringContaining("state=all&since=2027-02-17T09"),
  ]);
  expect(await linesOf(admin)).toEqual(["plan: New"]);
  expect((await ok(admin.get("/integrations"))).data[0].lastError).toBeNull();
});

test("a GitHub issue whose transfer redirects without a Location is dropped", async () => {
  const { admin } = await createCompany(server);
  const site = await openSite(server, GITHUB);
  const issue = site.open("Transferred");
  const integration = await connect(server, admin, site);
  await integration.sync();

  site.issues.delete(issue);
  site.intercept = (c) => (c.req.path.endsWith(`/issues/${issue.number}`) ? c.body(null, 301) : undefined);
  await integration.sync();
  expect(await linesOf(admin)).toEqual(["dropped: Transferred"]);
});

test.each([
  ["a malformed redirect", (c) => c.body(null, 302, { Location: "https://[" })],
  ["a redirect loop", (c) => c.redirect(c.req.url)],
  ["a malformed link to the next page", (c) => c.json([], 200, { Link: '<https://[>; rel="next"' })],
])("%s is reported as an unexpected answer", async (_description, respond) => {
  const { admin } = await createCompany(server);
  const site = await openSite(server, GITHUB);
  site.intercept = (c) => (c.req.path.endsWith("/issues") ? respond(c) : undefined);
  const integration = await connect(server, admin, site);
  expect((await integration.sync()).lastError).toContain("was not a tracker’s");
});
