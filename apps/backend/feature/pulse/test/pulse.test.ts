import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

async function setUp() {
  const company = await createCompany(server);
  const [{ questionId }] = (await company.admin.week()).pulse;
  return {
    ...company,
    answer: (body, week = THIS_WEEK) =>
      outcome(company.admin.put(`/weeks/${week}/pulse/${questionId}`, body)),
  };
}

test("the latest tap stands, even if an earlier one arrives after it", async () => {
  const { admin, answer } = await setUp();
  server.clock.advance(DAY);
  for (const body of [{ stars: 3 }, { stars: 5 }, { stars: 1, at: START }]) await answer(body);
  expect((await admin.week()).pulse[0].stars).toBe(5);
});

test("stars are a whole number from 1 to 5", async () => {
  const { answer } = await setUp();
  for (const stars of [0, 6, 2.5, "4", null, undefined])
    expect(await answer({ stars })).toBe("400 invalid_input");
});

test("the pulse closes with its week, except for a tap made in time", async () => {
  const { answer } = await setUp();
  expect(await answer({ stars: 4 }, NEXT_WEEK)).toBe("409 week_locked");
  server.clock.set("2027-02-22T00:00:00Z");
  expect(await answer({ stars: 4 })).toBe("409 week_locked");
  expect(await answer({ stars: 4, at: START })).toBe("200");
});

test("the team average shows from 3 answers: exact for the manager, rounded for a member", async () => {
  const { admin, addPerson } = await setUp();
  const [mina, lea] = [await addPerson("Mina"), await addPerson("Lea")];
  await admin.answerPulse(5);
  await mina.answerPulse(4);
  expect((await admin.week()).pulse[0].team.average).toBeNull();
  await lea.answerPulse(4);
  expect((await admin.week()).pulse[0].team).toEqual({ average: 13 / 3, approximate: false, answers: 3 });
  expect((await mina.week()).pulse[0].team).toEqual({ average: 4.5, approximate: true, answers: null });
});

test("a person can see by name who reads their answers, and a co-manager does not", async () => {
  const { addPerson } = await setUp();
  const [mina, jonas] = [await addPerson("Mina"), await addPerson("Jonas", { role: "manager" })];
  await addPerson("Lea", { role: "manager" });
  const readers = async (person) => (await ok(person.get("/pulse/readers"))).data.map(({ name }) => name);
  expect(await readers(mina)).toEqual(["Ada Admin", "Jonas", "Lea"]);
  expect(await readers(jonas)).toEqual(["Ada Admin"]);
});
