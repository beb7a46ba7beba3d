import { addKpi } from "@quarterbeat/backend/feature/goal/test/goals";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, field, heading, link } from "./support/steps";

test("the focus moves to an opened screen, and back to the link that opened it", async ({
  open,
  company,
}) => {
  const page = await open(company.admin, "/settings");
  await link(page, "Profile").press("Enter");
  await expect(heading(page, "Profile")).toBeFocused();

  await button(page, "Back").press("Enter");
  await expect(link(page, "Profile")).toBeFocused();
});

test("Escape closes a form dialog and returns the focus to its button", async ({ open, company }) => {
  const page = await open(company.admin, "/projects");
  await button(page, "New project").press("Enter");
  await expect(field(page.getByRole("dialog"), "Name")).toBeFocused();

  await page.keyboard.press("Escape");
  await expect(button(page, "New project")).toBeFocused();
});

test("an arrow key and Space select another choice", async ({ open, company }) => {
  const page = await open(company.admin, "/settings/profile");
  await page.getByRole("radio", { name: "Automatic" }).press("ArrowLeft");
  await page.keyboard.press("Space");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("a long picker opens at its selected option", async ({ open, company }) => {
  const page = await open(company.admin, "/settings/reminders", PHONE);
  await button(page, "Time: 15:00").tap();
  await expect(button(page, "15:00")).toBeInViewport();
});

test("an unknown address opens My Week with an explanation", async ({ open, company }) => {
  const page = await open(company.admin, "/no-such-page");
  await expect(page.getByRole("alert")).toHaveText("There is no page at that address.");
  await expect(heading(page, "My Week")).toBeVisible();
});

test("rotating a tablet keeps an open sheet's input", async ({ open, company }) => {
  await addKpi(company.admin, { name: "Weekly demos" });
  const page = await open(company.admin, "/kpis", { viewport: { width: 820, height: 1180 } });
  await button(page, "Add value for Weekly demos").click();
  await field(page, "Value").fill("12");

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await field(page, "Value").press("Enter");
  await expect(card(page, "Weekly demos").getByText("12", { exact: true })).toBeVisible();
});
