import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { addKpi, addMeasured, checkIn, listAt, ofTeam } from "../../goal/test/goals";

const server = serverForTests();

const dashboard = (viewer, query = "") => ok(viewer.get(`/dashboard?${query}`));
const list = (viewer, path) => listAt(viewer, `/dashboard/${path}`);
const enterValue = (person, kpi, week, value) => ok(person.put(`/kpis/${kpi.id}/values/${week}`, { value }));

test("with no write at all, a plan falls overdue at its author's midnight and carries into the new week", async () => {
  const company = await createCompany(server);
  for (const timezone of ["Pacific/Auckland", "America/Los_Angeles"])
    await (await company.addPerson(timezone, { timezone })).addItem("plans", "Ship", {
      dueDate: "2027-02-17",
    });
  const overdueAt = async (instant) => {
    server.clock.set(instant);
    return (await dashboard(company.admin)).items.overdue;
  };

  expect(await overdueAt("2027-02-17T10:59:00.000Z")).toBe(0);
  expect(await overdueAt("2027-02-17T11:00:00.000Z")).toBe(1);
  expect(await overdueAt("2027-02-18T08:00:00.000Z")).toBe(2);
  expect(await overdueAt("2027-03-01T00:00:00.000Z")).toBe(2);
});

test("a closed week keeps its score when people move and plans are re-dated, and only it shows a change", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const team = await company.addTeam("Product");
  const mina = await company.addPerson("Mina", { teamId: team.id });
  const { keyResult } = await addMeasured(mina, 20);
  const plan = await mina.addItem("plans", "Ship", { dueDate: "2027-02-23" });
  server.clock.set("2027-02-26T10:00:00.000Z");
  await checkIn(mina, keyResult, 90);
  await mina.submit();
  const query = `week=${NEXT_WEEK}&teamId=${team.id}`;
  const open = (await dashboard(admin, query)).health;
  expect(open).toMatchObject({ score: 80, soFar: true, change: null });

  server.clock.set("2027-03-02T10:00:00.000Z");
  await checkIn(mina, keyResult, 100);
  await ok(mina.patch(`/items/${plan.id}`, { dueDate: "2027-03-30" }));
  const homeTeamId = company.firstTeamId;
  await ok(
    admin.patch(`/members/${mina.id}`, { homeTeamId, teams: [{ teamId: homeTeamId, role: "member" }] }),
  );
  expect((await dashboard(admin, query)).health).toEqual({
    ...open,
    soFar: false,
    change: 80 - open.lastWeekScore,
  });
  expect((await dashboard(admin, `week=${NEXT_WEEK}`)).teams[0]).toMatchObject({
    name: "Product",
    score: 80,
  });
});

test("a manager gets the company's score on a rounded average, and nothing of a private team", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const product = await company.addTeam("Product");
  const secret = await company.addTeam("Secret", { parentTeamId: product.id, visibility: "private" });
  const jonas = await company.addPerson("Jonas", { role: "manager", teamId: product.id });
  await company.addPerson("Co-manager", { role: "manager", teamId: product.id });
  const mina = await company.addPerson("Mina", { teamId: product.id });
  const sam = await company.addPerson("Sam", { teamId: secret.id });
  await ok(
    admin.patch(`/members/${mina.id}`, {
      teams: [product, secret].map(({ id }) => ({ teamId: id, role: "member" })),
    }),
  );
  await mina.addItem("problems", "Hush", { teamId: secret.id });
  await enterValue(admin, await addKpi(admin, ofTeam(secret.id)), THIS_WEEK, 1);
  await addMeasured(admin, 1, ofTeam(secret.id));
  await Promise.all([jonas.answerPulse(5), mina.answerPulse(4), sam.answerPulse(4)]);

  expect((await dashboard(admin)).happiness).toEqual({ average: 13 / 3, approximate: false, answers: 3 });
  expect(await dashboard(jonas, `teamId=${product.id}`)).toMatchObject({
    happiness: { average: 4.5, approximate: true, answers: null },
    health: { parts: { happiness: 3.5 / 4 } },
    teams: [],
    redKpis: [],
  });
  expect(await list(jonas, "people?sort=problems")).toMatchObject([
    { person: { name: "Jonas" } },
    { person: { name: "Mina" }, measures: { itemCount: 0, problems: 0 } },
  ]);
  expect(await list(jonas, "items?measure=problems")).toEqual([]);
  expect(await list(jonas, "attention")).toEqual([]);
  expect(await outcome(jonas.get(`/dashboard?teamId=${secret.id}`))).toBe("404 not_found");
  expect(await outcome(jonas.get(`/dashboard/items?measure=plans&userId=${sam.id}`))).toBe("404 not_found");
});

test("what needs attention is ranked with its reasons, and a past week shows how things stood then", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const tomas = await company.addPerson("Tomas");
  const [lagging, silent] = [await addMeasured(admin, 5), await addMeasured(admin, 95)];
  await tomas.addItem("problems", "Staging is down");
  server.clock.set("2027-02-24T10:00:00.000Z");
  await Promise.all([admin.submit(), admin.answerPulse(5), tomas.answerPulse(4)]);
  server.clock.set("2027-03-03T10:00:00.000Z");
  await Promise.all([
    enterValue(admin, await addKpi(admin), "2027-03-01", 8),
    admin.answerPulse(4),
    tomas.answerPulse(2),
  ]);

  expect(await list(admin, "attention")).toMatchObject([
    { reason: "redKpi", kpi: { name: "Weekly demos", latestValue: 8 } },
    { reason: "offTrack", keyResult: { objectiveId: lagging.id } },
    { reason: "happinessFell", person: { name: "Tomas" }, from: 4, to: 2 },
    { reason: "oldProblem", item: { text: "Staging is down" }, weeks: 2 },
    { reason: "missedReports", person: { name: "Tomas" }, weekStart: NEXT_WEEK },
    { reason: "stale", keyResult: { objectiveId: silent.id } },
  ]);

  for (const { keyResult } of [lagging, silent]) await checkIn(admin, keyResult, 96);
  const reasonsIn = async (week) => (await list(admin, `attention?week=${week}`)).map(({ reason }) => reason);
  expect(await reasonsIn(THIS_WEEK)).toEqual(["offTrack"]);
  expect(await reasonsIn(NEXT_WEEK)).toEqual(["offTrack", "missedReports", "stale"]);
});
