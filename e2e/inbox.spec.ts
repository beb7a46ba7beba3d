import { ask, upvote } from "@quarterbeat/backend/feature/comment/test/feedback";
import { ok } from "@quarterbeat/backend/test/support/client";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, field, heading, link, text } from "./support/steps";

test("news shows on My Week, and opening the Inbox reads it", async ({ open, company }) => {
  const mina = await company.addPerson("Mina Okafor");
  await ask(company.admin, await mina.addItem("problems", "Waiting on legal"), "Who has this?");
  await ok(upvote(company.admin, mina, { note: "A spotless launch" }));

  const page = await open(mina);
  await expect(card(page, "For you")).toContainText(/Who has this\?.*A spotless launch/);
  await link(page, "Inbox, 2 waiting").click();
  await expect(link(page, "Inbox, 1 waiting")).toBeVisible();
  await expect(text(page, /^New$/)).toHaveCount(1);
  await expectAccessible(page);

  await link(page, "Who has this?").click();
  await expect(heading(page, "Problems")).toBeVisible();
});

test("a member answers a question from the Inbox", async ({ open, company }) => {
  const mina = await company.addPerson("Mina Okafor");
  await ask(company.admin, await mina.addItem("problems", "Waiting on legal"), "Who has this?");

  const page = await open(mina, "/inbox", PHONE);
  await button(card(page, "Questions to answer"), "Answer").click();
  await field(page, "Your answer").fill("Dana has it.");
  await button(page, "Send").click();

  await expect(card(page, "Questions to answer")).toBeHidden();
  await expect
    .poll(async () => (await ok(company.admin.get("/notifications"))).data)
    .toMatchObject([{ kind: "answer", text: "Dana has it." }]);
});

test("a comment is written without leaving the Feed", async ({ open, company }) => {
  const luis = await company.addPerson("Luis Herrera");
  await luis.addItem("progress", "Signed Northwind");

  const page = await open(company.admin, "/feed");
  await button(page, "Comment on: Signed Northwind").click();
  await expect(field(page, "Write a comment")).toBeFocused();
  await page.keyboard.type("Well done");
  await page.keyboard.press("Enter");
  await page.keyboard.press("Escape");

  await expect(card(page, "Luis Herrera, Today").getByRole("img", { name: "1 comment" })).toBeVisible();
});

test("a person switches off the mail about comments", async ({ open, company }) => {
  const page = await open(company.admin, "/inbox", PHONE);
  await expect(text(page, "No news yet")).toBeVisible();
  await link(page, "Notification settings").click();
  await page.getByRole("switch", { name: "Comments by e-mail" }).uncheck();
  await expect
    .poll(async () => (await ok(company.admin.get("/notification-preferences"))).comment)
    .toEqual({ push: true, email: false });
  await expectAccessible(page);
});

test("the Feed groups by person and day, takes likes, and filters by team and tag", async ({
  open,
  company,
  server,
}) => {
  const sales = await company.addTeam("Sales");
  const luis = await company.addPerson("Luis Herrera", { teamId: sales.id });
  await luis.addItem("plans", "Call the #launch partners");
  server.clock.set("2027-02-18T09:00:00Z");
  await luis.addItem("progress", "Signed Northwind");
  await company.admin.addItem("plans", "Draft the #launch plan");
  await luis.addItem("problems", "No demo account");

  const page = await open(company.admin, "/feed", PHONE);
  await expect(card(page, "Luis Herrera, Today")).toContainText(/No demo account.*Signed Northwind/);
  await page.getByRole("checkbox", { name: "Signed Northwind" }).check();
  await expectAccessible(page);

  await button(page, "Tag: Any tag").click();
  await field(page, "Find a tag").fill("lau");
  await button(page, "#launch").click();
  await expect(card(page, "Ada Admin, Today")).toBeVisible();
  await expect(card(page, "Luis Herrera, Today")).toBeHidden();
  await button(page, "Team: All teams").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sales" }).click();
  await expect(card(page, "Luis Herrera, Yesterday")).toContainText("Call the #launch partners");
  await expect(card(page, "Ada Admin, Today")).toBeHidden();
});

test("search works from the keyboard alone, and Back returns to the results", async ({ open, company }) => {
  const ines = await company.addPerson("Inês Duarte");
  const item = await company.admin.addItem("plans", "Ask Inês about the résumés");

  const page = await open(company.admin);
  await expect(heading(page, "My Week")).toBeVisible();
  await page.keyboard.press("Control+k");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("INES");
  await expect(card(page, "People")).toContainText("Inês Duarte");
  await expectAccessible(page);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`/items/${item.id}`);

  await page.goBack();
  await expect(card(page, "Items")).toBeVisible();
  await page.getByRole("searchbox").fill("duar");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`/people/${ines.id}`);
});
