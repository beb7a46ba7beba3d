import { notices } from "@quarterbeat/drizzle/noticeSchema";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { createCompany } from "../../../test/support/people";
import { FRIDAY, MONDAY, mailServer } from "../../scheduledMail/test/mailServer";

const server = mailServer();

const header = (mail, name) => mail.headerLines.find(({ key }) => key === name).line.replace(/^.*?:\s*/s, "");

async function firstReminder() {
  const { admin } = await createCompany(server);
  await admin.addItem("plans", "Carry on");
  const [mail] = await server.mailsAt(FRIDAY);
  return { admin, mail, link: header(mail, "list-unsubscribe").slice(1, -1) };
}

test("a mailbox's one click stops that kind of mail, and neither its notice nor other mail", async () => {
  const { admin, mail, link } = await firstReminder();
  expect(header(mail, "list-unsubscribe-post")).toBe("List-Unsubscribe=One-Click");
  expect(mail.text).toContain(link);

  const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  expect((await fetch(link, { method: "POST", body, redirect: "manual" })).status).toBe(200);

  expect(await server.mailsAt(MONDAY)).toHaveLength(1);
  expect(await server.mailsAt("2027-02-26T15:00:00Z")).toEqual([]);
  expect(await server.db.$count(notices, eq(notices.userId, admin.id))).toBe(2);
});

test("opening the link only asks, and an altered link does nothing", async () => {
  const { link } = await firstReminder();
  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  for (const altered of [link.replace("reportReminder", "weeklyReport"), link.slice(0, -1), `${link}%C3%A9`])
    expect((await fetch(altered, { method: "POST" })).status).toBe(404);

  expect(await server.mailsAt(MONDAY)).toHaveLength(1);
  expect(await server.mailsAt("2027-02-26T15:00:00Z")).toHaveLength(1);
});
