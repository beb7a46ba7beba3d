import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

test("a draft turns late at Monday 00:00 in its author's zone, with no job running", async () => {
  const { admin, addPerson, firstTeamId } = await createCompany(server);
  await addPerson("Kiri", { timezone: "Pacific/Auckland" });
  const states = async () =>
    (await ok(admin.get(`/weeks/${THIS_WEEK}/team-report?teamId=${firstTeamId}`))).data
      .map((row) => `${row.person.name} ${row.report.state}`)
      .sort();
  server.clock.set("2027-02-21T23:50:00+13:00");
  expect(await states()).toEqual(["Ada Admin draft", "Kiri draft"]);
  server.clock.set("2027-02-22T00:00:00+13:00");
  expect(await states()).toEqual(["Ada Admin draft", "Kiri late"]);
});

test("a submitted report stays submitted through edits and a second Submit", async () => {
  const { admin } = await createCompany(server);
  const first = await admin.submit();
  await admin.addItem("plans", "One more");
  server.clock.advance(7 * DAY);
  expect(await admin.submit(THIS_WEEK)).toEqual({ ...first, state: "submitted" });
});

test("a late report can be submitted, and stays late", async () => {
  const { admin } = await createCompany(server);
  server.clock.advance(7 * DAY);
  expect(await admin.submit(THIS_WEEK)).toMatchObject({ state: "late", submittedAt: expect.any(String) });
});

test("a Submit tapped offline in time is not late when it arrives on Monday", async () => {
  const { admin } = await createCompany(server);
  server.clock.advance(5 * DAY);
  expect(await ok(admin.post(`/weeks/${THIS_WEEK}/submit`, { at: START }))).toMatchObject({
    state: "submitted",
    submittedAt: START,
  });
});

test("nobody is late for a week before they joined, and a future week takes no Submit", async () => {
  const { admin } = await createCompany(server);
  expect((await admin.week(LAST_WEEK)).report).toMatchObject({ state: "draft", expected: false });
  expect(await outcome(admin.post(`/weeks/${NEXT_WEEK}/submit`))).toBe("409 week_locked");
});

test("a colleague reads the items of a week, and a manager also its pulse and measures", async () => {
  const { addPerson } = await createCompany(server);
  const [mina, colleague, manager] = [
    await addPerson("Mina"),
    await addPerson("Lea"),
    await addPerson("Jonas", { role: "manager" }),
  ];
  await mina.addItem("plans", "Plan");
  await mina.answerPulse(2);
  expect(await colleague.week(THIS_WEEK, mina)).toMatchObject({
    items: [{ text: "Plan" }],
    pulse: [],
    measures: null,
  });
  expect(await manager.week(THIS_WEEK, mina)).toMatchObject({
    pulse: [{ stars: 2 }],
    measures: { plans: 1 },
  });
});

test("a colleague's week reveals no report from their earlier weeks in a private team", async () => {
  const company = await createCompany(server);
  const legal = await company.addTeam("Legal", { visibility: "private" });
  const mina = await company.addPerson("Mina", { teamId: legal.id });
  await mina.submit();
  server.clock.advance(7 * DAY);
  await ok(company.admin.patch(`/members/${mina.id}`, { homeTeamId: company.firstTeamId }));

  const colleague = await company.addPerson("Sam");
  const { lastWeekReport, quarterReports } = await colleague.week(NEXT_WEEK, mina);
  const emptyReport = {
    weekStart: THIS_WEEK,
    state: "draft",
    submittedAt: null,
    expected: false,
    away: false,
  };
  expect(lastWeekReport).toEqual(emptyReport);
  expect(quarterReports).toContainEqual(emptyReport);
});
