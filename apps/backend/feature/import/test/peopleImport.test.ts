import { LIMITS } from "@quarterbeat/domain/limits";
import { expect } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { auditTrail } from "../../../test/support/organisation";
import { createAccount, newAddress } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { makeCompanyTest } from "./companyFixtures";
import { acceptInvite, importFile, listInvites, listProblems, postFile, previewFile } from "./importFile";

const HEADER = "Email,Name,Team,Role";
const server = serverForTests();
const test = makeCompanyTest(server);

const importPeople = (admin, ...rows) => importFile(admin, "people", [HEADER, ...rows]);
const listTeams = async (admin) => (await ok(admin.get("/teams"))).data;

async function readStanding(admin, person) {
  const names = new Map((await listTeams(admin)).map((team) => [team.id, team.name]));
  const { role, homeTeamId, teams } = await ok(admin.get(`/members/${person.id}`));
  return {
    role,
    home: names.get(homeTeamId),
    teams: Object.fromEntries(teams.map((seat) => [names.get(seat.teamId), seat.role])),
  };
}

test("a preview lists the rows and writes nothing", async ({ admin, email }) => {
  const preview = await previewFile(admin, "people", [HEADER, `${email.toUpperCase()},Mina,Sales,Team Lead`]);
  expect(preview).toEqual({
    rows: [{ row: 2, email, name: "Mina", team: "Sales", role: "manager", action: "invite" }],
    problems: [],
    newTeams: [{ path: "Sales", visibility: "company" }],
    ignoredColumns: [],
  });
  expect([await listInvites(admin), (await listTeams(admin)).length]).toEqual([[], 1]);
});

test("invitations go out only when the admin sends them", async ({ admin, email }) => {
  await importPeople(admin, `${email},Mina,Sales,`);
  await server.runJobs();
  expect(server.mailsTo(email)).toHaveLength(0);
  await ok(admin.post("/invites/unsent/send"));
  await server.runJobs();
  expect(server.mailsTo(email)).toHaveLength(1);
});

test("an address with an account is treated exactly like one without", async ({ admin, email }) => {
  const stranger = await createAccount(server, { name: "Private Name" });
  const { rows } = await importPeople(admin, `${stranger.email},,Sales,`, `${email},,Sales,`);
  expect(rows[0]).toEqual({ ...rows[1], row: 2, email: stranger.email });
  expect((await ok(admin.get("/members"))).data).toHaveLength(1);
});

test("accepting gives every listed team and role", async ({ admin, email }) => {
  await importPeople(admin, `${email},Mina,Sales,"admin, manager"`, `${email},Mina,Board; Hiring,member`);
  expect(await readStanding(admin, await acceptInvite(server, admin, email))).toEqual({
    role: "admin",
    home: "Sales",
    teams: { Sales: "manager", Board: "member", Hiring: "member" },
  });
});

test("a further team that was archived before accepting is left out", async ({ company, admin, email }) => {
  const team = await company.addTeam("Hiring");
  await importPeople(admin, `${email},Mina,Sales; Hiring,`);
  await ok(admin.post(`/teams/${team.id}/archive`, {}));
  expect((await readStanding(admin, await acceptInvite(server, admin, email))).teams).toEqual({
    Sales: "member",
  });
});

test("importing again changes nothing", async ({ admin, email }) => {
  const rows = [
    `${email},Mina,Product > Design; Sales,manager`,
    `${newAddress()},,,`,
    `${newAddress()},Vic,Sales,observer`,
    `${admin.email},Ada,Board,manager`,
  ];
  await importPeople(admin, ...rows);
  const readState = async () => [await listInvites(admin), await listTeams(admin), await auditTrail(admin)];
  const before = await readState();
  const second = await importPeople(admin, ...rows);
  expect(second.rows.map((row) => row.action)).toEqual([
    "keepInvite",
    "keepInvite",
    "keepInvite",
    "keepMember",
  ]);
  expect(await readState()).toEqual(before);
});

