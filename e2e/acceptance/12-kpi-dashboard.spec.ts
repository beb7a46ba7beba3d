import { addKpi, ofCompany } from "@quarterbeat/backend/feature/goal/test/goals";
import { ok } from "@quarterbeat/backend/test/support/client";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { expect, PHONE, test } from "../support/fixtures";
import { card, heading, link, text } from "../support/steps";

test("a value of 8 under a threshold of 10 shows red on the dashboard", async ({ open, company }) => {
  const kpi = await addKpi(company.admin, { ...ofCompany(company), threshold: 10, direction: "up" });
  const enter = (value) => ok(company.admin.put(`/kpis/${kpi.id}/values/${THIS_WEEK}`, { value }));
  await enter(10);
  const page = await open(company.admin, "/dashboard", PHONE);
  await expect(text(page, "No KPI is past its threshold.")).toBeVisible();

  await enter(8);
  await expect(text(card(page, "Red KPIs"), /^8$/)).toHaveCSS("color", "rgb(190, 18, 60)");
  await link(card(page, "Needs attention"), "Weekly demos: 8 KPI below its threshold of 10").tap();
  await expect(heading(page, "Weekly demos")).toBeVisible();
});
