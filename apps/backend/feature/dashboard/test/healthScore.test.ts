import { randomUUID } from "node:crypto";

import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START, THIS_WEEK } from "../../../test/support/testServer";
import { addMeasured, addObjective, ofCompany, ofTeam } from "../../goal/test/goals";

const server = serverForTests();

/** Progress 0.5, three of four reports submitted and one of five open items overdue. Returns the admin. */
async function createWorkedExample(pulseStars) {
  const company = await createCompany(server);
  const { admin } = company;
  const people = await Promise.all(["Mina", "Lea", "Omar"].map((name) => company.addPerson(name)));
  await addMeasured(admin, 50, ofCompany(company));
  for (const person of people) await person.submit();
  for (const dueDate of ["2027-02-16", "2027-02-17", "2027-02-19", null, null])
    await admin.addItem("plans", "Plan", { dueDate });
  for (const [index, stars] of pulseStars.entries()) await people[index].answerPulse(stars);
  return admin;
}

test("a company without any data has no score", async () => {
  const { admin } = await createCompany(server);
  expect((await ok(admin.get("/dashboard"))).health.score).toBeNull();
});

test("the worked example scores 65.5 with three answers", async () => {
  const admin = await createWorkedExample([4, 5, 3]);
  const dashboard = await ok(admin.get(`/dashboard?week=${THIS_WEEK}&teamId=`));
  expect(dashboard).toMatchObject({ happiness: { average: 4 }, health: { score: 65.5 } });
});

test("the worked example scores 61.4 with two answers, whose average is hidden", async () => {
  const admin = await createWorkedExample([4, 5]);
  expect(await ok(admin.get("/dashboard"))).toMatchObject({
    happiness: { average: null },
    health: { score: expect.closeTo(61.4, 1), parts: { happiness: null } },
  });
});

test("the score follows the company's weights", async () => {
  const admin = await createWorkedExample([4, 5, 3]);
  await ok(admin.put("/health-weights", { objectives: 0, happiness: 50, submission: 0, overdue: 50 }));
  expect((await ok(admin.get("/dashboard"))).health.score).toBe(77.5);
});

test.each([
  ["sum to 101", { objectives: 41, happiness: 30, submission: 20, overdue: 10 }],
  ["include a negative", { objectives: -10, happiness: 50, submission: 0, overdue: 60 }],
  ["omit a part", { objectives: 50, happiness: 30, submission: 20 }],
])("weights that %s are refused", async (_description, weights) => {
  const { admin } = await createCompany(server);
  expect(await outcome(admin.put("/health-weights", weights))).toBe("400 invalid_input");
});

test("a team's objective progress is the mean over it, its sub-teams and their people", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const product = await company.addTeam("Product");
  const design = await company.addTeam("Design", { parentTeamId: product.id });
  await addMeasured(admin, 100, ofCompany(company));
  await addMeasured(admin, 60, ofTeam(product.id));
  await addObjective(admin, ofTeam(design.id));
  await addMeasured(await company.addPerson("Mina", { teamId: design.id }), 30);

  const { objectives } = await ok(admin.get(`/dashboard?teamId=${product.id}`));
  expect(objectives).toEqual({ count: 3, progress: expect.closeTo(0.3, 10) });
});

test("the first read after a newcomer's backdated answer rounds the average for a viewer who may not see it", async () => {
  const { addTeam, addPerson } = await createCompany(server);
  const { id: teamId } = await addTeam("Product");
  const manager = await addPerson("Jonas", { role: "manager", teamId });
  const { questionId } = await manager.answerPulse(5);
  await (await addPerson("Mina", { teamId })).answerPulse(4);
  server.clock.advance(6 * DAY);
  const coManager = await addPerson("Lea", { role: "manager", teamId });
  await ok(coManager.put(`/weeks/${THIS_WEEK}/pulse/${questionId}`, { stars: 4, at: START }));

  const { happiness } = await ok(manager.get(`/dashboard?week=${THIS_WEEK}&teamId=${teamId}`));
  expect(happiness).toEqual({ average: 4.5, approximate: true, answers: null });
});

test("answers to a custom question do not count as happiness", async () => {
  const { admin, addPerson } = await createCompany(server);
  const id = randomUUID();
  await ok(admin.post("/questions", { id, text: "Workload?", kind: "stars" }));
  for (const person of [admin, await addPerson("Mina"), await addPerson("Lea")])
    await ok(person.put(`/weeks/${THIS_WEEK}/pulse/${id}`, { stars: 5 }));
  expect((await ok(admin.get("/dashboard"))).happiness).toMatchObject({ average: null, answers: 0 });
});
