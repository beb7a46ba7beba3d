import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { openThread, say } from "../../oneOnOne/test/threads";

const server = serverForTests();

async function askInOneOnOne() {
  const company = await createCompany(server);
  const [manager, member] = [company.admin, await company.addPerson("Mina Okafor")];
  const thread = await ok(openThread(manager, manager, member));
  await ok(say(manager, thread, "Is the salary fair?", { isQuestion: true }));
  return { manager, member, thread };
}

test("a one-on-one question is listed only in the Inbox of the person asked", async () => {
  const { manager, member, thread } = await askInOneOnOne();
  expect((await ok(member.get("/inbox"))).oneOnOnes).toMatchObject([{ id: thread.id, questionCount: 1 }]);
  expect((await ok(manager.get("/inbox"))).oneOnOnes).toEqual([]);
});

test("the Inbox omits the text of a one-on-one question", async () => {
  const { member } = await askInOneOnOne();
  expect(JSON.stringify(await ok(member.get("/inbox")))).not.toContain("salary");
});

test("a one-on-one question is not also counted as an unread notice", async () => {
  const { member } = await askInOneOnOne();
  expect((await ok(member.get("/inbox"))).unreadCount).toBe(0);
});

test("a reply removes the one-on-one from the Inbox", async () => {
  const { member, thread } = await askInOneOnOne();
  await ok(say(member, thread, "Yes"));
  expect((await ok(member.get("/inbox"))).oneOnOnes).toEqual([]);
});

test("a leaver's question, which can no longer be answered, is removed from the Inbox", async () => {
  const { manager, member, thread } = await askInOneOnOne();
  await ok(say(member, thread, "Can I have a reference?", { isQuestion: true }));
  await ok(manager.post(`/members/${member.id}/deactivate`, {}));
  expect((await ok(manager.get("/inbox"))).oneOnOnes).toEqual([]);
});
