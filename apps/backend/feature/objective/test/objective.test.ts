import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START } from "../../../test/support/testServer";
import {
  addKeyResult,
  addMeasured,
  addObjective,
  checkIn,
  listAt,
  ofCompany,
  ofTeam,
  postCheckIn,
  postKeyResult,
  postObjective,
  readObjective,
} from "../../goal/test/goals";

const server = serverForTests();
let company = null;
let admin = null;
let mina = null;
let top = null;
beforeEach(async () => {
  company = await createCompany(server);
  admin = company.admin;
  mina = await company.addPerson("Mina");
  top = await addObjective(admin, { ...ofCompany(company), title: "Top" });
});

const under = (parent, teamId = company.firstTeamId) => ({ ...ofTeam(teamId), parentId: parent.id });
const reparent = (objective, parent) => admin.patch(`/objectives/${objective.id}`, { parentId: parent.id });
const titles = async (person, query) =>
  (await listAt(person, `/objectives?${query}`)).map(({ title }) => title);

test("an objective takes the mean of its key results, or failing those of its children", async () => {
  expect(top).toMatchObject({ progress: 0, pace: null, forecast: null });
  const team = await addObjective(admin, under(top));
  await addMeasured(mina, 60, { parentId: team.id });
  await addObjective(mina, { parentId: team.id });
  await addMeasured(admin, 70, under(top));
  expect(await readObjective(mina, top)).toMatchObject({ progress: 0.5, pace: "on_track", childCount: 2 });

  await checkIn(admin, await addKeyResult(admin, top), 10);
  expect(await readObjective(mina, top)).toMatchObject({ progress: 0.1, pace: "off_track" });
});

test("a cycle is named before a wrong level, and a refused edit saves nothing", async () => {
  const team = await addObjective(admin, under(top));
  const personal = await addObjective(mina, { parentId: team.id });
  expect(await outcome(reparent(personal, personal))).toBe("409 objective_cycle");
  expect(await outcome(reparent(top, personal))).toBe("409 objective_cycle");
  const edit = { title: "Changed", parentId: personal.id };
  expect(await outcome(admin.patch(`/objectives/${team.id}`, edit))).toBe("409 objective_cycle");
  expect(await readObjective(admin, team)).toMatchObject({ title: "Grow", parentId: top.id });

  expect(await outcome(reparent(team, await addObjective(admin, under(top))))).toBe("409 invalid_parent");
  const later = await addObjective(admin, { ...ofCompany(company), quarter: "2027-Q2" });
  expect(await outcome(reparent(team, later))).toBe("409 invalid_parent");
  const rival = await createCompany(server);
  expect(await outcome(reparent(team, await addObjective(rival.admin, ofCompany(rival))))).toBe(
    "404 not_found",
  );
});

test("a replay gives the same objective, and somebody else's id is refused", async () => {
  const { id } = await addObjective(mina);
  expect(await outcome(postObjective(mina, { id }))).toBe("200");
  expect(await outcome(postObjective(mina, { id: top.id }))).toBe("409 id_taken");
  expect(await outcome(postObjective(mina, ofCompany(company)))).toBe("403 forbidden");
});

test("deleting an objective leaves its children, not aligned, and its linked items", async () => {
  const team = await addMeasured(admin, 10, under(top));
  await addObjective(mina, { title: "Mine", parentId: team.id });
  const item = await mina.addItem("plans", "Linked", { keyResultId: team.keyResult.id });
  expect(await listAt(mina, `/objectives/${team.id}/items`)).toMatchObject([{ id: item.id }]);

  await ok(admin.delete(`/objectives/${team.id}`));
  expect(await titles(mina, "only=unaligned")).toEqual(["Mine"]);
  expect(await ok(mina.get(`/items/${item.id}`))).toMatchObject({ keyResultId: null });
});

test("a hidden objective counts in its parent's number, and shows nowhere", async () => {
  const secret = await company.addTeam("Secret", { visibility: "private" });
  const hidden = await addMeasured(admin, 80, { ...under(top, secret.id), title: "Hidden" });
  const below = await addObjective(admin, { ownerId: mina.id, title: "Below", parentId: hidden.id });
  await addObjective(await company.addPerson("Insider", { teamId: secret.id }));

  expect(await readObjective(mina, top)).toMatchObject({ progress: 0.8, childCount: 0 });
  expect(await readObjective(mina, below)).toMatchObject({ parentId: null, parent: null });
  expect(await titles(mina, "")).toEqual(["Top", "Below"]);
  expect(await titles(mina, "only=unaligned")).toEqual(["Below"]);
  expect(await listAt(mina, "/key-results?quarter=2027-Q1")).toEqual([]);
  expect(await listAt(mina, `/weeks/2027-02-15/people/${admin.id}/check-ins`)).toEqual([]);
  for (const query of [`parentId=${hidden.id}`, `teamId=${secret.id}`])
    expect(await outcome(mina.get(`/objectives?${query}`))).toBe("404 not_found");
  expect(await outcome(postObjective(mina, { parentId: hidden.id }))).toBe("404 not_found");
  expect(await outcome(postKeyResult(admin, hidden, { ownerId: mina.id }))).toBe("400 invalid_input");
});

