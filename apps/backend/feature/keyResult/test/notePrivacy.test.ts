import { beforeEach, expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { runWhilePrivate } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { addKeyResult, addObjective, checkIn, listAt, ofTeam } from "../../goal/test/goals";

const PRIVATE_NOTE = "Merger talks stalled";

const server = serverForTests();
let company = null;
let team = null;
let author = null;
let objective = null;
let keyResult = null;
beforeEach(async () => {
  company = await createCompany(server);
  team = await company.addTeam("Legal", { parentTeamId: company.firstTeamId });
  author = await company.addPerson("Mina", { teamId: team.id });
  objective = await addObjective(company.admin, ofTeam(team.id));
  keyResult = await addKeyResult(company.admin, objective, { ownerId: author.id });
});

const addPrivateNote = () =>
  runWhilePrivate(company.admin, team, () => checkIn(author, keyResult, 5, { note: PRIVATE_NOTE }));
const listCheckIns = (viewer) => listAt(viewer, `/objectives/${objective.id}/check-ins`);

test("a note written while the team was private stays hidden from other teams", async () => {
  await addPrivateNote();
  const outsider = await company.addPerson("Sam");

  expect(await listCheckIns(outsider)).toMatchObject([{ value: 5, note: null }]);
  expect(JSON.stringify(await listAt(outsider, `/feed?teamId=${team.id}`))).not.toContain(PRIVATE_NOTE);
});

test("a teammate still reads a note written while the team was private", async () => {
  await addPrivateNote();
  const teammate = await company.addPerson("Lea", { teamId: team.id });

  expect(await listCheckIns(teammate)).toMatchObject([{ note: PRIVATE_NOTE }]);
});

test("a note added to an older check-in while the team was private stays hidden", async () => {
  const { id } = await checkIn(author, keyResult, 5);
  await runWhilePrivate(company.admin, team, () =>
    ok(author.patch(`/check-ins/${id}`, { note: PRIVATE_NOTE })),
  );

  expect(await listCheckIns(await company.addPerson("Sam"))).toMatchObject([{ note: null }]);
});

test("a correction by a manager who cannot read the note does not erase it", async () => {
  const { id } = await addPrivateNote();
  const parentTeamManager = await company.addPerson("Jonas", {
    role: "manager",
    teamId: company.firstTeamId,
  });
  await ok(parentTeamManager.patch(`/check-ins/${id}`, { value: 6, note: "" }));

  expect(await listCheckIns(author)).toMatchObject([{ value: 6, note: PRIVATE_NOTE }]);
});
