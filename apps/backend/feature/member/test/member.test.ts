import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { auditTrail, membershipOf } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

test("someone who changes team leaves past weeks and items behind, and gets new managers at once", async () => {
  const { admin, addTeam, addPerson } = await createCompany(server);
  const [sales, design] = [
    await addTeam("Sales", { visibility: "team" }),
    await addTeam("Design", { visibility: "team" }),
  ];
  const mina = await addPerson("Mina", { teamId: sales.id });
  const grace = await addPerson("Grace", { role: "manager", teamId: sales.id });
  const ines = await addPerson("Ines", { role: "manager", teamId: design.id });
  const old = await mina.addItem("progress", "Closed a deal");

  server.clock.advance(7 * DAY);
  await ok(admin.patch(`/members/${mina.id}`, { teams: [{ teamId: design.id, role: "member" }] }));
  const fresh = await mina.addItem("progress", "Drew an icon");
  await mina.answerPulse(4);

  const reads = (person) => Promise.all([old, fresh].map(({ id }) => outcome(person.get(`/items/${id}`))));
  expect(await reads(mina)).toEqual(["200", "200"]);
  expect(await reads(grace)).toEqual(["200", "404 not_found"]);
  expect(await reads(ines)).toEqual(["404 not_found", "200"]);
  expect(await grace.week(THIS_WEEK, mina)).toMatchObject({ person: { teamId: sales.id }, measures: null });
  expect(await ines.week(NEXT_WEEK, mina)).toMatchObject({
    person: { teamId: design.id },
    pulse: [{ stars: 4 }],
  });
  expect((await auditTrail(admin))[0]).toBe(
    "Ada Admin: Made Mina a member of Design. Removed Mina from Sales. Made Design the home team of Mina.",
  );
});

test("a member who observes for a week writes nothing in it and is not late for it", async () => {
  const { admin, addPerson, firstTeamId } = await createCompany(server);
  const mina = await addPerson("Mina");
  const change = (edits) => outcome(admin.patch(`/members/${mina.id}`, edits));

  server.clock.advance(7 * DAY);
  await change({ role: "observer", observerTeamIds: [firstTeamId] });
  expect(await membershipOf(mina)).toMatchObject({ role: "observer", teams: [], can: { write: false } });
  expect(await outcome(mina.post(`/weeks/${NEXT_WEEK}/submit`, {}))).toBe("403 forbidden");

  server.clock.advance(7 * DAY);
  expect(await change({ role: "member" })).toBe("400 invalid_input");
  await change({ role: "member", homeTeamId: firstTeamId });
  const { quarterReports } = await mina.week();
  expect(quarterReports.slice(6, 9).map(({ state, expected }) => [state, expected])).toEqual([
    ["late", true],
    ["draft", false],
    ["draft", true],
  ]);
});

test.each([
  [
    "each other",
    (ada, bea) => [
      [ada, bea],
      [bea, ada],
    ],
    "403 forbidden",
  ],
  [
    "themselves",
    (ada, bea) => [
      [ada, ada],
      [bea, bea],
    ],
    "409 last_admin",
  ],
])("of two admins who demote %s at once, one stays", async (_whom, pairs, refusal) => {
  const { admin, addPerson } = await createCompany(server);
  const other = await addPerson("Bea", { role: "admin" });
  const answers = await Promise.all(
    pairs(admin, other).map(([actor, target]) =>
      outcome(actor.patch(`/members/${target.id}`, { role: "member" })),
    ),
  );
  expect(answers.sort()).toEqual(["200", refusal]);
  const memberships = await Promise.all([admin, other].map(membershipOf));
  expect(memberships.filter(({ role }) => role === "admin")).toHaveLength(1);
});

test("the teams in a body must be the company's own, live, and for an observer not private", async () => {
  const { admin, addTeam, addPerson } = await createCompany(server);
  const [mina, foreign] = [await addPerson("Mina"), await createCompany(server)];
  const [secret, old] = [await addTeam("Secret", { visibility: "private" }), await addTeam("Old")];
  await ok(admin.post(`/teams/${old.id}/archive`, {}));
  for (const [edits, answer] of [
    [{ homeTeamId: foreign.firstTeamId }, "404 not_found"],
    [{ teams: [{ teamId: foreign.firstTeamId, role: "member" }] }, "404 not_found"],
    [{ role: "observer", observerTeamIds: [foreign.firstTeamId] }, "404 not_found"],
    [{ role: "observer", successorId: foreign.admin.id }, "404 not_found"],
    [{ role: "observer", observerTeamIds: [secret.id] }, "400 invalid_input"],
    [{ homeTeamId: old.id }, "400 invalid_input"],
    [{ teams: [] }, "400 invalid_input"],
  ]) {
    expect(await outcome(admin.patch(`/members/${mina.id}`, edits)), JSON.stringify(edits)).toBe(answer);
  }
  expect(await outcome(admin.patch(`/members/${foreign.admin.id}`, { role: "member" }))).toBe(
    "404 not_found",
  );
});

test("the list of people filters by words, team and role", async () => {
  const { admin, addTeam, addPerson } = await createCompany(server);
  const design = await addTeam("Design");
  await addPerson("Inês Duarte", { role: "manager", teamId: design.id });
  await addPerson("Victor", { role: "observer", observerTeamIds: [design.id], email: "board@example.test" });
  await addPerson("mina");
  await ok(admin.post(`/members/${(await addPerson("Lea")).id}/deactivate`, {}));
  const names = async (query) => (await ok(admin.get(`/members?${query}`))).data.map(({ name }) => name);

  expect(await names("")).toEqual(["Ada Admin", "Inês Duarte", "mina", "Victor"]);
  expect(await names("q=ines")).toEqual(["Inês Duarte"]);
  expect(await names("q=BOARD@example")).toEqual(["Victor"]);
  expect(await names(`teamId=${design.id}`)).toEqual(["Inês Duarte", "Victor"]);
  expect(await names("group=manager")).toEqual(["Ada Admin", "Inês Duarte"]);
  expect(await names("group=member")).toEqual(["mina"]);
  expect(await names("group=deactivated")).toEqual(["Lea"]);
});
