import { ok } from "@quarterbeat/backend/test/support/client";
import { invite } from "@quarterbeat/backend/test/support/organisation";
import { createCompany, newAddress, PASSWORD } from "@quarterbeat/backend/test/support/people";
import { NEXT_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { expect, PHONE, test } from "./support/fixtures";
import { choose } from "./support/sheetSteps";
import { button, expectAccessible, field, heading, link, mailedCode, signIn, text } from "./support/steps";

test("a person moves to another time zone, plans a holiday, and changes their address and password", async ({
  open,
  server,
  company,
}) => {
  const mina = await company.addPerson("Mina");
  const page = await open(mina, "/settings/profile", PHONE);
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByRole("searchbox").fill("mumbai");
  await page.getByRole("button", { name: /^Mumbai/ }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await button(page, "Save").click();
  await expect(text(page, "Saved")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/settings/away");
  await choose(page, "First week", "22–28 Feb 2027");
  await button(page, "Mark as away").click();
  await expect(button(page, "Remove 22–28 Feb")).toBeVisible();
  await expectAccessible(page);
  expect(await mina.week(NEXT_WEEK)).toMatchObject({
    person: { timezone: "Asia/Kolkata" },
    report: { away: true },
  });

  const email = newAddress();
  await page.goto("/settings/security");
  await page.getByRole("button", { name: /^Change e-mail/ }).click();
  await field(page, "New e-mail").fill(email);
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Send code").click();
  await field(page, "6-digit code").fill(await mailedCode(server, email));
  await button(page, "Verify").click();
  await page.getByRole("button", { name: /^Change password/ }).click();
  await field(page, "Current password").fill(PASSWORD);
  await field(page, "New password").fill("a brand new password");
  await button(page, "Save").click();
  await expect(text(page, "Password changed")).toBeVisible();

  const laptop = await open(null, "/settings/security");
  await signIn(laptop, email, "a brand new password");
  await expect(text(laptop, "This device")).toBeVisible();
  await expectAccessible(laptop);
  await button(laptop, "Sign out others").click();
  await expect(heading(page, "Sign in")).toBeVisible();
});

test("an admin renames their company, switches to another and leaves it, and deletes the account", async ({
  open,
  server,
  company: { admin },
}) => {
  const other = await createCompany(server, { name: "Northwind" });
  await ok(admin.account.post("/invites/accept", await invite(other.admin)));
  const page = await open(admin, "/settings/company");
  await field(page, "Company name").fill("Acme Labs");
  await choose(page, "First month of your business year", "April");
  await button(page, "Save").click();
  await expect(text(page, "Saved")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/settings/companies");
  await page.getByRole("button", { name: /^Northwind/ }).click();
  await expect(link(page, "Northwind")).toBeVisible();
  await page.goto("/settings/companies");
  await page.getByRole("button", { name: /^Leave Northwind/ }).click();
  await expectAccessible(page);
  await button(page, "Leave company").click();
  await expect(link(page, "Acme Labs")).toBeVisible();

  await page.goto("/settings/security");
  await page.getByRole("button", { name: /^Delete account/ }).click();
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Delete my account").click();
  await signIn(page, admin.email);
  await expect(text(page, "Wrong e-mail or password.")).toBeVisible();
});
