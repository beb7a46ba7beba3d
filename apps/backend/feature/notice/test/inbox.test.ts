import { DAY } from "@quarterbeat/domain/time/instant";
import { notices } from "@quarterbeat/drizzle/noticeSchema";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { createAccessWorld } from "../../../test/support/accessWorld";
import { ok } from "../../../test/support/client";
import { readAll } from "../../../test/support/pages";
import { createCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { ask, comment, review, upvote } from "../../comment/test/feedback";
import { addKeyResult, addObjective, checkIn } from "../../goal/test/goals";
import { makeNotifier } from "../notifier";

const server = serverForTests();

const noticesOf = (person) => readAll(person, "/notifications");
const kinds = async (person) => (await noticesOf(person)).map((notice) => notice.kind);
const inboxOf = (person) => ok(person.get("/inbox"));
const storedFor = (person) => server.db.$count(notices, eq(notices.userId, person.id));

test("what a person owes stays until they have done it", async () => {
  const { owner, manager, admin } = await createAccessWorld(server);
  const item = await manager.addItem("plans", "Hire");
  await ask(admin, item, "By when?");
  await owner.submit();
  const keyResult = await addKeyResult(manager, await addObjective(manager), { title: "Trials" });
  expect(await inboxOf(manager)).toMatchObject({
    questions: [{ text: "By when?" }],
    reviews: { count: 1 },
    keyResults: [{ title: "Trials" }],
    unreadCount: 0,
  });

  await comment(manager, item, "March");
  await ok(review(manager, owner));
  await checkIn(manager, keyResult, 5);
  expect(await inboxOf(manager)).toMatchObject({ questions: [], reviews: { count: 0 }, keyResults: [] });
  server.clock.advance(5 * DAY);
  expect((await inboxOf(manager)).keyResults).toHaveLength(1);
});

test("key results stay due until the end of the week in which their quarter ends", async () => {
  const { admin } = await createCompany(server);
  await addKeyResult(admin, await addObjective(admin), { title: "Trials" });
  server.clock.set("2027-04-02T10:00:00.000Z");
  expect((await inboxOf(admin)).keyResults).toMatchObject([{ title: "Trials" }]);
});

test("each person hears of a comment once, and a mention reaches only those who can see the item", async () => {
  const { owner, teammate, manager, outsider } = await createAccessWorld(server);
  const item = await owner.addItem("plans", "Terms");
  await ask(manager, item, "@owner who has this? @teammate or @outsider?");
  await comment(owner, item, "@manager Legal has.");
  await ok(owner.put(`/items/${item.id}/like`));

  expect(await kinds(owner)).toEqual(["question"]);
  expect(await kinds(manager)).toEqual(["answer"]);
  expect(await kinds(teammate)).toEqual(["mention"]);
  expect(await storedFor(outsider)).toBe(0);
});

test.each([
  ["its comment is deleted", ({ manager }, { remark }) => manager.delete(`/comments/${remark.id}`)],
  ["its item is deleted", ({ owner }, { item }) => owner.delete(`/items/${item.id}`)],
  ["its item's text is removed", ({ admin }, { item }) => admin.post(`/items/${item.id}/remove-text`)],
  [
    "its team turns private",
    ({ admin, team }) => admin.patch(`/teams/${team.id}`, { visibility: "private" }),
  ],
])("a notice is gone, and its waiting mail with it, once %s", async (_change, change) => {
  const world = await createAccessWorld(server);
  const { owner, manager, managerAbove } = world;
  const item = await owner.addItem("plans", "Terms");
  const remark = await comment(manager, item, "See this, @managerAbove");
  expect((await inboxOf(managerAbove)).unreadCount).toBe(1);

  await ok(change(world, { item, remark }));
  await server.runJobs();
  expect(await noticesOf(managerAbove)).toEqual([]);
  expect((await inboxOf(managerAbove)).unreadCount).toBe(0);
  expect(server.mailsTo(managerAbove.email)).toEqual([]);
});

test("reading leaves later notices, and other people's, unread", async () => {
  const { owner, teammate, manager } = await createAccessWorld(server);
  await ok(upvote(manager, teammate));
  await ok(upvote(manager, owner));
  const [seen] = await noticesOf(owner);
  await ok(upvote(teammate, owner));
  await ok(owner.post("/notifications/read", { until: seen.createdAt }));

  expect(await noticesOf(owner)).toMatchObject([{ readAt: null }, { readAt: expect.any(String) }]);
  expect((await inboxOf(teammate)).unreadCount).toBe(1);
});

test("a reminder goes once it is heeded", async () => {
  const { owner } = await createAccessWorld(server);
  const { companyId } = owner;
  const item = await owner.addItem("plans", "Terms", { dueDate: "2027-02-18" });
  const { notify } = makeNotifier(server.backend.dependencies);
  await notify({ kind: "reportReminder", companyId, weekStart: THIS_WEEK }, [owner.id]);
  await notify({ kind: "deadlineReminder", companyId, itemId: item.id }, [owner.id]);
  expect(await kinds(owner)).toEqual(["deadlineReminder", "reportReminder"]);

  await owner.submit();
  await ok(owner.post(`/items/${item.id}/finish`, { weekStart: THIS_WEEK }));
  expect(await kinds(owner)).toEqual([]);
});

test("dropping a plan removes its deadline reminder", async () => {
  const { id: companyId, admin } = await createCompany(server);
  const item = await admin.addItem("plans", "Terms", { dueDate: "2027-02-18" });
  const { notify } = makeNotifier(server.backend.dependencies);
  await notify({ kind: "deadlineReminder", companyId, itemId: item.id }, [admin.id]);

  await ok(admin.post(`/items/${item.id}/drop`, { weekStart: THIS_WEEK }));
  expect(await kinds(admin)).toEqual([]);
});

test("notices are erased after 90 days, or with the account", async () => {
  const { owner, teammate, manager } = await createAccessWorld(server);
  await ok(upvote(manager, owner));
  server.clock.advance(2 * DAY);
  await ok(upvote(teammate, owner));
  await ok(upvote(owner, teammate));
  await ok(teammate.account.post("/me/delete", { password: PASSWORD }));
  expect(await storedFor(teammate)).toBe(0);

  server.clock.advance(89 * DAY);
  await server.backend.jobs.find((job) => job.name === "removeOldNotices").run({});
  expect(await storedFor(owner)).toBe(1);
});
