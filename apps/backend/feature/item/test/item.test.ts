import { randomUUID } from "node:crypto";

import { DAY } from "@quarterbeat/domain/time/instant";
import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { invite } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();
let company = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
});

const move = (item, how, weekStart = THIS_WEEK) => mina.post(`/items/${item.id}/${how}`, { weekStart });

test("a finished plan moves to Progress with its tags, and Undo puts it back", async () => {
  const plan = await mina.addItem("plans", "Draft #Launch plan");
  expect(await ok(move(plan, "finish"))).toMatchObject({
    status: "done",
    categoryName: "Progress",
    kind: "plans",
    tags: ["launch"],
  });
  expect(await ok(move(plan, "reopen"))).toMatchObject({ status: "open", categoryId: plan.categoryId });
});

test("a finished problem stays under Problems, and an item typed into Progress is done", async () => {
  const problem = await mina.addItem("problems", "Blocked");
  expect(await ok(move(problem, "finish"))).toMatchObject({ status: "done", categoryName: "Problems" });
  expect((await mina.addItem("progress", "Shipped")).status).toBe("done");
});

test("an open plan carries over as one item, and earlier weeks still show it as open", async () => {
  const plan = await mina.addItem("plans", "Carried", { weekStart: LAST_WEEK });
  await mina.addItem("progress", "Stays behind", { weekStart: LAST_WEEK });
  await ok(move(plan, "finish"));
  expect((await mina.week(LAST_WEEK)).items[0]).toMatchObject({
    id: plan.id,
    status: "open",
    categoryName: "Plans",
  });
  expect((await mina.week()).items).toMatchObject([{ id: plan.id, status: "done" }]);
  expect((await mina.week(NEXT_WEEK)).items).toEqual([]);
});

test("the completion ratio counts carried and dropped plans, but not next week's or typed progress", async () => {
  expect((await mina.week()).measures.completionRatio).toBeNull();
  await mina.addItem("plans", "Carried", { weekStart: LAST_WEEK });
  await move(await mina.addItem("plans", "Done"), "finish");
  await move(await mina.addItem("plans", "Dropped"), "drop");
  await mina.addItem("plans", "Ahead", { weekStart: NEXT_WEEK });
  await mina.addItem("progress", "Typed");
  const week = await mina.week();
  expect([week.items.length, week.measures.completionRatio]).toEqual([5, 1 / 3]);
  expect((await mina.week(NEXT_WEEK)).items.map((item) => item.text)).toEqual(["Carried", "Ahead"]);
});

test("re-dating an overdue plan does not rewrite the week that has ended", async () => {
  const plan = await mina.addItem("plans", "Late", { dueDate: "2027-02-16" });
  await mina.addItem("plans", "Due today", { dueDate: "2027-02-17" });
  expect((await mina.week()).measures.overdue).toBe(1);
  server.clock.advance(7 * DAY);
  for (const dueDate of ["2027-03-01", "2027-03-05"]) await ok(mina.patch(`/items/${plan.id}`, { dueDate }));
  expect((await mina.week(THIS_WEEK)).measures.overdue).toBe(2);
  expect((await mina.week(NEXT_WEEK)).measures.overdue).toBe(1);
});

test("text locks 7 days after its week ends, while a carried plan can still be re-dated and finished", async () => {
  const plan = await mina.addItem("plans", "Old");
  server.clock.set("2027-02-28T23:50:00Z");
  expect(await outcome(mina.patch(`/items/${plan.id}`, { text: "In time" }))).toBe("200");
  server.clock.set("2027-03-01T00:00:00Z");
  expect(await outcome(mina.patch(`/items/${plan.id}`, { text: "Too late" }))).toBe("409 week_locked");
  expect(await outcome(mina.delete(`/items/${plan.id}`))).toBe("409 week_locked");
  expect(await outcome(move(plan, "finish", THIS_WEEK))).toBe("409 week_locked");
  expect(await outcome(mina.patch(`/items/${plan.id}`, { dueDate: "2027-03-05" }))).toBe("200");
  expect(await outcome(move(plan, "finish", "2027-03-01"))).toBe("200");
});

