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

import { expect, PHONE, test } from "./support/fixtures";
import { chooseAction, option } from "./support/goalSteps";
import { button, card, expectAccessible, field, heading, link, quickAdd, saved, text } from "./support/steps";

test("an admin sets the first objective, and a member aligns their own below it", async ({
  open,
  company,
}) => {
  const minas = await open(await company.addPerson("Mina"), "/okrs", PHONE);
  await expect(text(minas, "No company objectives for 2027 Q1 yet")).toBeVisible();
  await expect(button(minas, "Create the first company objective")).toBeHidden();

  const admins = await open(company.admin, "/okrs");
  await button(admins, "Create the first company objective").click();
  await quickAdd(admins, "Title", "Be the obvious choice");
  await expect(text(admins, "Not measured yet")).toBeVisible();

  await link(minas, "Be the obvious choice").tap();
  await button(minas, "Add an objective below it").tap();
  await quickAdd(minas, "Title", "Keep it running");
  await button(minas, "Add a key result").tap();
  await field(minas, "What is measured").fill("Outages");
  await quickAdd(minas, "Target", "none");
  await expect(text(minas, "Enter a number")).toBeVisible();
  await field(minas, "Target").fill("0");
  await minas.getByRole("radio", { name: "Stay at or below" }).tap();
  await button(minas, "Save").tap();
  await expect(card(minas, "Outages")).toContainText("100%");

  await admins.goBack();
  await expect(link(admins, "Be the obvious choice")).toContainText("100%");
  await expect(link(admins, "Keep it running")).toContainText("On track");
  await expectAccessible(admins);
});

test("branches open on request, and at the quarter's end objectives are closed, copied or deleted", async ({
  open,
  company,
}) => {
  const { admin } = company;
  const top = await addObjective(admin, { ...ofCompany(company), title: "Be the obvious choice" });
  const team = await addMeasured(admin, 60, {
    ...ofTeam(company.firstTeamId),
    title: "Win the market",
    parentId: top.id,
  });
  await addMeasured(admin, 5, { title: "Call customers", parentId: team.id });
  const page = await open(admin, "/okrs?filter=attention");
  await expect(link(page, "Call customers")).toContainText("Off track");
  await expect(link(page, "Win the market")).toBeHidden();

  await page.getByRole("radio", { name: "All" }).click();
  await button(page, "Show what is below Win the market").click();
  await expect(link(page, "Call customers")).toBeVisible();
  await link(page, "Win the market").click();
  await chooseAction(page, "Close objective");
  await field(page, "What did you learn?").fill("Pilots beat demos");
  await button(page, "Close objective").click();
  await expect(card(page, "What was learnt")).toContainText("Pilots beat demos");
  await expect(button(page, "Check in Customers")).toBeHidden();

  await page.goBack();
  await button(page, "Copy to 2027 Q2").click();
  await button(page, "Choose all").click();
  await button(page, "Copy 3 objectives").click();
  await button(page, "View").click();
  await expect(link(page, "Win the market").getByText("0%", { exact: true })).toBeVisible();

  await link(page, "Win the market").click();
  await chooseAction(page, "Delete objective");
  await button(page, "Delete").click();
  await expect(card(page, "Not aligned")).toContainText("Call customers");
});

test("offline, No change and a KPI value show at once and arrive later, and other controls are off", async ({
  open,
  company,
}) => {
  const mina = await company.addPerson("Mina");
  const objective = await addObjective(mina);
  await checkIn(mina, await addKeyResult(mina, objective), 50, { at: "2027-02-01T09:00:00Z" });
  await addKpi(mina);
  const page = await open(mina, "/okrs");
  await expect(link(page, "Grow")).toContainText("Stale");
  await link(page, "My Week").click();
  await expect(card(page, "Customers")).toContainText("Stale");
  await expect(card(page, "My KPIs")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "No change in Customers").click();
  await expect(card(page, "Customers")).not.toContainText("Stale");
  await button(page, "Add value for Weekly demos").click();
  await quickAdd(page, "Value", "12");
  await expect(page.getByRole("img", { name: "Not sent yet" })).toHaveCount(2);
  await link(page, "OKRs").click();
  await expect(link(page, "Grow")).toBeVisible();
  await expect(button(page, "New objective")).toBeDisabled();

  await page.context().setOffline(false);
  await expect.poll(() => listAt(mina, "/kpis")).toMatchObject([{ latestValue: 12 }]);
  expect(await readObjective(mina, objective)).toMatchObject({ stale: false, progress: 0.5 });
});

test("a suggested hashtag files a plan under a project, and a key result links it to an objective", async ({
  open,
  company,
}) => {
  const mina = await company.addPerson("Mina");
  await company.admin.addItem("progress", "Booked the #launch venue");
  await addMeasured(company.admin, 10, ofCompany(company));
  const page = await open(mina, "/tags/launch", PHONE);
  await button(page, "Make it a project").tap();
  await quickAdd(page, "Name", "Spring launch");
  await expect(card(page, "Projects")).toContainText("100%");
  await expectAccessible(page);

  await page.goto("/week");
  await page.getByRole("textbox", { name: "Add a plan" }).fill("Write the post #la");
  await button(page, "#launch").tap();
  await page.keyboard.press("Enter");
  await link(page, "Write the post #launch").tap({ position: { x: 10, y: 20 } });
  await page.getByRole("button", { name: "Key result Not linked" }).tap();
  await field(page, "Search all key results").fill("cust");
  await option(page, "Customers").tap();
  await saved(page);
  await link(page, "Key result Customers").tap();
  await expect(card(page, "Work on it")).toContainText("Write the post");

  await page.goto("/projects");
  await expect(link(page, "Spring launch")).toContainText("1 of 2 items done");
  await expectAccessible(page);
  await link(page, "Spring launch").tap();
  await expect(heading(page, "1 of 2 items done")).toBeVisible();
  await expect(link(page, "Booked the #launch venue")).toBeVisible();
  await expectAccessible(page);
});
