import { expect, test } from "../support/fixtures";
import { button, card, expectAccessible, field, link, quickAdd, saved } from "../support/steps";

const RED = "rgb(190, 18, 60)";

test("8 against a threshold of 10 shows red on the KPI list, until it is corrected", async ({
  open,
  company,
}) => {
  const page = await open(company.admin, "/kpis");
  await button(page, "Create KPI").click();
  await field(page, "Name").fill("Weekly demos");
  await field(page, "Target").fill("15");
  await quickAdd(page, "Threshold", "10");

  await button(page, "Add value for Weekly demos").click();
  await quickAdd(page, "Value", "8");
  const kpi = card(page, "Weekly demos");
  await expect(kpi).toContainText("Below threshold");
  await saved(page);
  await page.reload();
  await expect(kpi.getByText("8", { exact: true })).toHaveCSS("color", RED);
  await expectAccessible(page);

  await link(page, "Weekly demos").click();
  await button(page, "Edit value for 15–21 Feb").click();
  await quickAdd(page, "Value", "10,5");
  await expect(card(page, "Values")).toContainText("10.5");
  await expectAccessible(page);
  await page.goBack();
  await expect(kpi).toContainText("10.5");
  await expect(kpi).not.toContainText("Below threshold");
});
