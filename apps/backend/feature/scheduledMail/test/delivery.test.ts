import { notices } from "@quarterbeat/drizzle/noticeSchema";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { makeMailQueue } from "../mailQueue";
import { makePlanner } from "../planner";
import { makeScheduledMailJobs } from "../scheduledMailJobs";
import { addresses, FRIDAY, MONDAY, mailServer, recipients } from "./mailServer";

const server = mailServer();

async function createTrio() {
  const company = await createCompany(server);
  await company.admin.addItem("progress", "Opened the shop");
  return { ada: company.admin, ben: await company.addPerson("Ben"), cleo: await company.addPerson("Cleo") };
}

/** The scheduled jobs of another process on the same database. */
async function runAsAnotherProcess(overrides = {}) {
  for (const job of makeScheduledMailJobs({ ...server.backend.dependencies, ...overrides }))
    await job.run({});
}

test("workers that run at once, and one that starts later, send each mail once", async () => {
  const { ada, ben, cleo } = await createTrio();
  server.clock.set(MONDAY);
  await Promise.all([runAsAnotherProcess(), runAsAnotherProcess(), runAsAnotherProcess()]);
  await runAsAnotherProcess();
  expect([ada, ben, cleo].map(({ email }) => server.mailsTo(email).length)).toEqual([1, 1, 1]);
});

test("mail that a worker took with it when it died is sent once the claim runs out", async () => {
  const { ada, ben, cleo } = await createTrio();
  server.clock.set(MONDAY);
  await makePlanner(server.backend.dependencies).planMissed();
  await makeMailQueue(server.db).claim(server.clock.now(), 10);

  expect(await server.mailsAt("2027-02-22T09:05:00Z")).toEqual([]);
  expect(recipients(await server.mailsAt("2027-02-22T09:16:00Z"))).toEqual(addresses(ada, ben, cleo));
});

test.each([
  ["Sunday", "2027-02-21T20:00:00Z", ["Your report for 15–21 Feb is still a draft"]],
  ["Wednesday", "2027-02-24T12:00:00Z", ["Acme Test: weekly report, 15–21 Feb"]],
  ["the Saturday after", "2027-02-27T12:00:00Z", ["Your report for 22–28 Feb is still a draft"]],
])("after downtime until %s, only what still makes sense is sent", async (_day, moment, subjects) => {
  const { admin } = await createCompany(server);
  await admin.addItem("plans", "Due while the server was down", { dueDate: "2027-02-20" });
  expect((await server.mailsAt(moment)).map((mail) => mail.subject)).toEqual(subjects);
});

test("a 4xx is retried and a 5xx is not, neither holds up the rest, and admins see both", async () => {
  const { ada, ben, cleo } = await createTrio();
  server.catcher.refusals.set(ben.email, 451).set(cleo.email, 550);

  expect(recipients(await server.mailsAt(FRIDAY))).toEqual(addresses(ada));
  expect(await ok(ada.get("/mail-delivery"))).toEqual({ sent: 1, retrying: 1, failed: 1 });
  const { data } = await ok(ada.get("/mail-delivery/failures"));
  expect(data.map(({ person, retrying, reason }) => [person.name, retrying, reason]).sort()).toEqual([
    ["Ben", true, "451 Mailbox unavailable"],
    ["Cleo", false, "550 Mailbox unavailable"],
  ]);

  server.catcher.refusals.clear();
  expect(await server.mailsAt("2027-02-19T15:00:30Z")).toEqual([]);
  expect(recipients(await server.mailsAt("2027-02-19T15:05:00Z"))).toEqual(addresses(ben));
  expect(await server.db.$count(notices, eq(notices.userId, ben.id))).toBe(1);

  await ok(ada.post("/mail-delivery/retry"));
  await server.runJobs();
  expect(server.mailsTo(cleo.email)).toHaveLength(1);
  expect(await ok(ada.get("/mail-delivery"))).toEqual({ sent: 3, retrying: 0, failed: 0 });
});

test("a reminder waits for an unreachable mail server until its week ends, and admins learn no host name", async () => {
  const { admin } = await createCompany(server);
  const mailer = { send: () => Promise.reject(new Error("connect ECONNREFUSED smtp.internal:25")) };
  server.clock.set(FRIDAY);
  await runAsAnotherProcess({ mailer });
  expect(await ok(admin.get("/mail-delivery"))).toMatchObject({ retrying: 1 });

  expect(await server.mailsAt("2027-02-22T00:01:00Z")).toEqual([]);
  const { data } = await ok(admin.get("/mail-delivery/failures"));
  expect(data).toMatchObject([{ retrying: false, reason: expect.not.stringContaining("smtp.internal") }]);
});

test("someone who leaves while their mail waits gets none, and stops nobody else's", async () => {
  const { ada, ben, cleo } = await createTrio();
  server.clock.set(MONDAY);
  await makePlanner(server.backend.dependencies).planMissed();
  await ok(ada.post(`/members/${ben.id}/deactivate`, {}));
  expect(recipients(await server.mailsAt("2027-02-22T09:01:00Z"))).toEqual(addresses(ada, cleo));
});

test("a company's first days bring no mail about weeks before it, and none that is empty", async () => {
  server.clock.set("2027-02-19T14:50:00Z");
  await createCompany(server);
  for (const moment of ["2027-02-19T14:55:00Z", FRIDAY, "2027-02-21T12:00:00Z", MONDAY])
    expect(await server.mailsAt(moment)).toEqual([]);
});

test("an admin's retry does not queue a mail that a worker is already sending", async () => {
  const { admin } = await createCompany(server);
  server.catcher.refusals.set(admin.email, 451);
  await server.mailsAt(FRIDAY);
  server.catcher.refusals.clear();
  server.clock.set("2027-02-19T15:02:00Z");
  expect(await makeMailQueue(server.db).claim(server.clock.now(), 10)).toHaveLength(1);

  await ok(admin.post("/mail-delivery/retry"));
  await server.runJobs();
  expect(server.mailsTo(admin.email)).toEqual([]);
});
