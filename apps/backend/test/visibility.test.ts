import { randomUUID } from "node:crypto";

import { COMPANY_ROLES, TEAM_ROLES, VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import { observing } from "@quarterbeat/domain/organisation/standing";
import { companies, members, teams } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";

import { canSee, whereVisible } from "../access/audience";
import { canSeeMeasures, whereMeasuresVisible } from "../access/people";
import { makeMemberRepository } from "../feature/member/memberRepository";
import { createAccount } from "./support/people";
import { serverForTests } from "./support/serverForTests";
import { START } from "./support/testServer";

const server = serverForTests();
const SIZE = 7;
const several = (arbitrary) => fc.array(arbitrary, { minLength: SIZE, maxLength: SIZE });
const anyTeam = fc.nat(SIZE - 1);

const anyOrganisation = fc.record({
  teams: several(fc.record({ parent: fc.nat(), visibility: fc.constantFrom(...VISIBILITIES) })),
  people: several(
    fc.record({
      role: fc.constantFrom(...COMPANY_ROLES, "member", "member"),
      seats: fc.uniqueArray(fc.record({ team: anyTeam, role: fc.constantFrom(...TEAM_ROLES) }), {
        minLength: 1,
        maxLength: 3,
        selector: (seat) => seat.team,
      }),
    }),
  ),
});

async function store(organisation, userIds) {
  const { db, actors } = server.backend.dependencies;
  const companyId = randomUUID();
  const ids = organisation.teams.map(() => randomUUID());
  const company = {
    name: "Random",
    quarterStartMonth: 1,
    healthWeights: {},
    createdBy: userIds[0],
    createdAt: START,
  };
  await db.insert(companies).values({ id: companyId, ...company });
  await db.insert(teams).values(
    organisation.teams.map(({ parent, visibility }, index) => {
      const parentTeamId = ids.slice(0, index)[parent % (index + 1)];
      return { id: ids[index], companyId, name: "Team", visibility, parentTeamId };
    }),
  );
  const postings = organisation.people.map(({ role, seats }, index) => {
    const teams = seats.map((seat) => ({ teamId: ids[seat.team], role: seat.role }));
    const standing =
      role === "observer"
        ? observing(teams.map((seat) => seat.teamId))
        : { role, teams, homeTeamId: teams[0].teamId, observerTeamIds: [] };
    return { ...standing, userId: userIds[index], active: true };
  });
  await makeMemberRepository(db).save(companyId, postings, START);
  return actors.list(companyId, userIds);
}

async function forAnyCompany(check) {
  const userIds = await Promise.all(
    Array.from({ length: SIZE }, async () => (await createAccount(server)).id),
  );
  const property = fc.asyncProperty(anyOrganisation, async (organisation) => {
    const people = await store(organisation, userIds);
    for (const viewer of people) await check(viewer, people);
  });
  await fc.assert(property, { numRuns: 40 });
}

// The tables of docs/who-sees-what.md, written out without the access layer's helpers.
const roleIn = (person, team) => person.teams.find(({ teamId }) => teamId === team.id)?.role;
const above = (team, tree) =>
  team.parentTeamId ? [tree.get(team.parentTeamId), ...above(tree.get(team.parentTeamId), tree)] : [];

function tableAllows(viewer, { teamId, writtenInPrivate, userId }) {
  const { tree, role } = viewer;
  if (role === "admin" || userId === viewer.userId) return true;
  if (!teamId) return !userId;
  const team = tree.get(teamId);
  const visibility = writtenInPrivate ? "private" : team.visibility;
  if (visibility === "private") return Boolean(roleIn(viewer, team));
  if (role === "observer") return viewer.observerTeamIds.includes(teamId);
  const withSubTeams = tree.all.filter((other) => other === team || above(other, tree).includes(team));
  return (
    visibility === "company" ||
    withSubTeams.some((other) => roleIn(viewer, other)) ||
    above(team, tree).some((other) => roleIn(viewer, other) === "manager")
  );
}

function isManagerOf(viewer, person) {
  for (let team = person.tree.get(person.homeTeamId); team; team = person.tree.get(team.parentTeamId)) {
    if (roleIn(viewer, team) === "manager" && roleIn(person, team) !== "manager") return true;
    if (team.visibility === "private") break;
  }
  return false;
}

test("who reads a record is the same as a check, as SQL and in the documented table", () =>
  forAnyCompany(async (viewer) => {
    const records = [null, ...viewer.tree.all.map(({ id }) => id)].flatMap((teamId) =>
      [null, viewer.userId, randomUUID()].flatMap((userId) =>
        [true, false].map((writtenInPrivate) => ({
          companyId: viewer.companyId,
          teamId,
          userId,
          writtenInPrivate,
        })),
      ),
    );
    const foreign = records.map((record) => ({ ...record, companyId: randomUUID() }));
    const columns = Object.fromEntries(Object.keys(records[0]).map((name) => [name, sql.identifier(name)]));
    const { rows } = await server.db.execute(sql`
      select * from json_to_recordset(${JSON.stringify([...records, ...foreign])})
        as record ("companyId" uuid, "teamId" uuid, "userId" uuid, "writtenInPrivate" boolean)
      where ${whereVisible(viewer, columns)}`);
    const expected = records.filter((record) => tableAllows(viewer, record));
    expect(records.filter((record) => canSee(viewer, record))).toEqual(expected);
    expect(rows).toEqual(expected);
  }));

test("who sees a person's measures is the same as a check, as SQL and in the documented rule", () =>
  forAnyCompany(async (viewer, people) => {
    const idsOf = (some) => some.map(({ userId }) => userId).sort();
    const rows = await server.db
      .select()
      .from(members)
      .where(and(eq(members.companyId, viewer.companyId), whereMeasuresVisible(viewer, members)));
    const expected = people.filter(
      (person) => viewer.role === "admin" || viewer === person || isManagerOf(viewer, person),
    );
    expect(idsOf(people.filter((person) => canSeeMeasures(viewer, person)))).toEqual(idsOf(expected));
    expect(idsOf(rows)).toEqual(idsOf(expected));
  }));
