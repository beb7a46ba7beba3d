import { clientFor, outcome } from "@quarterbeat/backend/test/support/client";
import { PASSWORD } from "@quarterbeat/backend/test/support/people";

import { expect, PHONE, test } from "./support/fixtures";
import { button, expectAccessible, field, text } from "./support/steps";

test("a person creates an API token, sees it once, uses it and revokes it", async ({
  open,
  server,
  company,
}) => {
  const page = await open(company.admin, "/settings/api-tokens", PHONE);
  await button(page, "New token").click();
  await field(page, "Name").fill("Revenue script");
  await page.getByRole("button", { name: /^Full access/ }).click();
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Create token").click();
  const token = await text(page, /^qbt_/).innerText();
  await expectAccessible(page);

  const client = clientFor(server, token);
  expect(await outcome(client.patch("/me", { name: "Ada" }))).toBe("200");
  await page.reload();
  await expect(text(page, "Last used")).toBeVisible();
  await expect(text(page, token)).toBeHidden();

  await button(page, "Revoke Revenue script").click();
  await button(page, "Revoke token").click();
  await expect(text(page, "No tokens yet")).toBeVisible();
  expect(await outcome(client.get("/me"))).toBe("401 unauthenticated");
});
