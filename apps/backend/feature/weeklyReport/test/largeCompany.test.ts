import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { START, THIS_WEEK } from "../../../test/support/testServer";
import { MONDAY, mailServer } from "../../scheduledMail/test/mailServer";
import { makeTallyUsecase } from "../../tally/tallyUsecase";

const server = mailServer();

/** Inserts `count` members without an e-mail address, each with 20 copies of every item of `model`. */
async function insertClones(model, team, count) {
  const ids = sql`unnest(${sql.param(Array.from({ length: count }, () => randomUUID()))}::uuid[]) person`;
  const ownerValues = sql`${model.companyId}, person, ${team.id}`;
  await server.db.execute(sql`insert into users (id, name, timezone, created_at)
    select person, repeat('名', 200), 'UTC', ${START} from ${ids}`);
  await server.db.execute(sql`insert into members (company_id, user_id, home_team_id, role, inbound_alias, joined_at)
    select ${ownerValues}, 'member', person, ${START} from ${ids}`);
  await server.db.execute(sql`insert into reporting_spans (company_id, user_id, team_id, first_week)
    select ${ownerValues}, ${THIS_WEEK} from ${ids}`);
  const copiedColumns = sql`written_in_private, week_start, last_week, category_id, kind, status, text, tags, source, created_at, updated_at`;
  await server.db.execute(sql`insert into items (id, company_id, user_id, team_id, ${copiedColumns})
    select gen_random_uuid(), ${ownerValues}, ${copiedColumns} from items, ${ids}, generate_series(1, 20) where user_id = ${model.id}`);
  await makeTallyUsecase(server.backend.dependencies).rebuild(model.companyId);
}

/** A company of 58: the admin, Ben and 45 others in Sales, and Jonas managing 10 in Support. */
async function createLargeCompany(itemText = "Call the customer") {
  const company = await createCompany(server);
  const [sales, support] = [await company.addTeam("Sales"), await company.addTeam("Support")];
  const ben = await company.addPerson("Ben", { teamId: sales.id });
  const jonas = await company.addPerson("Jonas", { teamId: support.id, role: "manager" });
  for (const kind of ["progress", "plans", "problems"]) await ben.addItem(kind, itemText);
  await insertClones(ben, sales, 45);
  await insertClones(ben, support, 10);
  return { company, sales, support, ben, jonas };
}

test("a large company's report has team summaries in place of people", async () => {
  const { ben } = await createLargeCompany();
  const report = await ok(ben.get(`/weekly-reports/${THIS_WEEK}`));
  expect(report.people.shown).toEqual([]);
  expect(report.problems.total).toBe(55 * 20 + 1);
  expect(report.teams.shown).toMatchObject([
    { name: "Sales", expected: 46, problems: 901 },
    { name: "Support", expected: 11, problems: 200 },
    { expected: 1, problems: 0 },
  ]);
});

test("a team's report in a large company still lists its people", async () => {
  const { ben, sales } = await createLargeCompany();
  const report = await ok(ben.get(`/weekly-reports/${THIS_WEEK}?teamId=${sales.id}`));
  expect(report.people.shown).toHaveLength(46);
});

test("the weekly e-mail stays under 80 KB with the longest names and items", async () => {
  const { ben } = await createLargeCompany('😀"é='.repeat(125));
  const mails = await server.mailsAt(MONDAY);
  expect(mails).toHaveLength(3);
  for (const { bytes } of mails) expect(bytes).toBeLessThan(80_000);
  expect(server.mailsTo(ben.email)[0].text).toMatch(/^Sales$.*^Ben.*^Acme Test$.*^Sales · 901 problems/ms);
});

test("the company summary in the e-mail has the health score for a manager, and not for a member", async () => {
  const { ben, jonas } = await createLargeCompany();
  await server.mailsAt(MONDAY);
  expect(server.mailsTo(jonas.email)[0].text).toMatch(/^Acme Test$.*Health score/ms);
  expect(server.mailsTo(ben.email)[0].text).not.toContain("Health score");
});

test("a manager of nested teams is mailed the report of the topmost", async () => {
  const { company, support, jonas } = await createLargeCompany();
  const operations = await company.addTeam("Operations");
  await ok(company.admin.patch(`/teams/${support.id}`, { parentTeamId: operations.id }));
  const teams = [support, operations].map(({ id }) => ({ teamId: id, role: "manager" }));
  await ok(company.admin.patch(`/members/${jonas.id}`, { teams }));
  await server.mailsAt(MONDAY);
  expect(server.mailsTo(jonas.email)[0].text).toMatch(/^Operations$.*^Acme Test$/ms);
});
