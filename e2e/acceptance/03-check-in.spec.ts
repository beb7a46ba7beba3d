import { addKeyResult, addObjective } from "@quarterbeat/backend/feature/goal/test/goals";

import { expect, PHONE, test } from "../support/fixtures";
import { button, card, expectAccessible, field, link, saved } from "../support/steps";

test("checking in 50 of 200 shows 25% on the key result and on its objective", async ({ open, company }) => {
  const mina = await company.addPerson("Mina");
  await addKeyResult(mina, await addObjective(mina), { title: "Customers", startValue: 0, targetValue: 200 });
  const page = await open(mina, "/", PHONE);

  await button(page, "Check in Customers").tap();
  await expect(field(page, "Value")).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type("50");
  await page.keyboard.press("Enter");
  await expect(card(page, "Customers")).toContainText("50 / 200");
  await expect(card(page, "Customers")).toContainText("25%");
  await saved(page);

  await link(page, "Customers").tap();
  await expect(card(page, "Key results")).toBeVisible();
  await page.reload();
  await expect(card(page, "Progress")).toContainText("25%");
  await expect(page.getByRole("img", { name: "Progress by week. Week 7, 15–21 Feb: 25%" })).toBeVisible();
  await expectAccessible(page);
});
