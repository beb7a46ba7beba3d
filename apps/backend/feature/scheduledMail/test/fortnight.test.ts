import { DAY, HOUR, MINUTE } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { mailServer } from "./mailServer";

const server = mailServer();

const run = (name) => server.backend.jobs.find((job) => job.name === name).run({});

/** Lives through fourteen days by the half hour, and gives each person's mail with its time in UTC. */
async function liveFortnight(from, people, events) {
  const inboxes = new Map(people.map(({ email }) => [email, []]));
  for (let now = Date.parse(from); now < Date.parse(from) + 14 * DAY; now += 30 * MINUTE) {
    const moment = new Date(now).toISOString().slice(5, 16);
    server.clock.set(now);
    await events[moment]?.();
    await run(now % (12 * HOUR) === 0 ? "planMissedMail" : "planMail");
    await run("sendScheduledMail");
    for (const { to, subject } of server.catcher.mails.splice(0))
      inboxes.get(to).push(`${moment} ${subject}`);
  }
  return [...inboxes.values()];
}

async function createCompanyAt(moment) {
  server.clock.set(moment);
  const company = await createCompany(server, { name: "Acme", founder: { timezone: "Pacific/Auckland" } });
  return [
    company.admin,
    await company.addPerson("Kiran", { timezone: "Asia/Kolkata" }),
    await company.addPerson("Luis", { timezone: "America/Los_Angeles" }),
  ];
}

test("a fortnight in which Los Angeles loses an hour brings exactly the right mails", async () => {
  const from = "2027-03-09T00:00:00Z";
  const [aroha, kiran, luis] = await createCompanyAt(from);
  // This time does not exist on 14 March.
  await ok(luis.put("/reminders/report/own", { weekday: 7, time: "02:30" }));
  await luis.addItem("plans", "File the taxes", { dueDate: "2027-03-15" });
  await kiran.addItem("plans", "Book the hall", { dueDate: "2027-03-18" });
  await kiran.addItem("problems", "No caterer", { dueDate: "2027-03-18" });
  const finishedEarly = await aroha.addItem("plans", "Order badges", { dueDate: "2027-03-17" });

  const inboxes = await liveFortnight(from, [aroha, kiran, luis], {
    "03-12T09:00": () => kiran.submit(),
    "03-13T00:00": () => ok(aroha.post(`/items/${finishedEarly.id}/finish`, { weekStart: "2027-03-08" })),
  });

  expect(inboxes).toEqual([
    [
      "03-12T02:00 Your report for 8–14 Mar is still a draft",
      "03-14T20:00 Acme: weekly report, 8–14 Mar",
      "03-19T02:00 Your report for 15–21 Mar is still a draft",
      "03-21T20:00 Acme: weekly report, 15–21 Mar",
    ],
    [
      "03-15T03:30 Acme: weekly report, 8–14 Mar",
      "03-17T03:30 2 things are due tomorrow",
      "03-19T09:30 Your report for 15–21 Mar is still a draft",
      "03-22T03:30 Acme: weekly report, 15–21 Mar",
    ],
    [
      "03-14T10:00 Your report for 8–14 Mar is still a draft",
      "03-14T16:00 Due tomorrow: File the taxes",
      "03-15T16:00 Acme: weekly report, 8–14 Mar",
      "03-21T09:30 Your report for 15–21 Mar is still a draft",
      "03-22T16:00 Acme: weekly report, 15–21 Mar",
    ],
  ]);
});

test("a fortnight in which Auckland lives an hour twice brings nothing twice", async () => {
  const from = "2027-03-23T00:00:00Z";
  const [aroha, kiran, luis] = await createCompanyAt(from);
  // This time comes twice on 4 April.
  await ok(aroha.put("/reminders/report/own", { weekday: 7, time: "02:30" }));
  await aroha.addItem("plans", "Move office");

  const inboxes = await liveFortnight(from, [aroha, kiran, luis], {
    "03-26T21:30": () => luis.submit(),
    "03-30T00:00": () => ok(kiran.patch("/notification-preferences/weeklyReport", { email: false })),
  });

  expect(inboxes).toEqual([
    [
      "03-27T13:30 Your report for 22–28 Mar is still a draft",
      "03-28T20:00 Acme: weekly report, 22–28 Mar",
      "04-03T13:30 Your report for 29 Mar – 4 Apr is still a draft",
      "04-04T21:00 Acme: weekly report, 29 Mar – 4 Apr",
    ],
    [
      "03-26T09:30 Your report for 22–28 Mar is still a draft",
      "03-29T03:30 Acme: weekly report, 22–28 Mar",
      "04-02T09:30 Your report for 29 Mar – 4 Apr is still a draft",
    ],
    [
      "03-29T16:00 Acme: weekly report, 22–28 Mar",
      "04-02T22:00 Your report for 29 Mar – 4 Apr is still a draft",
      "04-05T16:00 Acme: weekly report, 29 Mar – 4 Apr",
    ],
  ]);
});
