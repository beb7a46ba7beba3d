import { randomUUID } from "node:crypto";

import { registerPhone } from "@quarterbeat/backend/feature/push/test/registerPhone";
import { ok } from "@quarterbeat/backend/test/support/client";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";
import { startPushRelay } from "@quarterbeat/dev/push/pushRelay";

import { test as base, expect, PHONE } from "../support/fixtures";
import { button, card, field, heading, text } from "../support/steps";

const test = base.extend({
  relay: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const relay = await startPushRelay();
      await use(relay);
      await relay.stop();
    },
    { scope: "worker" },
  ],
  serverEnv: [({ relay }, use) => use({ PUSH_RELAY_URL: relay.url }), { scope: "worker" }],
});

/** Sends the message that the service worker posts to an open tab when its notification is tapped. */
function tapNotification(page, { path }) {
  return page.evaluate(
    (openPath) => navigator.serviceWorker.dispatchEvent(new MessageEvent("message", { data: { openPath } })),
    path,
  );
}

test("a manager's question is pushed to the member, who finds it marked unanswered", async ({
  open,
  company,
  relay,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  const phone = await registerPhone(mina);
  await mina.addItem("problems", "Waiting on legal");
  const memberPage = await open(mina, "/okrs", PHONE);
  await expect(heading(memberPage, "OKRs")).toBeVisible();

  const managerPage = await open(company.admin, `/people/${mina.id}/weeks/${THIS_WEEK}`);
  await text(managerPage, "Waiting on legal").click();
  await field(managerPage, "Write a comment").fill("Who at legal has this?");
  await managerPage.getByRole("checkbox", { name: "Ask as a question" }).check();
  await button(managerPage, "Send").click();
  await expect
    .poll(() => relay.pushesTo(phone))
    .toMatchObject([{ title: "Ada Admin asked you a question", body: "Who at legal has this?" }]);

  await tapNotification(memberPage, relay.pushesTo(phone)[0]);
  await expect(card(memberPage, "Comments")).toContainText(/Who at legal has this\?.*Unanswered question/);
  await expect(text(card(memberPage, "Questions to answer"), "Unanswered question")).toBeInViewport();
});

test("the push for a question about a whole week opens with that question in view", async ({
  open,
  company,
  relay,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  const phone = await registerPhone(mina);
  for (let index = 0; index < 15; index++) await mina.addItem("plans", `Plan ${index}`);
  const question = { id: randomUUID(), text: "Is this too much?", isQuestion: true };
  await ok(company.admin.post(`/weeks/${THIS_WEEK}/people/${mina.id}/comments`, question));
  await expect.poll(() => relay.pushesTo(phone)).toHaveLength(1);

  const page = await open(mina, relay.pushesTo(phone)[0].path, PHONE);
  await expect(text(page, "Unanswered question")).toBeInViewport();
});
