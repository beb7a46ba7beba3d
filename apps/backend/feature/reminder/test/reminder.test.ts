import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { THIS_WEEK } from "../../../test/support/testServer";
import { writeItems } from "../../feed/test/writeItems";
import { weekRepliedTo } from "../../mailIn/replyWeek";
import { addresses, FRIDAY, mailServer, recipients } from "../../scheduledMail/test/mailServer";

const server = mailServer({ env: { INBOUND_MAIL_DOMAIN: "in.example.test", INBOUND_SMTP_PORT: "0" } });

const THURSDAY = "2027-02-18T09:00:00Z";

test("a new company has both reminders and the weekly e-mail", async () => {
  const { admin } = await createCompany(server);
  expect((await ok(admin.get("/reminders"))).data).toMatchObject([
    { kind: "report", weekday: 5, time: "15:00", active: true, own: null },
    { kind: "deadline", weekday: null, time: "09:00", active: true, own: null },
    { kind: "weekly", weekday: 1, time: "09:00", active: true, own: null },
  ]);
});

test("the report reminder goes only to those who owe a draft, and a reply to it is for its week", async () => {
  const company = await createCompany(server);
  const [ben, away] = [await company.addPerson("Ben"), await company.addPerson("Away")];
  await company.addPerson("Olga", { role: "observer", observerTeamIds: [company.firstTeamId] });
  await ok(away.patch(`/people/${away.id}/away`, { firstWeek: THIS_WEEK, lastWeek: THIS_WEEK, away: true }));
  await company.admin.submit();
  await ben.addItem("plans", "Paint the <fence>");

  const mails = await server.mailsAt(FRIDAY);
  expect(recipients(mails)).toEqual(addresses(ben));
  const [{ text, html, replyTo, messageId }] = mails;
  expect(text).toContain("- Paint the <fence>");
  expect(html).toContain("Paint the &lt;fence&gt;");
  expect(replyTo.text).toBe((await ok(ben.account.get("/me"))).memberships[0].inboundAddress);
  expect(weekRepliedTo([messageId])).toBe(THIS_WEEK);
});

test("a person's own time replaces the company's, and moving either sends no second reminder", async () => {
  const company = await createCompany(server);
  const [ada, ben] = [company.admin, await company.addPerson("Ben")];
  await ok(ben.put("/reminders/report/own", { weekday: 4 }));
  await ok(ben.put("/reminders/report/own", { time: "09:00" }));
  await ok(ada.patch("/reminders/report", { time: "17:15" }));

  expect(recipients(await server.mailsAt(THURSDAY))).toEqual(addresses(ben));
  expect(await ok(ben.delete("/reminders/report/own"))).toMatchObject({ time: "17:15", own: null });
  expect(await server.mailsAt(FRIDAY)).toEqual([]);
  expect(recipients(await server.mailsAt("2027-02-19T17:15:00Z"))).toEqual(addresses(ada));
});

test("a reminder that an admin has switched off reaches nobody", async () => {
  const { admin } = await createCompany(server);
  await ok(admin.put("/reminders/report/own", { time: "14:00" }));
  await ok(admin.patch("/reminders/report", { active: false }));
  expect(await server.mailsAt(FRIDAY)).toEqual([]);
});

test("days and times that cannot be kept are refused", async () => {
  const { admin } = await createCompany(server);
  const wrong = [
    ["report", { time: "09:10" }],
    ["report", { time: "24:00" }],
    ["report", { weekday: 0 }],
    ["weekly", { weekday: null }],
    ["deadline", { weekday: 3 }],
    ["monthly", {}],
  ];
  for (const [kind, body] of wrong) {
    expect(await outcome(admin.patch(`/reminders/${kind}`, body))).toBe("400 invalid_input");
    expect(await outcome(admin.put(`/reminders/${kind}/own`, body))).toBe("400 invalid_input");
  }
  await ok(admin.put("/reminders/deadline/own", { time: "17:00" }));
  expect((await ok(admin.patch("/reminders/deadline", {}))).own).toEqual({ weekday: null, time: "17:00" });
});

test("one deadline mail lists all that is still due tomorrow", async () => {
  const { id, admin } = await createCompany(server);
  const dueDate = "2027-02-19";
  await admin.addItem("plans", "Send the offer", { dueDate });
  await admin.addItem("problems", "Printer is down", { dueDate });
  await admin.addItem("plans", "Not yet", { dueDate: "2027-02-20" });
  await ok(
    admin.post("/projects", {
      id: randomUUID(),
      level: "company",
      ownerId: id,
      name: "Launch",
      tag: "launch",
      dueDate,
    }),
  );
  for (const move of ["finish", "drop"]) {
    const item = await admin.addItem("plans", `Not after ${move}`, { dueDate });
    await ok(admin.post(`/items/${item.id}/${move}`, { weekStart: THIS_WEEK }));
  }
  await ok(admin.delete(`/items/${(await admin.addItem("plans", "Not deleted ones", { dueDate })).id}`));

  const mails = await server.mailsAt(THURSDAY);
  expect(mails).toMatchObject([{ subject: "3 things are due tomorrow" }]);
  expect(mails[0].text).toMatch(/Project: Launch.*Send the offer.*Printer is down/s);
  expect(mails[0].text).not.toContain("Not ");
});

test("a person who is away gets no deadline reminder", async () => {
  const { admin } = await createCompany(server);
  await admin.addItem("plans", "Send the offer", { dueDate: "2027-02-19" });
  await ok(
    admin.patch(`/people/${admin.id}/away`, { firstWeek: THIS_WEEK, lastWeek: THIS_WEEK, away: true }),
  );
  expect(await server.mailsAt(THURSDAY)).toEqual([]);
});

test("an unassigned issue causes no deadline reminder", async () => {
  const { admin } = await createCompany(server);
  await writeItems(server, admin, ["Fix login"], {
    source: "tracker",
    unassigned: true,
    dueDate: "2027-02-19",
  });
  expect(await server.mailsAt(THURSDAY)).toEqual([]);
});
