import { addTime, DAY, MINUTE } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { runWhilePrivate } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import { connect, GITHUB, linesOf, openSite } from "./trackers";

const server = serverForTests();

const accountOf = (person, id) => ({
  id,
  name: person.name,
  login: person.name,
  email: person.email.toUpperCase(),
});

async function setUp(fields = {}, tracker = undefined) {
  const company = await createCompany(server);
  const ann = await company.addPerson("Ann Lee", { timezone: "Pacific/Auckland" });
  const bob = await company.addPerson("Bob Marsh");
  const site = await openSite(server, tracker);
  const integration = await connect(server, company.admin, site, fields);
  return {
    company,
    admin: company.admin,
    ann,
    bob,
    site,
    integration,
    toAnn: { assignees: [accountOf(ann, 1)] },
    toBob: { assignees: [accountOf(bob, 2)] },
  };
}

test("an issue goes to the person with its assignee's address, in the week of their own time zone", async () => {
  const { admin, ann, site, integration, toAnn } = await setUp();
  site.open("Open", toAnn);
  site.open("Monday in Auckland", { ...toAnn, closedAt: "2027-02-14T20:00:00.000Z" });
  await integration.sync();
  expect(await linesOf(ann)).toEqual(["done: Monday in Auckland", "plan: Open"]);
  expect((await ann.week()).measures.completionRatio).toBe(0);
  expect(await linesOf(admin)).toEqual([]);
});

test("accounts are suggested by name, and a match moves their issues to the first matched assignee", async () => {
  const { company, admin, ann, site, integration } = await setUp({}, GITHUB);
  site.open("Shared", {
    assignees: [
      { id: 9, login: "octocat" },
      { id: 1, login: "alee" },
    ],
  });
  await integration.sync();
  expect((await integration.read("/accounts")).data).toEqual([
    {
      id: "1",
      name: "alee",
      email: null,
      openIssues: 1,
      person: null,
      suggestion: { id: ann.id, name: "Ann Lee" },
    },
    { id: "9", name: "octocat", email: null, openIssues: 1, person: null, suggestion: null },
  ]);

  const outsiders = [
    await company.addPerson("Olga", { role: "observer" }),
    (await createCompany(server)).admin,
  ];
  for (const { id } of outsiders) {
    expect(
      await outcome(
        admin.patch(`${integration.path}/accounts`, { matches: [{ accountId: "1", userId: id }] }),
      ),
    ).toBe("404 not_found");
    expect(await outcome(admin.patch(integration.path, { fallbackUserId: id }))).toBe("404 not_found");
  }
  await integration.edit({ matches: [{ accountId: "1", userId: ann.id }] }, "/accounts");
  expect((await ann.week()).items).toMatchObject([{ text: "Shared", unassigned: false }]);
  expect(await linesOf(admin)).toEqual([]);
});

test("the preview counts what would be imported and where, and nothing is written until the import starts", async () => {
  const { company, admin, ann, bob, site, integration, toAnn } = await setUp({ importing: false });
  const secret = await company.addTeam("Secret", { visibility: "private" });
  site.open("Plan", toAnn);
  site.open("Done", { ...toAnn, closedAt: START });
  site.open("Too old", { ...toAnn, closedAt: addTime(START, -30 * DAY) });
  site.open("Nobody's");
  await integration.sync();
  expect(await integration.read("/preview")).toEqual({
    plans: 1,
    progress: 1,
    unmatched: 1,
    teams: [{ teamId: company.firstTeamId, count: 3 }],
  });

  await integration.edit({ fallbackUserId: null, projectTeams: [{ key: "WEB", teamId: secret.id }] });
  expect((await integration.read("/preview")).teams).toEqual([{ teamId: secret.id, count: 2 }]);
  expect(await linesOf(ann)).toEqual([]);

  await integration.edit({ importing: true });
  expect(await linesOf(ann)).toEqual(["done: Done", "plan: Plan"]);
  expect(await linesOf(admin)).toEqual([]);
  expect((await bob.week(THIS_WEEK, ann)).items).toEqual([]);
});

test("tying a project to an open team does not expose items written in a private one", async () => {
  const { company, ann, bob, site, integration, toAnn } = await setUp();
  const privateTeam = await company.addTeam("Secret", { visibility: "private" });
  site.open("Private", toAnn);
  await integration.edit({ projectTeams: [{ key: "WEB", teamId: privateTeam.id }] });

  await integration.edit({ projectTeams: [{ key: "WEB", teamId: company.firstTeamId }] });
  expect(await linesOf(ann)).toEqual(["plan: Private"]);
  expect((await bob.week(THIS_WEEK, ann)).items).toEqual([]);
});

test("a title synced while the team was private stays in the team after it opens up", async () => {
  const { company, admin, ann, site, integration, toAnn } = await setUp();
  const outsider = await company.addPerson("Sam", { teamId: (await company.addTeam("Sales")).id });
  const issue = site.open("Public", toAnn);
  await integration.sync();

  site.change(issue, { title: "Merger" });
  await runWhilePrivate(admin, { id: company.firstTeamId }, integration.sync);
  expect(await linesOf(ann)).toEqual(["plan: Merger"]);
  expect((await outsider.week(THIS_WEEK, ann)).items).toEqual([]);
});

test("an unassigned item in a private team is replaced, not moved, when its issue is assigned", async () => {
  const { company, ann, site, integration, toAnn } = await setUp();
  const privateTeam = await company.addTeam("Secret", { visibility: "private" });
  const fallbackPerson = await company.addPerson("Fay", { teamId: privateTeam.id });
  const issue = site.open("Unassigned at first");
  await integration.edit({ fallbackUserId: fallbackPerson.id });
  const [privateItem] = (await fallbackPerson.week()).items;

  site.change(issue, toAnn);
  await integration.sync();
  expect(await linesOf(ann)).toEqual(["plan: Unassigned at first"]);
  expect(await outcome(ann.get(`/items/${privateItem.id}/comments`))).toBe("404 not_found");
});

