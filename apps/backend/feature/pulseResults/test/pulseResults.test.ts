import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

const results = (viewer, query = "") => ok(viewer.get(`/pulse/results?${query}`));
const people = async (viewer, query = "") => (await ok(viewer.get(`/pulse/results/people?${query}`))).data;

async function createTeam(visibility) {
  const company = await createCompany(server);
  const team = await company.addTeam("Product", { visibility });
  const jonas = await company.addPerson("Jonas", { role: "manager", teamId: team.id });
  const [lea, mina] = await Promise.all(
    ["Lea", "Mina"].map((name) => company.addPerson(name, { teamId: team.id })),
  );
  return { company, team, jonas, lea, mina };
}

test("a member sees rounded averages and their own answers, and a manager those of the team", async () => {
  const { team, jonas, lea, mina } = await createTeam("company");
  await Promise.all([jonas.answerPulse(5), lea.answerPulse(4), mina.answerPulse(4)]);
  server.clock.set("2027-02-24T10:00:00.000Z");
  await Promise.all([lea.answerPulse(1), mina.answerPulse(2)]);

  expect((await results(mina, `teamId=${team.id}`)).trend.slice(-2)).toEqual([
    { weekStart: THIS_WEEK, average: 4.5, approximate: true, answers: null },
    { weekStart: NEXT_WEEK, average: null, approximate: false, answers: null },
  ]);
  expect(await people(mina)).toMatchObject([
    { person: { name: "Mina" }, answers: [{ stars: 4 }, { stars: 2 }] },
  ]);
  expect((await results(jonas, `week=${THIS_WEEK}`)).teams).toMatchObject([
    { name: "Product", average: 13 / 3, answers: 3 },
    { name: "General", average: null, answers: null },
  ]);
  expect((await people(jonas)).map(({ person }) => person.name)).toEqual(["Jonas", "Lea", "Mina"]);
});

test("a deleted account's answers leave past averages", async () => {
  const { company, jonas, lea, mina } = await createTeam("company");
  await Promise.all([jonas, lea, mina].map((person) => person.answerPulse(3)));
  server.clock.set("2027-03-10T10:00:00.000Z");
  const averageThen = async () => (await results(company.admin, `week=${THIS_WEEK}`)).trend.at(-1);
  expect(await averageThen()).toMatchObject({ average: 3, answers: 3 });

  await ok(lea.account.post("/me/delete", { password: PASSWORD }));
  expect(await averageThen()).toMatchObject({ average: null, answers: 2 });
});

test("a private team's own questions keep their answers when switched off, and do not exist for others", async () => {
  const { company, team, jonas, lea, mina } = await createTeam("private");
  const outsider = await company.addPerson("Omar");
  const [workload, wish] = [randomUUID(), randomUUID()];
  await ok(jonas.post("/questions", { id: workload, text: "Workload?", kind: "stars", teamId: team.id }));
  await ok(jonas.post("/questions", { id: wish, text: "One wish?", kind: "text", teamId: team.id }));
  for (const [person, stars] of [
    [jonas, 2],
    [lea, 2],
    [mina, 3],
  ])
    await ok(person.put(`/weeks/${THIS_WEEK}/pulse/${workload}`, { stars }));
  await ok(lea.put(`/weeks/${THIS_WEEK}/pulse/${wish}`, { answer: "Fewer meetings" }));
  await ok(jonas.patch(`/questions/${workload}`, { active: false }));

  expect((await results(jonas, `questionId=${workload}`)).trend.at(-1)).toMatchObject({
    average: 7 / 3,
    answers: 3,
  });
  expect((await results(mina, `questionId=${workload}`)).trend.at(-1)).toMatchObject({
    average: 2.5,
    answers: null,
  });
  expect((await people(jonas, `questionId=${wish}&userId=${lea.id}`))[0].answers).toMatchObject([
    { answer: "Fewer meetings" },
  ]);
  expect(await people(mina, `questionId=${wish}`)).toMatchObject([{ person: { name: "Mina" }, answers: [] }]);
  expect((await results(outsider)).questions).toHaveLength(1);
  expect(await outcome(outsider.get(`/pulse/results?questionId=${workload}`))).toBe("404 not_found");
});
