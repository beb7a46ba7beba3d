import { registerPhone } from "@quarterbeat/backend/feature/push/test/registerPhone";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";
import { startPushRelay } from "@quarterbeat/dev/push/pushRelay";

import { test as base, expect, PHONE } from "../support/fixtures";
import { button, card, field, link, saved, text } from "../support/steps";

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

test("a manager's question is pushed to the member, who finds it marked unanswered", async ({
  open,
  company,
  relay,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  const phone = await registerPhone(mina);
  await mina.addItem("problems", "Waiting on legal");

  const manager = await open(company.admin, `/people/${mina.id}/weeks/${THIS_WEEK}`);
  await text(manager, "Waiting on legal").click();
  await field(manager, "Write a comment").fill("Who at legal has this?");
  await manager.getByRole("checkbox", { name: "Ask as a question" }).check();
  await button(manager, "Send").click();

  await expect
    .poll(() => relay.pushesTo(phone))
    .toMatchObject([{ title: "Ada Admin asked you a question", body: "Who at legal has this?" }]);
  const member = await open(mina, relay.pushesTo(phone)[0].path, PHONE);
  await expect(text(member, "Who at legal has this?")).toBeVisible();
  await expect(text(member, "Unanswered question")).toBeVisible();

  await link(member, "Inbox, 1 waiting").click();
  await button(card(member, "Questions to answer"), "Answer").click();
  await field(member, "Your answer").fill("Dana has it.");
  await button(member, "Send").click();
  await expect(card(member, "Questions to answer")).toBeHidden();
  await saved(member);
  await member.goto(relay.pushesTo(phone)[0].path);
  await expect(text(member, /^Answered$/)).toBeVisible();
});
