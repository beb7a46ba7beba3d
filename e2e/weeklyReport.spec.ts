import { createBusyWeek } from "@quarterbeat/backend/feature/weeklyReport/test/busyWeek";

import { DESKTOP, DEVICES, expect, test } from "./support/fixtures";
import { button, card, expectAccessible, heading, link, text } from "./support/steps";

const countPages = async (page) => (await page.pdf()).toString("latin1").match(/\/Type \/Page\b/g).length;

for (const [name, device] of DEVICES) {
  test(`on a ${name}, a member reads the company's report, narrows it to a team and copies it`, async ({
    server,
    open,
  }) => {
    const { mina } = await createBusyWeek(server);
    const page = await open(mina, "/report", {
      ...device,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    await expect(card(page, "Open problems")).toContainText("Staging is unstable");
    await expect(card(page, "Objectives")).toContainText("up 15 points");
    await expect(card(page, "Not submitted")).toContainText("Jonas");
    await expect(text(page, "Signed the lease")).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Team: /).click();
    await button(page, "Product").click();
    await expect(heading(page, "Product")).toBeVisible();
    await button(page, "Copy as Markdown").click();
    await expect(text(page, "Copied")).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toMatch(/^# Product.*- Draft #launch plan/s);
    expect(copied).not.toContain("Signed the lease");
  });
}

test("a long report prints whole, over several pages and without the app around it", async ({
  company,
  open,
}) => {
  const { admin } = company;
  const lines = Array.from({ length: 12 }, (_, index) => `Line ${index} ${"is long ".repeat(60)}`);
  for (const kind of ["progress", "problems"])
    await Promise.all(lines.map((line) => admin.addItem(kind, line)));
  const page = await open(admin, "/report", DESKTOP);
  await expect(button(page, "Print")).toBeVisible();

  expect(await countPages(page)).toBeGreaterThan(2);
  await page.emulateMedia({ media: "print" });
  await expect(heading(page.getByRole("article"), "Not submitted")).toBeVisible();
  await expect(link(page, "My Week")).toBeHidden();

  await page.emulateMedia({ media: null });
  await button(page, "Previous week").click();
  await expect(text(page, "Nothing reported for this week")).toBeVisible();
  expect(await countPages(page)).toBe(1);
});
