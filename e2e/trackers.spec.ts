import { connect, GITHUB, openSite } from "@quarterbeat/backend/feature/integration/test/trackers";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, field, text } from "./support/steps";

async function openIntegration(open, admin) {
  const page = await open(admin, "/settings/integrations");
  await page.getByRole("link", { name: /GitHub.*Last synced/ }).click();
  return page;
}

test("accepting a suggested match moves the account's issue to that person", async ({
  server,
  company,
  open,
}) => {
  const ann = await company.addPerson("Ann Lee");
  const site = await openSite(server, GITHUB);
  site.open("Export fails on Safari", { assignees: [{ id: 1, login: "ann-lee" }] });
  await connect(server, company.admin, site);
  const page = await openIntegration(open, company.admin);

  await page.getByRole("button", { name: "ann-lee" }).click();
  const suggestion = page.getByRole("button", { name: "Suggested by name" });
  await expect(suggestion).toBeVisible();
  await expectAccessible(page);
  await suggestion.click();

  await expect.poll(async () => (await ann.week()).items).toMatchObject([{ text: "Export fails on Safari" }]);
});

test("a revoked token is replaced from its error message", async ({ server, company, open }) => {
  const site = await openSite(server, GITHUB);
  await connect(server, company.admin, site);
  const page = await openIntegration(open, company.admin);

  site.token = "a-new-token";
  await button(page, "Sync now").click();
  await expect(text(page, "did not accept the token")).toBeVisible();
  await button(page, "Replace token").click();
  await field(page, "Access token").fill(site.token);
  await button(page, "Test and save").click();

  await expect(text(page, /^Active$/)).toBeVisible();
});

test("disconnecting the only tracker returns to the empty list", async ({ server, company, open }) => {
  await connect(server, company.admin, await openSite(server, GITHUB));
  const page = await openIntegration(open, company.admin);

  await button(page, "Disconnect").click();
  await button(page.getByRole("dialog"), "Disconnect").click();

  await expect(text(page, "Nobody should type their work twice")).toBeVisible();
});

test("My Week collapses imported plans below the typed ones", async ({ server, company, open }) => {
  const site = await openSite(server, GITHUB);
  for (let number = 1; number <= 8; number++) site.open(`Plan ${number}`);
  await connect(server, company.admin, site);
  await company.admin.addItem("plans", "Plan typed");
  const page = await open(company.admin, "/week", PHONE);
  const plans = text(card(page, "Plans"), /^Plan (\d|typed)$/);

  await expect(plans).toHaveText(["Plan typed", "Plan 1", "Plan 2", "Plan 3", "Plan 4", "Plan 5"]);
  await button(page, "Show more imported (3)").click();
  await expect(plans).toHaveCount(9);
});

test("an imported item links to its issue", async ({ server, company, open }) => {
  const site = await openSite(server, GITHUB);
  site.open("Export fails on Safari");
  await connect(server, company.admin, site);
  const page = await open(company.admin, "/week", PHONE);

  await text(page, "Export fails on Safari").click();
  const issuePage = page.context().waitForEvent("page");
  await text(page, "Open the issue in its tracker").click();

  await expect(await issuePage).toHaveURL(`${site.connection.baseUrl}/browse/1`);
});
