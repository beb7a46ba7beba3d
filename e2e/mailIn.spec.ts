import { sendMail } from "@quarterbeat/backend/feature/mailIn/test/sendMail";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, text } from "./support/steps";

test("a report sent over SMTP to the address in Settings appears in My Week", async ({
  server,
  company,
  open,
}) => {
  const ann = await company.addPerson("Ann Lee");
  const page = await open(ann, "/settings/report-by-email", {
    ...PHONE,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const address = text(page, /@reports\.example\.test/);
  const old = await address.innerText();
  await expectAccessible(page);

  await button(page, "Replace").click();
  await button(page, "Replace address").click();
  await expect(address).not.toHaveText(old);
  await button(page, "Copy address").click();
  await expect(text(page, "Copied")).toBeVisible();
  const to = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto("/week");
  const html =
    "<b>Progress:</b><ul><li>Shipped the pricing page</li></ul>Plans: Call Bob<br><br>Sent from my iPhone";
  expect(await sendMail(server, ann, { to: old, html })).toBe(550);
  expect(await sendMail(server, ann, { to, html })).toBe(250);

  await expect(text(card(page, "Progress"), "Shipped the pricing page")).toBeVisible();
  await expect(text(card(page, "Plans"), "Call Bob")).toBeVisible();
  await expect(text(page, "iPhone")).toHaveCount(0);
  await expect
    .poll(() => server.mailsTo(ann.email).map((mail) => mail.subject))
    .toContain("Your report for 15–21 Feb is submitted");
});
