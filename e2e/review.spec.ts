import { randomUUID } from "node:crypto";

import { ask } from "@quarterbeat/backend/feature/comment/test/feedback";
import { addMeasured } from "@quarterbeat/backend/feature/goal/test/goals";
import { ok } from "@quarterbeat/backend/test/support/client";
import { LAST_WEEK, NEXT_WEEK, THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { DEVICES, expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, field, heading, link, saved, text } from "./support/steps";

const checkbox = (within, name) => within.getByRole("checkbox", { name });

async function send(page, label, words) {
  await field(page, label).fill(words);
  await button(page, "Send").last().click();
}

for (const [name, device] of DEVICES) {
  test(`on Monday a manager goes through last week's reports, on a ${name}`, async ({
    open,
    company,
    server,
  }) => {
    const [aiko, mina] = [await company.addPerson("Aiko Tanaka"), await company.addPerson("Mina Okafor")];
    await company.addPerson("Tomas Reyes");
    await aiko.addItem("progress", "Shipped the checkout");
    await aiko.addItem("problems", "Waiting on legal");
    const learned = await ok(company.admin.post("/categories", { id: randomUUID(), name: "Learned" }));
    await aiko.addItem("custom", "Trials stall on day two", { categoryId: learned.id });
    await Promise.all([aiko.answerPulse(2), aiko.submit(), mina.submit()]);
    server.clock.set(`${NEXT_WEEK}T09:00:00Z`);

    const page = await open(company.admin, "/team", device);
    await expect(card(page, "Left from last week").getByRole("link")).toHaveText([
      /Tomas.*Late/,
      /Aiko.*1 problem/,
      /Mina/,
    ]);
    await expectAccessible(page);

    await link(page, "Review 2").first().click();
    await expect(text(page, "1 of 2 to review")).toBeVisible();
    await expect(page.getByRole("heading", { level: 2 })).toHaveText([
      "Problems",
      "Progress",
      "Learned",
      "Answers",
    ]);
    await button(page, "Ask").click();
    await send(page, "Your question", "What made it hard?");
    await expect(card(page, "Feedback on this week")).toContainText("Unanswered question");
    await expectAccessible(page);

    await button(page, "Reviewed, next").click();
    await expect(heading(page, "Mina Okafor")).toBeVisible();
    await expect(text(page, "2 of 2 to review")).toBeVisible();
    await button(page, "Mark as reviewed").click();
    await expect(card(page, "Left from last week").getByRole("link")).toHaveText([/Tomas/]);

    const member = await open(aiko, `/week?week=${THIS_WEEK}`, device);
    await expect(card(member, "Feedback on this week")).toContainText("Reviewed");
    await send(member, "Write a reply", "The waiting.");
    await expect(card(member, "Feedback on this week")).toContainText("Answered");
  });
}

test("a member's goals show as check-ins in their week and as objectives on their page", async ({
  open,
  company,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  await addMeasured(mina, 40, { title: "Learn why trials stall" });

  const page = await open(company.admin, `/people/${mina.id}/weeks/${THIS_WEEK}`);
  await expect(card(page, "Check-ins")).toContainText("0 → 40");
  await link(page, "Open Mina Okafor’s page").click();
  await expect(card(page, "Objectives, 2027 Q1")).toContainText(/Learn why trials stall.*40%/);
});

test("likes, comments and upvotes show at once offline, and arrive once", async ({ open, company }) => {
  const mina = await company.addPerson("Mina Okafor");
  const item = await mina.addItem("progress", "Shipped the checkout");
  const page = await open(company.admin, `/people/${mina.id}/weeks/${THIS_WEEK}`, PHONE);
  await expect(button(page, "Upvote")).toBeVisible();
  await page.context().setOffline(true);

  await checkbox(page, "Like").click();
  await expect(checkbox(page, "1 like")).toBeChecked();
  await link(page, "Shipped the checkout").click();
  await checkbox(page, "Ask as a question").click();
  await send(page, "Write a comment", "Any numbers yet?");
  await expect(page.getByRole("dialog")).toContainText("for Mina Okafor");
  await expectAccessible(page);
  await button(page, "Close").click();
  await expect(link(page, "Shipped the checkout")).toContainText("Unanswered question");
  await button(page, "Upvote").click();
  await field(page, "What for?").fill("A calm launch");
  await button(page.getByRole("dialog"), "Upvote").click();
  await expect(card(page, "Feedback on this week")).toContainText("A calm launch");

  await page.context().setOffline(false);
  await saved(page);
  expect(await ok(mina.get(`/items/${item.id}`))).toMatchObject({ likeCount: 1, commentCount: 1 });
  await expect(checkbox(page, "1 like")).toBeChecked();

  await link(page, "Open Mina Okafor’s page").click();
  await expect(card(page, "Upvotes")).toContainText("A calm launch");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Last quarter" }).click();
  await expect(card(page, "Upvotes")).toContainText("No upvotes in this period");
  await link(page, "Away").click();
  await expect(page).toHaveURL(`/settings/away?userId=${mina.id}`);
});

test("a member answers a question, mentions a teammate, and edits and deletes the comment", async ({
  open,
  company,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  const ines = await company.addPerson("Inês Duarte");
  const item = await mina.addItem("problems", "Waiting on legal");
  await ask(company.admin, item, "Who can help?");
  const page = await open(mina, `/items/${item.id}`);
  const comments = card(page, "Comments");

  await field(page, "Write a comment").fill("Perhaps @ines");
  await expect(button(page, "Mention Inês Duarte")).toBeVisible();
  await page.keyboard.press("Enter");
  await page.keyboard.type("can");
  await page.keyboard.press("Enter");
  await expect(comments).toContainText("Perhaps @Inês Duarte can");
  await expect(comments).toContainText("Answered");

  await button(page, "Edit comment").click();
  await field(page, "Your comment").fill("@Inês Duarte can");
  await button(comments, "Save").click();
  await button(page, "Delete comment").click();
  await expect(comments).toContainText("Unanswered question");
  await button(page, "Undo").click();
  await expect
    .poll(async () => (await ok(ines.get(`/items/${item.id}/comments`))).data)
    .toMatchObject([{ answered: true }, { text: "@Inês Duarte can", mentions: [{ id: ines.id }] }]);
});

test("a manager raises a talking point without leaving the week, and the member finds it unread", async ({
  open,
  company,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  await mina.addItem("problems", "Waiting on legal", { weekStart: LAST_WEEK });
  const manager = await open(company.admin, `/people/${mina.id}/weeks/${THIS_WEEK}`, PHONE);
  await button(manager, "1:1").click();
  await button(manager, "Add to the thread: Waiting on legal").click();
  await expect(card(manager, "Talking points")).toBeHidden();
  await saved(manager);

  const member = await open(mina, "/one-on-ones");
  await expect(member.getByLabel("One-on-ones, 1 waiting")).toBeVisible();
  await expectAccessible(member);
  await link(member, "1 unread message").click();
  await expect(member.getByRole("log")).toContainText("What would it take to solve “Waiting on legal”?");
  await expect(member.getByLabel("One-on-ones, 1 waiting")).toBeHidden();
  await send(member, "Write a private message", "A call from you");
  await expect(manager.getByRole("log")).toContainText(/Answered.*A call from you/);
});

test("an empty Team report offers an admin and an observer their next step", async ({ open, company }) => {
  const admin = await open(company.admin, "/team");
  await link(admin, "Invite people").click();
  await expect(admin).toHaveURL("/settings/invites");

  const observer = await open(await company.addPerson("Victor Hale", { role: "observer" }), "/", PHONE);
  await expect(text(observer, "No teams to read yet")).toBeVisible();
});
