import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { review } from "../../comment/test/feedback";

const server = serverForTests();

async function createTeam() {
  const company = await createCompany(server);
  const { id: teamId } = await company.addTeam("Product");
  const jonas = await company.addPerson("Jonas", { role: "manager", teamId });
  return { company, teamId, jonas, mina: await company.addPerson("Mina", { teamId }) };
}

async function listQueue(manager) {
  const { weeks } = await ok(manager.get("/review-queue"));
  return weeks.map(({ person, weekStart }) => `${person.name} ${weekStart}`);
}

test("the queue lists submitted weeks, last week's first", async () => {
  const { company, teamId, jonas, mina } = await createTeam();
  const aiko = await company.addPerson("Aiko", { teamId });
  await mina.submit();
  server.clock.set(`${NEXT_WEEK}T09:00:00Z`);
  await aiko.submit();
  expect(await listQueue(jonas)).toEqual([`Mina ${THIS_WEEK}`, `Aiko ${NEXT_WEEK}`]);
});

test("the first review settles the week for every manager", async () => {
  const { company, teamId, jonas, mina } = await createTeam();
  const coManager = await company.addPerson("Co-manager", { role: "manager", teamId });
  await mina.submit();
  await ok(review(coManager, mina));

  expect(await listQueue(jonas)).toEqual([]);
  expect((await ok(review(jonas, mina))).reviewer.id).toBe(coManager.id);
});

test("a reviewed draft enters the queue when it is submitted", async () => {
  const { jonas, mina } = await createTeam();
  await ok(review(jonas, mina));
  await mina.submit();
  expect(await listQueue(jonas)).toEqual([`Mina ${THIS_WEEK}`]);
});

test("reviewing a submitted week notifies the member even if its draft was reviewed", async () => {
  const { jonas, mina } = await createTeam();
  await ok(review(jonas, mina));
  await ok(mina.post("/notifications/read", {}));
  await mina.submit();
  await ok(review(jonas, mina));
  expect((await ok(mina.get("/notifications"))).data).toMatchObject([{ kind: "review", readAt: null }]);
});

test("a future week cannot be reviewed", async () => {
  const { jonas, mina } = await createTeam();
  expect(await outcome(review(jonas, mina, NEXT_WEEK))).toBe("409 week_locked");
});

test("an admin reviews someone who has no manager", async () => {
  const { company, jonas } = await createTeam();
  await jonas.submit();
  expect(await listQueue(company.admin)).toEqual([`Jonas ${THIS_WEEK}`]);
  await ok(review(company.admin, jonas));
  expect(await listQueue(company.admin)).toEqual([]);
});
