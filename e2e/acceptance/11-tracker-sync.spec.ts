import { GITHUB, JIRA_CLOUD, openSite } from "@quarterbeat/backend/feature/integration/test/trackers";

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
