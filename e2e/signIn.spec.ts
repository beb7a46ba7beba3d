import { clientFor } from "@quarterbeat/backend/test/support/client";
import { invite } from "@quarterbeat/backend/test/support/organisation";
import { createAccount, newAddress, PASSWORD } from "@quarterbeat/backend/test/support/people";

import { expect, PHONE, test } from "./support/fixtures";
import {
  button,
  card,
  expectAccessible,
  field,
  heading,
  link,
  mailedCode,
  signIn,
  signUp,
  text,
} from "./support/steps";

test("a wrong password, no network and an unverified address each get their own message", async ({
  open,
  server,
}) => {
  const email = newAddress();
  await clientFor(server).post("/auth/sign-up", { email, password: PASSWORD, name: "Mina", timezone: "UTC" });
  const page = await open(null);

  await signIn(page, email, "not the password");
  await expect(page.getByRole("alert")).toHaveText("Wrong e-mail or password.");
  await expectAccessible(page);

  await page.context().setOffline(true);
  await signIn(page, email);
  await expect(page.getByRole("alert")).toContainText("You are offline");

  await page.context().setOffline(false);
  await signIn(page, email);
  await expect(text(page, "This address is not verified yet")).toBeVisible();
  await field(page, "6-digit code").fill(await mailedCode(server, email));
  await page.keyboard.press("Enter");
  await expect(heading(page, "Find your company")).toBeVisible();
});

test("a forgotten password is reset by code, and the other device returns to Sign in", async ({
  open,
  server,
  company: { admin },
}) => {
  const otherDevice = await open(admin);
  const page = await open(null, "/", PHONE);
  await link(page, "Forgot your password?").click();
  await field(page, "E-mail").fill(admin.email);
  await button(page, "Send code").click();
  await field(page, "6-digit code").fill(await mailedCode(server, admin.email));
  await field(page, "New password").fill("a brand new password");
  await button(page, "Set password").click();
  await expect(heading(page, "My Week")).toBeVisible();

  await otherDevice.reload();
  await expect(heading(otherDevice, "Sign in")).toBeVisible();
});

test("a link opened while signed out is followed after signing in, and signing out leaves nothing behind", async ({
  open,
  company: { admin },
}) => {
  const item = await admin.addItem("plans", "A plan worth a link");
  const page = await open(null, `/items/${item.id}`);
  await signIn(page, admin.email);
  await expect(button(page, "Mark done")).toBeVisible();

  await link(page, "Settings").click();
  await button(page, "Sign out").click();
  await expect(page).toHaveURL("/sign-in");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.id);
});

test("an invitation's link leads through sign-up into the company", async ({
  open,
  server,
  company: { admin },
}) => {
  const email = newAddress();
  await admin.post("/invites", { id: crypto.randomUUID(), role: "member", email });
  await expect.poll(() => server.mailsTo(email)).toHaveLength(1);
  const page = await open(null, server.mailsTo(email)[0].html.match(/href="([^"]+)"/)[1], PHONE);
  await signUp(page, server, "Mina Okafor", email);
  await button(page, "Join company").click();
  await expect(heading(page, "My Week")).toBeVisible();
});

test("an invited person who did not follow the link joins without typing a code", async ({
  open,
  server,
  company,
}) => {
  const invitee = await createAccount(server);
  await invite(company.admin, { email: invitee.email });
  const page = await open(invitee, "/", PHONE);
  await button(card(page, "Acme Test"), "Join company").click();
  await expect(heading(page, "My Week")).toBeVisible();
});
