import { DESKTOP, expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, heading, link, text } from "./support/steps";

async function mailAt(server, moment, { email }) {
  const before = server.mailsTo(email).length;
  server.clock.set(moment);
  await expect(async () => {
    await server.runSchedules();
    expect(server.mailsTo(email).length).toBeGreaterThan(before);
  }).toPass();
  return server.mailsTo(email).at(-1);
}

test("a member moves their reminder to Thursday, gets it then, and unsubscribes from the mail", async ({
  server,
  company,
  open,
}) => {
  const ben = await company.addPerson("Ben");
  const page = await open(ben, "/settings/reminders", PHONE);
  const reminder = card(page, "Report reminder");
  await button(reminder, "Day: Friday").click();
  await button(page, "Thursday").click();
  await expect(reminder).toContainText("The company default is every Friday at 15:00.");
  await expectAccessible(page);

  const mail = await mailAt(server, "2027-02-18T15:00:00Z", ben);
  const mailbox = await open(null, "about:blank", PHONE);
  await mailbox.setContent(mail.html);
  await expect(heading(mailbox, "How did your week go?")).toBeVisible();
  await link(mailbox, "Unsubscribe from these e-mails").click();
  await button(mailbox, "Unsubscribe").click();
  await expect(heading(mailbox, "You are unsubscribed")).toBeVisible();
  await expectAccessible(mailbox);
});

test("an admin sends themselves a preview, sees that someone's mail fails, and tries it again", async ({
  server,
  company,
  open,
}) => {
  const { admin } = company;
  const ben = await company.addPerson("Ben");
  const page = await open(admin, "/settings/company-mail", DESKTOP);
  await button(page, "Send me a preview").click();
  await expect
    .poll(() => server.mailsTo(admin.email).at(-1)?.subject)
    .toBe("Preview: Acme Test: weekly report, 15–21 Feb");
  await button(card(page, "Report reminder"), "Day: Friday").click();
  await button(page, "Thursday").click();
  await expect(button(page, "Day: Thursday")).toBeVisible();

  server.catcher.refusals.set(ben.email, 550);
  await mailAt(server, "2027-02-18T15:00:00Z", admin);
  await link(page, "Dashboard").click();
  await expect(text(page, "1 e-mail has not been delivered.")).toBeVisible();
  await link(page, "See why").click();
  await expect(card(page, "Delivery")).toContainText(/Ben.*550 Mailbox unavailable/s);
  await expectAccessible(page);

  server.catcher.refusals.delete(ben.email);
  await button(page, "Try again now").click();
  await expect(text(page, "The mail server has accepted every e-mail.")).toBeVisible();
  expect(server.mailsTo(ben.email)).toHaveLength(1);
});