test("a sync brings back no deleted item, and undoes a person's change only if the issue changed later", async () => {
  const { ann, site, integration, toAnn } = await setUp();
  const issues = ["Deleted", "Finished", "Edited before", "Edited after"].map((title) =>
    site.open(title, toAnn),
  );
  await integration.sync();
  const [deleted, finished, before, after] = (await ann.week()).items.map(({ id }) => `/items/${id}`);

  await ok(ann.delete(deleted));
  await ok(ann.post(`${finished}/finish`, { weekStart: THIS_WEEK }));
  await ok(ann.patch(before, { text: "My words, first" }));
  server.clock.advance(MINUTE);
  for (const issue of issues) site.change(issue, { title: `${issue.title}!` });
  server.clock.advance(MINUTE);
  await ok(ann.patch(after, { text: "My words, last" }));

  await integration.sync();
  expect(await linesOf(ann)).toEqual(["done: Finished!", "plan: Edited before!", "plan: My words, last"]);
});

test("an issue that changes hands moves whole in its first week, and later leaves past weeks their numbers", async () => {
  const { ann, bob, site, integration, toAnn, toBob } = await setUp();
  const issue = site.open("Passed round", { ...toAnn, dueDate: "2027-02-18" });
  await integration.sync();
  site.change(issue, toBob);
  await integration.sync();
  expect([await linesOf(ann), await linesOf(bob)]).toEqual([[], ["plan: Passed round"]]);

  server.clock.advance(7 * DAY);
  const { measures } = await bob.week(THIS_WEEK);
  site.change(issue, toAnn);
  await integration.sync();
  await integration.sync();
  expect([await linesOf(ann), await linesOf(bob)]).toEqual([
    ["plan: Passed round"],
    ["dropped: Passed round"],
  ]);
  expect((await bob.week(THIS_WEEK)).measures).toEqual(measures);
  expect((await ann.week(THIS_WEEK)).measures.completionRatio).toBeNull();
});

test("an issue reopened after its week has locked is a new plan, and that week keeps its progress", async () => {
  const { ann, site, integration, toAnn } = await setUp();
  const old = site.open("Old", { ...toAnn, closedAt: addTime(START, -7 * DAY) });
  const recent = site.open("Recent", { ...toAnn, closedAt: START });
  await integration.sync();
  server.clock.advance(7 * DAY);
  for (const issue of [old, recent]) site.change(issue, { closedAt: null });
  await integration.sync();
  expect((await ann.week()).items.map((item) => item.categoryName)).toEqual(["Plans", "Plans"]);
  expect(await linesOf(ann, LAST_WEEK)).toEqual(["done: Old"]);
});

test("a Jira issue that moves to another chosen project stays one item, also with the site connected twice", async () => {
  const { admin, site, integration } = await setUp({ projectKeys: ["API", "WEB"] });
  const issue = site.open("Moves", { project: "API" });
  await integration.sync();
  const [{ id }] = (await admin.week()).items;
  site.change(issue, { project: "WEB", number: 40 });
  await integration.sync();
  await (await connect(server, admin, site)).sync();
  expect((await admin.week()).items).toMatchObject([{ id, externalKey: "WEB-40", lastWeek: null }]);
});

test("a leaver's open issues go to their successor, unassigned, and their progress stays theirs", async () => {
  const { admin, ann, bob, site, integration, toAnn } = await setUp();
  await integration.edit({ fallbackUserId: ann.id });
  site.open("Open", toAnn);
  site.open("Done", { ...toAnn, closedAt: START });
  site.open("Nobody's");
  await integration.sync();

  await ok(admin.post(`/members/${ann.id}/deactivate`, { successorId: bob.id }));
  expect((await integration.sync()).fallback.id).toBe(bob.id);
  expect(await linesOf(bob)).toEqual(["plan: Nobody's", "plan: Open"]);
  expect((await bob.week()).measures.completionRatio).toBeNull();
  expect((await admin.week(THIS_WEEK, ann)).items).toMatchObject([{ text: "Done" }]);
});

test("disconnecting drops the open plans, and connecting again restores all but what a person ended", async () => {
  const { admin, site, integration } = await setUp();
  for (const title of ["Dropped by hand", "Open"]) site.open(title);
  await integration.sync();
  await ok(admin.post(`/items/${(await admin.week()).items[0].id}/drop`, { weekStart: THIS_WEEK }));

  await ok(admin.delete(integration.path));
  await server.runJobs();
  expect(await linesOf(admin)).toEqual(["dropped: Dropped by hand", "dropped: Open"]);
  expect((await ok(admin.get("/integrations"))).data).toEqual([]);
  expect(await outcome(admin.post(`${integration.path}/sync`))).toBe("404 not_found");

  await (await connect(server, admin, site)).sync();
  expect(await linesOf(admin)).toEqual(["dropped: Dropped by hand", "plan: Open"]);
});

test("a title that is empty, too long or unstorable, or a date that is none, does not stop a sync", async () => {
  const { admin, site, integration } = await setUp();
  for (const title of ["", "a\0b\n\ud800c", "é".repeat(600)]) site.open(title, { dueDate: "0202-13-45" });
  expect((await integration.sync()).lastError).toBeNull();
  expect(await linesOf(admin)).toEqual(["plan: WEB-1", "plan: a b c", `plan: ${"é".repeat(499)}…`]);
});
