import { DESKTOP, DEVICES, expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, field, link, text } from "./support/steps";

const gauge = (page, score) => page.getByRole("img", { name: `Health score ${score} of 100` });
const names = (page) => link(page, /, Team: /);

/** A team that scores 53: 11 stars from three, one report of three, one of two open items overdue. */
async function addBusyTeam(company) {
  const team = await company.addTeam("Product");
  const jonas = await company.addPerson("Jonas", { role: "manager", teamId: team.id });
  const [mina, tomas] = await Promise.all(
    ["Mina", "Tomas"].map((name) => company.addPerson(name, { teamId: team.id })),
  );
  await Promise.all([jonas.answerPulse(4), mina.answerPulse(5), tomas.answerPulse(2), mina.submit()]);
  await tomas.addItem("plans", "Renew the certificate", { dueDate: "2027-02-15" });
  await tomas.addItem("problems", "Staging is unstable");
  return { team, jonas, mina };
}

for (const [name, device] of DEVICES) {
  test(`a manager goes from the company's score to one overdue item, on a ${name}`, async ({
    open,
    company,
  }) => {
    const { jonas } = await addBusyTeam(company);
    const page = await open(jonas, "/dashboard", device);
    await expect(link(card(page, "Health score"), "Happiness: about 3.5")).toBeVisible();

    await link(card(page, "Teams"), /^Product/).click();
    await expect(gauge(page, 53)).toBeVisible();
    await card(page, "Red KPIs").scrollIntoViewIfNeeded();
    await expect(names(page).first()).toContainText("Tomas");
    await expectAccessible(page);

    await button(page, "Tomas, Overdue: 1").click();
    await link(page.getByRole("dialog"), "Renew the certificate").click();
    await expect(page).toHaveURL(/\/items\//);
    await expect(page.getByRole("dialog")).toBeHidden();
  });
}

test("people sort by any column, and the dashboard opens from its cache without a connection", async ({
  open,
  company,
}) => {
  const { team, jonas } = await addBusyTeam(company);
  const page = await open(jonas, `/dashboard?teamId=${team.id}`, DESKTOP);
  const topToBottom = () =>
    names(page).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(",")[0]),
    );
  await button(page, "Sort by Happiness").click();
  await expect.poll(topToBottom).toEqual(["Tomas", "Jonas", "Mina"]);
  await button(page, "Sorted by Happiness, lowest first").click();
  await expect.poll(topToBottom).toEqual(["Mina", "Jonas", "Tomas"]);

  const stored = () => page.evaluate((id) => localStorage.getItem(`person:${id}:reads`), jonas.id);
  await expect.poll(stored).toContain('"sort":"happiness","order":"desc"');
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(gauge(page, 53)).toBeVisible();
  await expect.poll(topToBottom).toEqual(["Mina", "Jonas", "Tomas"]);
  await expect(text(page, /offline|cannot be reached/)).toBeVisible();
});

test("an admin's weights must add up to 100, and then move the score", async ({ open, company }) => {
  await addBusyTeam(company);
  const page = await open(company.admin, "/dashboard");
  await link(page, "Change the weights").click();
  await field(page, "Happiness").fill("0");
  await button(page, "Save").click();
  await expect(page.getByRole("alert").filter({ visible: true })).toHaveText(
    "Adds up to 70. The weights must add up to 100.",
  );
  await expectAccessible(page);

  await field(page, "Not overdue").fill("40");
  await button(page, "Save").click();
  await expect(text(page, "Saved")).toBeVisible();
  await button(page, "Back").click();
  await expect(gauge(page, 42)).toBeVisible();
});

test("a member's pulse results hold rounded averages and only their own answers", async ({
  open,
  company,
}) => {
  const { mina } = await addBusyTeam(company);
  const page = await open(mina, "/pulse", PHONE);
  await expect(link(card(page, "Teams"), "Product about 3.5")).toBeVisible();
  await expect(link(page, "Mina: 5 stars")).toBeVisible();
  await expect(text(page, "Tomas")).toHaveCount(0);
  await expectAccessible(page);

  await link(page, "Mina: 5 stars").tap();
  await expect(link(card(page, "Week by week"), "15–21 Feb 5 stars")).toBeVisible();
});
