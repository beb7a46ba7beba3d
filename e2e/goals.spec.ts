import {
  addKeyResult,
  addKpi,
  addMeasured,
  addObjective,
  checkIn,
  listAt,
  ofCompany,
  ofTeam,
  readObjective,
} from "@quarterbeat/backend/feature/goal/test/goals";
import { ok } from "@quarterbeat/backend/test/support/client";

import { expect, PHONE, test } from "./support/fixtures";
import { chooseAction, option } from "./support/sheetSteps";
import { button, card, expectAccessible, field, link, quickAdd, text } from "./support/steps";

const SECOND_QUARTER_DAY = "2027-04-06T09:00:00.000Z";

test("only an admin is prompted to create the first company objective", async ({ open, company }) => {
  const memberPage = await open(await company.addPerson("Mina"), "/okrs", PHONE);
  await expect(text(memberPage, "No company objectives for 2027 Q1 yet")).toBeVisible();
  await expect(button(memberPage, "Create the first company objective")).toBeHidden();

  const adminPage = await open(company.admin, "/okrs");
  await button(adminPage, "Create the first company objective").click();
  await quickAdd(adminPage, "Title", "Be the obvious choice");
  await expect(link(memberPage, "Be the obvious choice")).toContainText("Not measured yet");
});

test("a member's new objective and key result move the company objective above it", async ({
  open,
  company,
}) => {
  await addObjective(company.admin, { ...ofCompany(company), title: "Be the obvious choice" });
  const page = await open(await company.addPerson("Mina"), "/okrs", PHONE);

  await link(page, "Be the obvious choice").tap();
  await button(page, "Add an objective below it").tap();
  await quickAdd(page, "Title", "Keep it running");
  await button(page, "Add a key result").tap();
  await field(page, "What is measured").fill("Outages");
  await field(page, "Target").fill("0");
  await page.getByRole("radio", { name: "Stay at or below" }).tap();
  await button(page, "Save").tap();

  await link(page, "Supports Be the obvious choice").tap();
  await expect(link(page, "Keep it running")).toContainText("On track");
  await expect(card(page, "Progress")).toContainText("100%");
});

test("deleting an objective moves its children from its branch to Not aligned", async ({ open, company }) => {
  const { admin, firstTeamId } = company;
  const root = await addObjective(admin, ofCompany(company));
  const parent = await addObjective(admin, {
    ...ofTeam(firstTeamId),
    title: "Win the market",
    parentId: root.id,
  });
  await addMeasured(admin, 5, { title: "Call customers", parentId: parent.id });
  const page = await open(admin, "/okrs");
  await button(page, "Show what is below Win the market").click();
  await expect(link(page, "Call customers")).toBeVisible();
  await expectAccessible(page);

  await link(page, "Win the market").click();
  await chooseAction(page, "Delete objective");
  await button(page, "Delete").click();
  await expect(card(page, "Not aligned")).toContainText("Call customers");
});

test("touching the history chart shows the nearest week's actual and expected progress", async ({
  open,
  company,
}) => {
  const objective = await addMeasured(company.admin, 40);
  const page = await open(company.admin, `/okrs/${objective.id}`, PHONE);

  await page.getByRole("img", { name: "Progress by week" }).tap();
  await expect(text(page, "Week 7, 15–21 Feb: 40%")).toBeVisible();
  await expect(text(page, /^Expected: \d+%$/)).toBeVisible();
});

test("on a device with a decimal comma, 99,995 is checked in as 99.995", async ({ open, company }) => {
  await addMeasured(company.admin, 99.5);
  const page = await open(company.admin, "/week", { ...PHONE, locale: "de-DE" });

  await button(page, "Check in Customers").tap();
  await expect(field(page, "Value")).toHaveValue("99,5");
  await quickAdd(page, "Value", "99,995");
  await expect(card(page, "Customers")).toContainText("99.995 / 100");
});

test("stale key results and KPIs can be updated from My Week while offline", async ({ open, company }) => {
  const mina = await company.addPerson("Mina");
  const objective = await addObjective(mina);
  for (const title of ["Customers", "Interviews"])
    await checkIn(mina, await addKeyResult(mina, objective, { title }), 50, { at: "2027-02-01T09:00:00Z" });
  await ok(mina.put(`/kpis/${(await addKpi(mina)).id}/values/2027-02-01`, { value: 12 }));
  const page = await open(mina, "/week");
  const staleChips = page.getByText("Stale", { exact: true });
  await expect(staleChips).toHaveCount(3);

  await page.context().setOffline(true);
  await button(page, "Check in Customers").click();
  await quickAdd(page, "Value", "100");
  await button(page, "No change in Interviews").click();
  await button(page, "No change in Weekly demos").click();
  await expect(staleChips).toHaveCount(0);

  await page.context().setOffline(false);
  await expect.poll(() => listAt(mina, "/kpis")).toMatchObject([{ trend: [{ value: 12 }, { value: 12 }] }]);
  expect(await readObjective(mina, objective)).toMatchObject({ stale: false, progress: 0.75 });
});

test("offline, the OKR tree is read-only from the cache", async ({ open, company }) => {
  await addMeasured(company.admin, 40, ofCompany(company));
  const page = await open(company.admin, "/okrs");
  await expect(link(page, "Grow")).toBeVisible();
  await link(page, "KPIs").click();

  await page.context().setOffline(true);
  await link(page, "OKRs").click();
  await expect(link(page, "Grow")).toContainText("40%");
  await expect(button(page, "New objective")).toBeDisabled();
});

test("a new quarter prompts closing the previous quarter's objectives with a note", async ({
  open,
  company,
  server,
}) => {
  await addMeasured(company.admin, 60, { title: "Win the market" });
  server.clock.set(SECOND_QUARTER_DAY);
  const page = await open(company.admin, "/okrs");

  await link(page, "Review").click();
  await link(page, "Win the market").click();
  await button(page, "Close objective").click();
  await field(page, "What did you learn?").fill("Pilots beat demos");
  await option(page, "Close objective").click();
  await expect(card(page, "What was learnt")).toContainText("Pilots beat demos");
  await expect(button(page, "Check in Customers")).toBeHidden();
});

test("an empty quarter is filled by copying from the previous one", async ({ open, company, server }) => {
  const { admin, firstTeamId } = company;
  const root = await addObjective(admin, ofCompany(company));
  await addMeasured(admin, 60, { ...ofTeam(firstTeamId), title: "Win the market", parentId: root.id });
  server.clock.set(SECOND_QUARTER_DAY);
  const page = await open(admin, "/okrs");

  await button(page, "Copy from 2027 Q1").click();
  await button(page, "Choose all").click();
  await button(page, "Copy 2 objectives").click();
  await expect(link(page, "Win the market").getByText("0%", { exact: true })).toBeVisible();
});
