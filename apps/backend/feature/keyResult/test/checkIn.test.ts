import { randomUUID } from "node:crypto";

import { addTime, DAY, HOUR } from "@quarterbeat/domain/time/instant";
import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import {
  addKeyResult,
  addObjective,
  checkIn,
  listAt,
  postCheckIn,
  readObjective,
} from "../../goal/test/goals";

const server = serverForTests();
let company = null;
let mina = null;
let objective = null;
let keyResult = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
  objective = await addObjective(mina);
  keyResult = await addKeyResult(mina, objective, { targetValue: 200 });
});

const current = async () => (await readObjective(mina, objective)).keyResults[0];
const pass = (days) => server.clock.set(addTime(server.clock.now(), days * DAY));

test("the current value is the check-in with the latest time, not the last to arrive", async () => {
  await checkIn(mina, keyResult, 50);
  await checkIn(mina, keyResult, 20, { at: addTime(START, -20 * DAY) });
  expect(await current()).toMatchObject({ currentValue: 50, progress: 0.25 });
  expect((await readObjective(mina, objective)).history.map((week) => week.progress)).toEqual([
    0.1, 0.1, 0.1, 0.25,
  ]);

  await checkIn(mina, keyResult, 60, { at: addTime(START, 30 * DAY) });
  await checkIn(mina, keyResult, 99.75);
  expect((await current()).currentValue).toBe(99.75);
});

test("a replayed check-in adds nothing, and one can be corrected or removed", async () => {
  await checkIn(mina, keyResult, 10);
  const { id } = await checkIn(mina, keyResult, 500, { note: "A typo" });
  await ok(mina.patch(`/check-ins/${id}`, { value: 50 }));
  expect(await outcome(postCheckIn(mina, keyResult, 500, { id }))).toBe("200");
  expect(await outcome(postCheckIn(company.admin, keyResult, 1, { id }))).toBe("409 id_taken");
  expect(await listAt(mina, `/objectives/${objective.id}/check-ins`)).toMatchObject([
    { value: 50, previousValue: 10, note: "A typo", author: { name: "Mina" } },
    { value: 10, previousValue: 0 },
  ]);

  await ok(mina.delete(`/check-ins/${id}`));
  expect(await readObjective(mina, objective)).toMatchObject({ progress: 0.05 });
});

test("history uses the target that was in force at the time", async () => {
  await checkIn(mina, keyResult, 50);
  pass(7);
  await ok(mina.patch(`/key-results/${keyResult.id}`, { targetValue: 400 }));
  await ok(mina.patch(`/key-results/${keyResult.id}`, { targetValue: 100 }));
  expect((await readObjective(mina, objective)).history).toEqual([
    { weekStart: THIS_WEEK, progress: 0.25 },
    { weekStart: NEXT_WEEK, progress: 0.5 },
  ]);
});

test("the owner's call overrides the pace until the next check-in", async () => {
  await checkIn(mina, keyResult, 10, { call: "on_track" });
  expect(await readObjective(mina, objective)).toMatchObject({
    pace: "on_track",
    keyResults: [{ pace: "on_track" }],
  });
  await checkIn(mina, keyResult, 10);
  expect((await current()).pace).toBe("off_track");
});

test("a key result goes stale after more than 7 days without a check-in", async () => {
  await checkIn(mina, keyResult, 200);
  server.clock.set(addTime(START, 7 * DAY - HOUR));
  expect((await current()).stale).toBe(false);
  pass(1);
  expect((await current()).stale).toBe(true);
});

test("a team's week shows which key results were updated in it", async () => {
  await addKeyResult(mina, objective, { title: "Left alone" });
  await checkIn(mina, keyResult, 50);
  pass(7);
  await checkIn(mina, keyResult, 150);
  await addKeyResult(mina, objective, { title: "Added later" });

  const week = (weekStart) =>
    listAt(company.admin, `/weeks/${weekStart}/teams/${company.firstTeamId}/key-results`);
  expect(await week(THIS_WEEK)).toMatchObject([
    { week: { value: 50, progress: 0.25 } },
    { week: { value: null } },
  ]);
  expect((await week(NEXT_WEEK))[0].week).toEqual({ value: 150, progress: 0.75, change: 0.5 });
  expect(await listAt(company.admin, `/weeks/${THIS_WEEK}/people/${mina.id}/check-ins`)).toMatchObject([
    { value: 50 },
  ]);
});

test.each([["12"], [null], [1e300]])("%j is refused as a value", async (value) => {
  const answer = await mina.post(`/key-results/${keyResult.id}/check-ins`, { id: randomUUID(), value });
  expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([400, ["value"]]);
});