test.each([
  [{ weekStart: "2027-02-01" }, "week_locked"],
  [{ weekStart: "2027-03-01" }, "week_locked"],
  [{ weekStart: "2027-02-16" }, "invalid_input"],
  [{ dueDate: "2027-02-30" }, "invalid_input"],
  [{ text: "x".repeat(501) }, "invalid_input"],
  [{ text: "  " }, "invalid_input"],
  [{ text: "a\0b" }, "invalid_input"],
  [{ keyResultId: randomUUID() }, "not_found"],
])("bad item %# is refused", async (fields, code) => {
  await expect(mina.addItem("plans", "Fine", fields)).rejects.toThrow(code);
});

test("a replay neither doubles an item, undoes a later edit nor brings a deleted one back", async () => {
  const item = await mina.addItem("plans", "First");
  const edit = (text, key) => ok(mina.patch(`/items/${item.id}`, { text }, { "Idempotency-Key": key }));
  await edit("Second", "a");
  await edit("Third", "b");
  expect((await edit("Second", "a")).text).toBe("Second");
  expect(await outcome(mina.post("/items", item))).toBe("200");
  expect((await mina.week()).items).toMatchObject([{ text: "Third" }]);
  await ok(mina.delete(`/items/${item.id}`));
  await ok(mina.post("/items", item));
  expect((await mina.week()).items).toEqual([]);
  expect((await ok(mina.post(`/items/${item.id}/restore`))).text).toBe("Third");
});

test("the same new item sent five times at once is made once", async () => {
  const item = { ...(await mina.addItem("plans", "Model")), id: randomUUID() };
  const answers = await Promise.all(Array.from({ length: 5 }, () => outcome(mina.post("/items", item))));
  expect(answers.sort()).toEqual(["200", "200", "200", "200", "201"]);
});

test("only its author changes an item, and an admin can only remove its text", async () => {
  const item = await mina.addItem("plans", "Mine #secret");
  const jonas = await company.addPerson("Jonas");
  expect(await outcome(jonas.post("/items", item))).toBe("409 id_taken");
  expect(await outcome(company.admin.patch(`/items/${item.id}`, { text: "Theirs" }))).toBe("403 forbidden");
  expect(await outcome(jonas.post(`/items/${item.id}/remove-text`))).toBe("403 forbidden");
  expect(await ok(company.admin.post(`/items/${item.id}/remove-text`))).toMatchObject({ text: "", tags: [] });
  expect((await mina.week()).measures.plans).toBe(1);
});

test("edits of different fields from two devices merge", async () => {
  const path = `/items/${(await mina.addItem("plans", "Plan")).id}`;
  await Promise.all([ok(mina.patch(path, { text: "Edited" })), ok(mina.patch(path, { dueDate: NEXT_WEEK }))]);
  expect(await ok(mina.get(path))).toMatchObject({ text: "Edited", dueDate: NEXT_WEEK });
});

test("an item belongs to the home team, unless its author picks another of their teams", async () => {
  const { id: teamId } = await company.addTeam("Sales");
  await ok(mina.account.post("/invites/accept", await invite(company.admin, { teamId })));
  expect(await mina.addItem("plans", "Plan")).toMatchObject({ teamId: company.firstTeamId });
  expect(await mina.addItem("plans", "Plan", { teamId })).toMatchObject({ teamId });
});

test("an item cannot move to a team that its author is not in", async () => {
  const { id } = await mina.addItem("plans", "Plan");
  const { id: teamId } = await company.addTeam("Sales");
  expect(await outcome(mina.patch(`/items/${id}`, { teamId }))).toBe("403 forbidden");
});

test("a locked week keeps its measures when an admin removes an item's text", async () => {
  const plan = await mina.addItem("plans", "Plan");
  await ok(move(plan, "finish"));
  server.clock.advance(14 * DAY);
  await ok(company.admin.post(`/items/${plan.id}/remove-text`));
  expect((await mina.week(THIS_WEEK)).measures).toMatchObject({ itemCount: 1, completionRatio: 1 });
});