test("an objective without key results takes its last update from visible descendants", async () => {
  const yesterday = addTime(START, -DAY);
  const personal = await addObjective(mina, { parentId: (await addObjective(admin, under(top))).id });
  await checkIn(mina, await addKeyResult(mina, personal), 10, { at: yesterday });
  const secret = await company.addTeam("Secret", { visibility: "private" });
  await addMeasured(admin, 80, under(top, secret.id));

  expect(await readObjective(mina, top)).toMatchObject({ lastCheckInAt: yesterday });
});

test("a personal objective's key results follow it to its new owner", async () => {
  const objective = await addMeasured(mina, 10);
  const lea = await company.addPerson("Lea");

  expect(await ok(admin.patch(`/objectives/${objective.id}`, { ownerId: lea.id }))).toMatchObject({
    keyResults: [{ ownerId: lea.id }],
  });
});

test("moving an objective to a private team reassigns key results whose owners cannot see it", async () => {
  const objective = await addObjective(admin, under(top));
  await addKeyResult(admin, objective, { ownerId: mina.id });
  const secret = await company.addTeam("Secret", { visibility: "private" });

  expect(await ok(admin.patch(`/objectives/${objective.id}`, { ownerId: secret.id }))).toMatchObject({
    keyResults: [{ ownerId: admin.id }],
  });
});

test("the list narrows to a person, a team, or a word, and pages without gaps", async () => {
  const sales = await company.addTeam("Sales");
  const shared = await addObjective(admin, { ...ofTeam(sales.id), title: "Shared" });
  await addKeyResult(admin, shared, { ownerId: mina.id });
  await addObjective(mina, { title: "Own" });
  expect(await titles(admin, `userId=${mina.id}`)).toEqual(["Shared", "Own"]);
  expect(await titles(admin, `teamId=${company.firstTeamId}`)).toEqual(["Own"]);
  expect(await titles(admin, "q=HAR")).toEqual(["Shared"]);

  await Promise.all(Array.from({ length: 50 }, () => addObjective(admin, ofTeam(sales.id))));
  const first = await ok(admin.get("/objectives"));
  const rest = await listAt(admin, `/objectives?cursor=${first.nextCursor}`);
  expect([first.data.length, new Set([...first.data, ...rest].map(({ id }) => id)).size]).toEqual([50, 53]);
});

test("a closed objective is locked until it is reopened", async () => {
  const objective = await addMeasured(mina, 40);
  const path = `/objectives/${objective.id}`;
  expect(await ok(mina.post(`${path}/close`, { note: "Start earlier" }))).toMatchObject({
    closingNote: "Start earlier",
    can: { edit: false, manage: true },
    keyResults: [{ can: { edit: false, checkIn: false } }],
  });
  for (const write of [
    postCheckIn(mina, objective.keyResult, 50),
    postKeyResult(mina, objective),
    mina.patch(path, { title: "New" }),
    mina.delete(path),
  ])
    expect(await outcome(write)).toBe("409 conflict");

  await ok(mina.post(`${path}/reopen`));
  expect(await outcome(postCheckIn(mina, objective.keyResult, 50))).toBe("201");
});

test("a copy keeps targets, owners and alignment, whichever is copied first, and no check-ins", async () => {
  const team = await addObjective(admin, { ...under(top), title: "Team" });
  await checkIn(mina, await addKeyResult(admin, team, { startValue: 5, ownerId: mina.id }), 50);
  const personal = await addObjective(mina, { title: "Mine", parentId: team.id });
  const copy = async (...chosen) =>
    (await ok(admin.post("/objectives/copy", { objectiveIds: chosen.map(({ id }) => id) }))).objectiveIds;

  const [, teamCopy] = await copy(personal, team);
  expect(await copy(top, team)).toHaveLength(1);
  expect(await listAt(mina, "/objectives?quarter=2027-Q2")).toMatchObject([
    { title: "Top", parent: null },
    { title: "Team", parent: { title: "Top" }, progress: 0 },
    { title: "Mine", parentId: teamCopy, ownerId: mina.id },
  ]);
  expect((await readObjective(mina, { id: teamCopy })).keyResults).toMatchObject([
    { startValue: 5, targetValue: 100, currentValue: 5, ownerId: mina.id, lastCheckInAt: null, stale: false },
  ]);
});

test("a personal objective follows its owner to a new home team", async () => {
  const { id } = await addObjective(mina);
  const legal = await company.addTeam("Legal", { visibility: "private" });
  const formerTeammate = await company.addPerson("Sam");
  const newTeammate = await company.addPerson("Lea", { teamId: legal.id });
  await ok(admin.patch(`/members/${mina.id}`, { homeTeamId: legal.id }));

  expect(await outcome(newTeammate.get(`/objectives/${id}`))).toBe("200");
  expect(await outcome(formerTeammate.get(`/objectives/${id}`))).toBe("404 not_found");
});
