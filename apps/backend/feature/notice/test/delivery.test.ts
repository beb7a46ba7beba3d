import { randomUUID } from "node:crypto";

import { startPushRelay } from "@quarterbeat/dev/push/pushRelay";
import { afterAll, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { ask, comment } from "../../comment/test/feedback";
import { openThread, say } from "../../oneOnOne/test/threads";
import { registerPhone } from "../../push/test/registerPhone";

const relay = await startPushRelay();
const server = serverForTests({ env: { PUSH_RELAY_URL: relay.url } });
afterAll(() => relay.stop());

async function setUp() {
  const company = await createCompany(server);
  const mina = await company.addPerson("Mina Okafor");
  const phone = await registerPhone(mina);
  return {
    ada: company.admin,
    mina,
    item: await mina.addItem("problems", "Waiting on legal"),
    async delivered() {
      await server.runJobs();
      return { pushes: relay.pushesTo(phone), mails: server.mailsTo(mina.email) };
    },
  };
}

test("a question goes by push and by mail, as text, with a link to its item", async () => {
  const { ada, item, delivered } = await setUp();
  await ask(ada, item, "Who has <b>this</b>?");
  const { pushes, mails } = await delivered();

  const path = `/items/${item.id}?company=${ada.companyId}`;
  const title = "Ada Admin asked you a question";
  expect(pushes).toEqual([{ title, body: "Who has <b>this</b>?", path }]);
  expect(mails).toMatchObject([{ subject: title, text: expect.stringContaining(server.url + path) }]);
  expect(mails[0].html).toContain("Who has &lt;b&gt;this&lt;/b&gt;?");
});

test("a conversation about a week links each side to their view of it", async () => {
  const { ada, mina, delivered } = await setUp();
  const path = `/weeks/${THIS_WEEK}/people/${mina.id}/comments`;
  await ok(ada.post(path, { id: randomUUID(), text: "How was it?", isQuestion: true }));
  await ok(mina.post(path, { id: randomUUID(), text: "Fine" }));

  expect((await delivered()).mails[0].text).toContain(`/week?week=${THIS_WEEK}`);
  expect(server.mailsTo(ada.email)[0].text).toContain(`/people/${mina.id}/weeks/${THIS_WEEK}`);
});

test("each channel follows the person's choice, and the Inbox gets everything", async () => {
  const { ada, mina, item, delivered } = await setUp();
  await ok(mina.patch("/notification-preferences/comment", { push: false }));
  await ok(mina.patch("/notification-preferences/question", { email: false }));
  await comment(ada, item, "A remark");
  await ask(ada, item, "A question");

  expect(await delivered()).toMatchObject({
    pushes: [{ body: "A question" }],
    mails: [{ subject: "Ada Admin commented on your item" }],
  });
  expect((await ok(mina.get("/notifications"))).data).toHaveLength(2);
  expect((await ok(ada.get("/notification-preferences"))).comment).toEqual({ push: true, email: true });
});

test("a like sends no mail, and one push however often it is given", async () => {
  const { ada, mina, item, delivered } = await setUp();
  await ok(ada.put(`/items/${item.id}/like`));
  await ok(ada.delete(`/items/${item.id}/like`));
  expect((await ok(mina.get("/notifications"))).data).toEqual([]);
  await ok(ada.put(`/items/${item.id}/like`));

  expect(await delivered()).toMatchObject({ pushes: [{ body: "Waiting on legal" }], mails: [] });
  expect(await outcome(mina.patch("/notification-preferences/like", { email: true }))).toBe(
    "400 invalid_input",
  );
});

test("a one-on-one gives one notice until it is read, and never its words", async () => {
  const { ada, mina, delivered } = await setUp();
  const thread = await ok(openThread(ada, ada, mina));
  await ok(say(ada, thread, "About your salary"));
  const last = await ok(say(ada, thread, "Is the salary fair?", { isQuestion: true }));
  expect((await delivered()).pushes).toHaveLength(1);

  await ok(mina.post(`/one-on-ones/${thread.id}/read`, { upTo: last.id }));
  expect((await ok(mina.get("/inbox"))).unreadCount).toBe(0);
  await ok(say(ada, thread, "More on the salary"));
  const { pushes, mails } = await delivered();
  expect([pushes.length, mails.length]).toEqual([2, 2]);
  const reads = await Promise.all(
    ["/notifications", "/inbox", "/feed", "/search?q=sal"].map((path) => ok(mina.get(path))),
  );
  expect(JSON.stringify([pushes, mails, reads])).not.toContain("salary");
});

test("someone who has left by the time of sending gets nothing", async () => {
  const { ada, mina, item, delivered } = await setUp();
  await ask(ada, item, "Who has this?");
  await ok(ada.post(`/members/${mina.id}/deactivate`, { successorId: ada.id }));
  expect(await delivered()).toEqual({ pushes: [], mails: [] });
});
