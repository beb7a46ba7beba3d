import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK } from "../../../test/support/testServer";
import { addObjective, addProject, listAt, ofCompany, postProject } from "../../goal/test/goals";

const server = serverForTests();
let company = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
});

test("a project's progress is its done items out of all with its tag, across people and weeks", async () => {
  const project = await addProject(mina, { tag: "#Launch" });
  expect(project).toMatchObject({ tag: "launch", itemCount: 0, progress: null, status: "active" });
  await company.admin.addItem("progress", "Booked #launch", { weekStart: LAST_WEEK });
  await mina.addItem("plans", "Draft #launch plan");
  await mina.addItem("plans", "About #launches");
  await ok(mina.delete(`/items/${(await mina.addItem("plans", "Gone #launch")).id}`));

  expect(await ok(mina.get(`/projects/${project.id}`))).toMatchObject({
    itemCount: 2,
    doneCount: 1,
    progress: 0.5,
  });
  expect((await listAt(mina, "/tags/LAUNCH/items")).map(({ text }) => text)).toEqual([
    "Draft #launch plan",
    "Booked #launch",
  ]);
});

test("a hashtag's items come a page at a time", async () => {
  await Promise.all(Array.from({ length: 51 }, () => mina.addItem("progress", "Step #launch")));
  const { data, nextCursor } = await ok(mina.get("/tags/launch/items"));
  const rest = await listAt(mina, `/tags/launch/items?cursor=${nextCursor}`);
  expect(new Set([...data, ...rest].map(({ id }) => id)).size).toBe(51);
});

test("a private team's work shows in no tag page, count, suggestion or link", async () => {
  const secret = await company.addTeam("Secret", { visibility: "private" });
  const insider = await company.addPerson("Insider", { teamId: secret.id });
  await insider.addItem("plans", "Prepare #launch of the #merger");
  await addProject(insider, { tag: "takeover" });
  const objectiveId = (await addObjective(insider)).id;
  await addProject(company.admin, { ...ofCompany(company), objectiveId });
  await company.admin.addItem("plans", "Read up on #pricing");

  expect(await listAt(mina, "/projects")).toMatchObject([{ tag: "launch", itemCount: 0, objective: null }]);
  expect(await ok(mina.get("/tags/merger"))).toMatchObject({ itemCount: 0 });
  expect(await listAt(mina, "/tags/launch/items")).toEqual([]);
  expect(await listAt(mina, "/tags")).toEqual(["pricing", "launch"]);
  expect(await outcome(postProject(mina, { objectiveId }))).toBe("404 not_found");
  expect(await outcome(mina.get(`/projects?objectiveId=${objectiveId}`))).toBe("404 not_found");
});

test("its lead sets a project's status and nothing else", async () => {
  const { id } = await addProject(company.admin, { ...ofCompany(company), leadId: mina.id });
  expect(await ok(mina.patch(`/projects/${id}`, { status: "done" }))).toMatchObject({ status: "done" });
  expect(await outcome(mina.patch(`/projects/${id}`, { status: "active", name: "Mine" }))).toBe(
    "403 forbidden",
  );
});

test("what could not be a hashtag is refused as one", async () => {
  for (const tag of ["", "two words", "büro", "a".repeat(41)])
    expect(await outcome(postProject(mina, { tag }))).toBe("400 invalid_input");
});
