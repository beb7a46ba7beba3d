import { expect, test } from "vitest";

import { comment } from "../../feature/comment/test/feedback";
import { addKeyResult, addObjective } from "../../feature/goal/test/goals";
import { openThread } from "../../feature/oneOnOne/test/threads";
import { ok, outcome } from "../support/client";
import { createCompany } from "../support/people";
import { serverForTests } from "../support/serverForTests";
import { START, THIS_WEEK } from "../support/testServer";
import { expectCreation, expectList } from "./expectations";

const server = serverForTests();

async function createCompanyWithMember() {
  const company = await createCompany(server);
  return { ...company, member: await company.addPerson("Mina") };
}

test("GET C/weeks/:weekStart/people/:userId returns the report, items, pulse and measures", async () => {
  const { admin, member } = await createCompanyWithMember();
  const { id } = await member.addItem("plans", "Draft #Launch plan", { dueDate: THIS_WEEK });
  expect(await ok(admin.get(`/weeks/${THIS_WEEK}/people/${member.id}`))).toMatchObject({
    report: { state: "draft", submittedAt: null },
    categories: [{ kind: "progress" }, { kind: "plans" }, { kind: "problems" }],
    items: [{ id, userId: member.id, tags: ["launch"], status: "open", source: "app", externalRef: null }],
    pulse: [{ questionId: expect.any(String), text: expect.any(String), stars: null }],
    measures: { completionRatio: 0, overdue: 1 },
  });
});

test("POST C/weeks/:weekStart/submit submits the report at the given time", async () => {
  const { member } = await createCompanyWithMember();
  await ok(member.post(`/weeks/${THIS_WEEK}/submit`, { at: START }));
  expect((await member.week()).report).toMatchObject({ state: "submitted", submittedAt: START });
});

test("POST C/weeks/:weekStart/submit accepts a request without a body", async () => {
  const { member } = await createCompanyWithMember();
  expect(await outcome(member.post(`/weeks/${THIS_WEEK}/submit`))).toBe("200");
});

test("PUT C/weeks/:weekStart/pulse/:questionId saves the stars", async () => {
  const { member } = await createCompanyWithMember();
  const [{ questionId }] = (await member.week()).pulse;
  await ok(member.put(`/weeks/${THIS_WEEK}/pulse/${questionId}`, { stars: 4, at: START }));
  expect((await member.week()).pulse).toMatchObject([{ questionId, stars: 4 }]);
});

test("POST C/items creates an item", async () => {
  const { firstTeamId, member } = await createCompanyWithMember();
  const keyResult = await addKeyResult(member, await addObjective(member));
  await expectCreation(member, "/items", {
    weekStart: THIS_WEEK,
    categoryId: (await member.week()).categories[1].id,
    text: "Plan",
    dueDate: "2027-02-19",
    keyResultId: keyResult.id,
    teamId: firstTeamId,
  });
});

test("PATCH C/items/:id changes what GET C/items/:id returns", async () => {
  const { member } = await createCompanyWithMember();
  const { id } = await member.addItem("plans", "Plan");
  await ok(member.patch(`/items/${id}`, { text: "Better plan" }));
  expect(await ok(member.get(`/items/${id}`))).toMatchObject({ id, text: "Better plan" });
});

test("DELETE C/items/:id deletes the item", async () => {
  const { member } = await createCompanyWithMember();
  const { id } = await member.addItem("plans", "Plan");
  await ok(member.delete(`/items/${id}`));
  expect(await outcome(member.get(`/items/${id}`))).toBe("404 not_found");
});

test.each([
  [["finish"], { status: "done" }],
  [["drop"], { status: "open", lastWeek: THIS_WEEK }],
  [["finish", "reopen"], { status: "open", lastWeek: null }],
])("POST C/items/:id with the actions %j moves the plan", async (actions, expected) => {
  const { member } = await createCompanyWithMember();
  const { id } = await member.addItem("plans", "Plan");
  for (const action of actions) await ok(member.post(`/items/${id}/${action}`, { weekStart: THIS_WEEK }));
  expect(await ok(member.get(`/items/${id}`))).toMatchObject(expected);
});

test("a write that is retried with its Idempotency-Key does not undo a later write", async () => {
  const { member } = await createCompanyWithMember();
  const path = `/items/${(await member.addItem("plans", "Plan")).id}`;
  await ok(member.patch(path, { text: "First" }, { "Idempotency-Key": "first" }));
  await ok(member.patch(path, { text: "Second" }));
  await ok(member.patch(path, { text: "First" }, { "Idempotency-Key": "first" }));
  expect((await ok(member.get(path))).text).toBe("Second");
});

test("C/items/:id/comments lists a created comment", async () => {
  const { admin, member } = await createCompanyWithMember();
  const path = `/items/${(await member.addItem("plans", "Plan")).id}/comments`;
  const { id } = await expectCreation(admin, path, { text: "When?", isQuestion: true });
  await expectList(member, path, [{ id, authorId: admin.id, answered: false }]);
});

test("POST C/upvotes creates an upvote", async () => {
  const { admin, member } = await createCompanyWithMember();
  await expectCreation(admin, "/upvotes", { toId: member.id, weekStart: THIS_WEEK, note: "Thanks" });
});

test("C/one-on-ones lists a created thread", async () => {
  const { admin, member } = await createCompanyWithMember();
  const pair = { managerId: admin.id, memberId: member.id };
  const { id } = await expectCreation(member, "/one-on-ones", pair);
  await expectList(admin, "/one-on-ones", [{ id, ...pair }]);
});

test("C/one-on-ones/:id/messages lists a created message", async () => {
  const { admin, member } = await createCompanyWithMember();
  const path = `/one-on-ones/${(await ok(openThread(member, admin, member))).id}/messages`;
  const { id } = await expectCreation(member, path, { text: "Can we talk?", isQuestion: true });
  await expectList(admin, path, [{ id, authorId: member.id, answered: false }]);
});

test("GET C/dashboard returns the health score, and null for a hidden happiness average", async () => {
  const { firstTeamId, admin, member } = await createCompanyWithMember();
  await member.answerPulse(4);
  await member.submit();
  expect(await ok(admin.get(`/dashboard?week=${THIS_WEEK}&teamId=${firstTeamId}`))).toMatchObject({
    health: { score: expect.any(Number) },
    happiness: { average: null },
  });
});

test.each(["/feed", "/search?q=checkout"])("GET C%s lists an item", async (path) => {
  const { admin, member } = await createCompanyWithMember();
  await member.addItem("progress", "Shipped the checkout");
  await expectList(admin, path, [expect.any(Object)]);
});

test("GET C/notifications lists a comment on the person's item", async () => {
  const { admin, member } = await createCompanyWithMember();
  await comment(admin, await member.addItem("progress", "Shipped"), "Well done");
  await expectList(member, "/notifications", [{ kind: "comment" }]);
});
