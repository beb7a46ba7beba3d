import {
  connect,
  GITHUB,
  JIRA_CLOUD,
  openSite,
} from "@quarterbeat/backend/feature/integration/test/trackers";

import { DESKTOP, expect, PHONE, test } from "../support/fixtures";
import { button, card, expectAccessible, field, text } from "../support/steps";

const CASES = [
  [JIRA_CLOUD, DESKTOP, { address: "Site address", token: "API token", choose: "Choose projects" }],
  [GITHUB, PHONE, { address: "API address", token: "Access token", choose: "Choose repositories" }],
];

for (const [tracker, device, labels] of CASES) {
  test(`${tracker.name} with three open issues, synced twice, gives exactly three plans`, async ({
    server,
    company,
    open,
  }) => {
    const site = await openSite(server, tracker);
    for (const title of ["Issue one", "Issue two", "Issue three"]) site.open(title);
    const page = await open(company.admin, "/settings/integrations", device);

    await page.getByRole("button", { name: tracker.name }).click();
    await field(page, labels.address).fill(site.connection.baseUrl);
    await field(page, labels.token).fill("mistyped");
    await button(page, "Test and connect").click();
    await expect(text(page, "did not accept the token")).toBeVisible();
    await expectAccessible(page);
    await field(page, labels.token).fill(site.token);
    await button(page, "Test and connect").click();

    await button(page, labels.choose).click();
    await page.getByRole("checkbox", { name: tracker.projects[0] }).click();
    await button(page, "Save").click();
    await expect(card(page, "Unassigned")).toContainText("3");
    await button(page, "Start importing").click();
    const lastSyncAt = async () => (await company.admin.get("/integrations")).body.data[0].lastSyncAt;
    for (let time = 0; time < 2; time++) {
      await expect(button(page, "Sync now")).toBeEnabled();
      const before = await lastSyncAt();
      await button(page, "Sync now").click();
      await expect.poll(lastSyncAt).not.toBe(before);
    }
    await expect(text(page, "Last synced just now")).toBeVisible();
    await expectAccessible(page);

    await page.goto("/week");
    await expect(text(card(page, "Plans"), /^Issue /)).toHaveText(["Issue one", "Issue two", "Issue three"]);
    expect((await company.admin.week()).items).toHaveLength(3);
  });
}

test("an admin accepts a suggested match, replaces a revoked token and disconnects", async ({
  server,
  company,
  open,
}) => {
  const ann = await company.addPerson("Ann Lee");
  const site = await openSite(server, GITHUB);
  site.open("Export fails on Safari", { assignees: [{ id: 1, login: "ann-lee" }] });
  await connect(server, company.admin, site);
  const annsWeek = await open(ann, "/week", PHONE);
  const page = await open(company.admin, "/settings/integrations");

  await expect(text(page, "Last synced")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("link", { name: "GitHub" }).click();
  await button(page, "Accept").click();
  await expect(text(annsWeek, "Export fails on Safari")).toBeVisible();

  site.token = "a-new-token";
  await button(page, "Sync now").click();
  await expect(text(page, "did not accept the token")).toBeVisible();
  await page.getByRole("button", { name: "Replace token" }).click();
  await field(page, "Access token").fill(site.token);
  await button(page, "Test and save").click();
  await expect(text(page, /^Importing$/)).toBeVisible();

  await button(page, "Disconnect").click();
  await button(page.getByRole("dialog"), "Disconnect").click();
  await expect(text(page, "Nobody should type their work twice")).toBeVisible();
});