test("two concurrent imports of one file create each record once", async ({ admin, email }) => {
  await Promise.all([
    importPeople(admin, `${email},Mina,Sales,`),
    importPeople(admin, `${email},Mina,Sales,`),
  ]);
  expect([(await listInvites(admin)).length, (await listTeams(admin)).length]).toEqual([1, 2]);
});

test("a corrected file updates the pending invitation", async ({ admin, email }) => {
  await importPeople(admin, `${email},Mina,Sales,admin`);
  await importPeople(admin, `${email},Mina Okafor,Sales,member`);
  expect(await listInvites(admin)).toMatchObject([{ email, name: "Mina Okafor", role: "member" }]);
});

test("a member gains the listed team and role", async ({ company, admin }) => {
  const mina = await company.addPerson("Mina", { teamId: (await company.addTeam("Support")).id });
  await importPeople(admin, `${mina.email},,Sales,manager`);
  expect(await readStanding(admin, mina)).toEqual({
    role: "member",
    home: "Sales",
    teams: { Support: "member", Sales: "manager" },
  });
});

test.for(["member", "observer"])("an admin listed as %s is not demoted", async (role, { admin }) => {
  await importPeople(admin, `${admin.email},,,${role}`);
  expect((await readStanding(admin, admin)).role).toBe("admin");
});

test("a deactivated member is neither restored nor invited", async ({ company, admin }) => {
  const leaver = await company.addPerson("Lea");
  await ok(admin.post(`/members/${leaver.id}/deactivate`, {}));
  expect((await importPeople(admin, `${leaver.email},,,`)).rows[0].action).toBe("skipDeactivated");
  expect([await outcome(leaver.get("/teams")), await listInvites(admin)]).toEqual(["404 not_found", []]);
});

test("the Parent team column nests teams whatever the order of rows", async ({ admin, email }) => {
  const file = [
    "Email,Team,Parent team",
    `${newAddress()},Platform,Engineering`,
    `${email},engineering,Product`,
  ];
  const { newTeams } = await importFile(admin, "people", file);
  expect(newTeams.map((team) => team.path)).toEqual([
    "Product",
    "Product > Engineering",
    "Product > Engineering > Platform",
  ]);
});

test("a new team under a private one is private", async ({ company, admin, email }) => {
  await company.addTeam("Board", { visibility: "private" });
  expect((await importPeople(admin, `${email},,board > Audit,`)).newTeams).toEqual([
    { path: "Board > Audit", visibility: "private" },
  ]);
});

test("nobody is invited to a private team by default", async ({ company, admin, email }) => {
  await ok(admin.patch(`/teams/${company.firstTeamId}`, { visibility: "private" }));
  expect(await listProblems(admin, "people", ["Email", email])).toEqual(["2: Name a team for this person."]);
});

test("each problem is reported with its row", async ({ company, admin, email }) => {
  await company.addTeam("Board", { visibility: "private" });
  for (const region of ["EMEA", "APAC"])
    await company.addTeam("Support", { parentTeamId: (await company.addTeam(region)).id });
  const problems = await listProblems(admin, "people", [
    HEADER,
    `${email},Mina,Sales,`,
    `${email},Mina,Sales,`,
    "not an address,,,",
    ",Nameless,,",
    `${newAddress()},,,Engineer`,
    `${newAddress()},,Board,observer`,
    `${newAddress()},,Support,`,
    `${newAddress()},Okafor, Mina,Sales,member`,
    `${newAddress()},,${"A > ".repeat(LIMITS.teamDepth)}A,`,
  ]);
  expect(problems).toEqual(
    [
      /^3: .* also in row 2/,
      /^4: Email “not an address”/,
      /^5: .* is missing/,
      /^6: Role “Engineer”/,
      /^7: .*private/,
      /^8: Several teams/,
      /^9: .* more cells/,
      /^10: .* 20 levels/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test("one problem stops the whole import", async ({ admin, email }) => {
  const { status, body } = await postFile(admin, "people", [HEADER, `${email},Mina,Sales,`, "nobody,,,"]);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ["row.3"]]);
  expect([await listInvites(admin), (await listTeams(admin)).length]).toEqual([[], 1]);
});
