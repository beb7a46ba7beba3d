import { addMeasured, ofCompany } from "@quarterbeat/backend/feature/goal/test/goals";

import { expect, PHONE, test } from "./support/fixtures";
import { option } from "./support/sheetSteps";
import { button, card, expectAccessible, field, heading, link, quickAdd, saved } from "./support/steps";

test("a plan with a suggested hashtag counts towards that hashtag's project", async ({ open, company }) => {
  await company.admin.addItem("progress", "Booked the #launch venue");
  const page = await open(await company.addPerson("Mina"), "/tags/launch", PHONE);
  await button(page, "Make it a project").tap();
  await quickAdd(page, "Name", "Spring launch");
  await expect(card(page, "Projects")).toContainText("100%");

  await page.goto("/week");
  await page.getByRole("textbox", { name: "Add a plan" }).fill("Write the post #la");
  await button(page, "#launch").tap();
  await page.keyboard.press("Enter");
  await expect(link(page, "Write the post #launch")).toBeVisible();
  await saved(page);

  await page.goto("/projects");
  await link(page, "Spring launch").tap();
  await expect(heading(page, "1 of 2 items done")).toBeVisible();
  await expect(link(page, "Booked the #launch venue")).toBeVisible();
  await expectAccessible(page);
});

test("an item linked to a key result shows on its objective", async ({ open, company }) => {
  const mina = await company.addPerson("Mina");
  await addMeasured(company.admin, 10, ofCompany(company));
  const item = await mina.addItem("plans", "Write the post");
  const page = await open(mina, `/items/${item.id}`, PHONE);

  await page.getByRole("button", { name: "Key result Not linked" }).tap();
  await field(page, "Search all key results").fill("cust");
  await option(page, "Customers").tap();
  await saved(page);

  await link(page, "Key result Customers").tap();
  await expect(card(page, "Work on it")).toContainText("Write the post");
});
