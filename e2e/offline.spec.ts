import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { ok } from "@quarterbeat/backend/test/support/client";
import { createCompany } from "@quarterbeat/backend/test/support/people";
import { START, startTestServer } from "@quarterbeat/backend/test/support/testServer";
import { makeWebApp } from "@quarterbeat/backend/webApp";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";

import { writeServiceWorker } from "../scripts/serviceWorker";
import { expect, PHONE, test } from "./support/fixtures";
import { stored, untilStoredForOffline, WITH_SERVICE_WORKER } from "./support/offline";
import {
  button,
  card,
  expectAccessible,
  heading,
  link,
  quickAdd,
  saved,
  signIn,
  text,
} from "./support/steps";

async function openTwoTabs(open, person) {
  const firstTab = await open(person);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto("/");
  for (const tab of [firstTab, secondTab]) await expect(card(tab, "Plans")).toBeVisible();
  return [firstTab, secondTab];
}

test("a tab shows and sends the unsent writes of another tab", async ({ open, company: { admin } }) => {
  const [firstTab, secondTab] = await openTwoTabs(open, admin);
  await firstTab.context().setOffline(true);
  await quickAdd(firstTab, "Add a plan", "From the first tab");
  await quickAdd(secondTab, "Add a plan", "From the second tab");
  for (const tab of [firstTab, secondTab]) await expect(link(tab, /^From the/)).toHaveCount(2);

  await firstTab.close();
  await secondTab.context().setOffline(false);
  await saved(secondTab);
  expect((await admin.week()).items).toHaveLength(2);
});

test("signing out in one tab signs out and clears the others", async ({ open, company: { admin } }) => {
  const [firstTab, secondTab] = await openTwoTabs(open, admin);
  await link(firstTab, /^Settings$/).click();
  await button(firstTab, "Sign out").click();
  await expect(heading(secondTab, "Sign in")).toBeVisible();
  await expect.poll(() => stored(secondTab)).not.toContain(admin.id);
});

test("a plan whose week locked while the phone was offline can be moved to this week", async ({
  open,
  server,
  company: { admin },
}) => {
  const page = await open(admin, "/", PHONE);
  await expect(card(page, "Plans")).toBeVisible();
  await page.context().setOffline(true);
  for (const plan of ["Before the holiday", "Thought better of it"]) await quickAdd(page, "Add a plan", plan);
  await link(page, "Review").click();
  await button(page, "Discard").last().click();
  await button(page.getByRole("dialog"), "Discard").click();
  await expectAccessible(page);

  server.clock.set(addTime(START, 21 * DAY));
  await page.context().setOffline(false);
  await expect(text(card(page, "Not saved"), "Before the holiday")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Move to this week").click();
  await expect(text(page, "Everything is saved")).toBeVisible();
  expect((await admin.week()).items).toMatchObject([{ text: "Before the holiday", weekStart: "2027-03-08" }]);
});

test("an open app follows a change of role, and deactivation", async ({ open, company }) => {
  const mina = await company.addPerson("Mina Okafor", { teamId: company.firstTeamId });
  const page = await open(mina);
  await expect(card(page, "Plans")).toBeVisible();
  await ok(company.admin.patch(`/members/${mina.id}`, { role: "admin" }));
  await expect(link(page, /^Dashboard$/)).toBeVisible();
  await ok(company.admin.post(`/members/${mina.id}/deactivate`, {}));
  await expect(page).toHaveURL("/join");
  await expect.poll(() => stored(page)).not.toContain("quarterReports");
});

test("the web app can be installed, and offers a new release once it is on the device", async ({ open }) => {
  const root = await mkdtemp(join(tmpdir(), "quarterbeat-web-"));
  await cp("dist/web", root, { recursive: true, filter: (file) => !file.includes("serviceWorker.js.") });
  const server = await startTestServer({ webApp: makeWebApp(root) });
  try {
    const { admin } = await createCompany(server);
    const page = await open(null, server.url, { ...PHONE, ...WITH_SERVICE_WORKER });
    await signIn(page, admin.email);
    await untilStoredForOffline(page);
    const devtools = await page.context().newCDPSession(page);
    const { errors, data } = await devtools.send("Page.getAppManifest");
    expect([errors, JSON.parse(data).display]).toEqual([[], "standalone"]);

    const index = join(root, "index.html");
    await writeFile(index, (await readFile(index, "utf8")).replace("<body>", '<body data-release="next">'));
    await writeServiceWorker(root);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange", { bubbles: true })));
    await button(page, "Reload").click();
    await expect(page.locator("body")).toHaveAttribute("data-release", "next");
    await expect(heading(page, "My Week")).toBeVisible();
    await page.close();
  } finally {
    await server.stop();
    await rm(root, { recursive: true });
  }
});
