import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { createAccessWorld } from "../../../test/support/accessWorld";
import { ok, outcome } from "../../../test/support/client";
import { auditTrail, membershipOf } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { addObjective, ofTeam } from "../../goal/test/goals";

const server = serverForTests();

test("turning private hides a team's past at once, and opening up keeps what was written in private", async () => {
  const world = await createAccessWorld(server);
  const { admin, owner, team } = world;
  const setVisibility = (visibility) => ok(admin.patch(`/teams/${team.id}`, { visibility }));
  async function readersOf({ id }) {
    const readers = [];
    for (const name of ["teammate", "managerAbove", "outsider", "observer", "admin"])
      if ((await world[name].get(`/items/${id}`)).status === 200) readers.push(name);
    return readers;
  }

  const earlier = await owner.addItem("progress", "In the open");
  expect(await readersOf(earlier)).toEqual(["teammate", "managerAbove", "observer", "admin"]);
  await setVisibility("private");
  expect(await readersOf(earlier)).toEqual(["teammate", "admin"]);

  const secret = await owner.addItem("progress", "In private");
  await setVisibility("company");
  expect(await readersOf(earlier)).toEqual(["teammate", "managerAbove", "outsider", "admin"]);
  expect(await readersOf(secret)).toEqual(["teammate", "admin"]);
  expect(await auditTrail(admin, "?area=privacy")).toEqual([
    "Ada Admin: Opened Product to the whole company.",
    "Ada Admin: Made Product private. 1 observer lost it. 4 invite links were revoked.",
  ]);
});

test("a team cannot move under itself or a team below it, even by two moves at once", async () => {
  const { admin, addTeam } = await createCompany(server);
  const [first, second] = [await addTeam("First"), await addTeam("Second")];
  const move = (team, parent) => outcome(admin.patch(`/teams/${team.id}`, { parentTeamId: parent.id }));
  expect(await move(first, first)).toBe("409 invalid_parent");
  expect(await move(first, { id: (await createCompany(server)).firstTeamId })).toBe("404 not_found");
  expect((await Promise.all([move(first, second), move(second, first)])).sort()).toEqual([
    "200",
    "409 invalid_parent",
  ]);
});

test("nesting stops at 20 levels, counting the teams below the one that moves", async () => {
  const { admin, addTeam } = await createCompany(server);
  const levels = [];
  while (levels.length < 19) levels.push(await addTeam("Level", { parentTeamId: levels.at(-1)?.id }));
  const top = await addTeam("Top");
  await addTeam("Below", { parentTeamId: top.id });
  expect(await outcome(admin.patch(`/teams/${top.id}`, { parentTeamId: levels[18].id }))).toBe(
    "409 invalid_parent",
  );
  expect(await outcome(admin.patch(`/teams/${top.id}`, { parentTeamId: levels[17].id }))).toBe("200");
});

test("teams that come under a private one start private, and an opened one does not give its parent away", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const mina = await addPerson("Mina");
  const secret = await addTeam("Secret", { visibility: "private", parentTeamId: firstTeamId });
  const moved = await addTeam("Moved");
  const below = await addTeam("Sub-team", { parentTeamId: moved.id });
  await addTeam("New", { parentTeamId: secret.id });
  await ok(admin.patch(`/teams/${moved.id}`, { parentTeamId: secret.id }));
  expect((await ok(mina.get("/teams"))).data).toMatchObject([{ name: "General" }]);

  await ok(admin.patch(`/teams/${below.id}`, { visibility: "company" }));
  expect((await ok(mina.get("/teams"))).data).toMatchObject([
    {},
    { name: "Sub-team", parentTeamId: firstTeamId },
  ]);
});

test("archiving needs a new home for the team's people, and keeps its history for them", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const division = await addTeam("Division", { visibility: "team" });
  const team = await addTeam("Labs", { visibility: "team", parentTeamId: division.id });
  const jonas = await addPerson("Jonas", { role: "manager", teamId: team.id });
  const mina = await addPerson("Mina", { teamId: team.id });
  const archive = ({ id }, body) => outcome(admin.post(`/teams/${id}/archive`, body));
  await mina.addItem("progress", "An experiment");
  server.clock.advance(7 * DAY);

  expect(await archive(division, {})).toBe("409 conflict");
  expect(await archive(team, {})).toBe("400 invalid_input");
  expect(await archive(team, { moveToTeamId: team.id })).toBe("400 invalid_input");
  expect(await archive(team, { moveToTeamId: firstTeamId })).toBe("200");

  expect(await membershipOf(jonas)).toMatchObject({
    role: "member",
    teamId: firstTeamId,
    teams: [{ name: "General" }],
  });
  expect((await ok(jonas.get("/teams"))).data.map(({ name }) => name)).toEqual(["General", "Labs"]);
  expect(await jonas.week(THIS_WEEK, mina)).toMatchObject({
    person: { teamId: team.id },
    items: [{ text: "An experiment" }],
  });
  await expect(mina.addItem("plans", "More", { teamId: team.id })).rejects.toThrow("403");

  await archive(division, {});
  expect(await outcome(admin.post(`/teams/${team.id}/restore`))).toBe("409 conflict");
  for (const { id } of [division, team]) await ok(admin.post(`/teams/${id}/restore`));
  expect((await ok(admin.get("/headcounts"))).data).toContainEqual({
    teamId: team.id,
    people: 2,
    reporting: 0,
    managers: ["Jonas"],
  });
});

test("a leaver whose team was archived is restored into another", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const team = await addTeam("Labs");
  const mina = await addPerson("Mina", { teamId: team.id });
  await ok(mina.post("/leave"));
  await ok(admin.post(`/teams/${team.id}/archive`, {}));
  expect(await outcome(admin.post(`/members/${mina.id}/restore`, {}))).toBe("400 invalid_input");
  await ok(admin.post(`/members/${mina.id}/restore`, { homeTeamId: firstTeamId }));
  expect(await mina.addItem("plans", "Back")).toMatchObject({ teamId: firstTeamId });
});

test("the former manager of an archived team cannot delete its goals", async () => {
  const company = await createCompany(server);
  const team = await company.addTeam("Legal");
  const manager = await company.addPerson("Jonas", { role: "manager", teamId: team.id });
  const objective = await addObjective(manager, ofTeam(team.id));
  await ok(company.admin.post(`/teams/${team.id}/archive`, { moveToTeamId: company.firstTeamId }));

  expect(await outcome(manager.delete(`/objectives/${objective.id}`))).toBe("403 forbidden");
});
