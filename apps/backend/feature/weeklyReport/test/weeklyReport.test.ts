import { randomUUID } from "node:crypto";

import { toMarkdown } from "@quarterbeat/report/markdown";
import { outlineReport } from "@quarterbeat/report/outlineReport";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import { MONDAY, mailServer } from "../../scheduledMail/test/mailServer";
import { makeTallyUsecase } from "../../tally/tallyUsecase";
import { createBusyWeek } from "./busyWeek";

const server = mailServer();

const read = (reader, team = undefined, week = THIS_WEEK) =>
  ok(reader.get(`/weekly-reports/${week}${team ? `?teamId=${team.id}` : ""}`));

test("a member's report has problems first, and counts and names nothing of a private team", async () => {
  const { mina } = await createBusyWeek(server);
  expect(toMarkdown(outlineReport(await read(mina))).split(/\n+/)).toEqual([
    "# Acme Test",
    "Weekly report · 15–21 Feb 2027 · so far",
    "Reports in: **1 of 3** · Plans done: **50%** · Open problems: **1**",
    "## Open problems",
    "- Staging is unstable (Mina · Product · 2nd week)",
    "## Goal movement",
    "- Win the market: **25%** (Off track · Acme Test · up 15 points)",
    "## KPIs",
    "- Weekly demos: **8** (Underperforming · Acme Test · target 15)",
    "## Each person's week",
    "### Ada Admin (Draft)",
    "**Progress**",
    "- Signed the lease",
    "### Mina",
    "**Progress**",
    "- Draft #launch plan",
    "**Plans**",
    "- Fix \\<b\\>bold\\</b\\> & \\*stars\\*",
    "**Next week**",
    "- Brief the press",
    "**Problems**",
    "- Staging is unstable (2nd week)",
    "## Recognition",
    "- Mina (“Great launch plan” — Jonas)",
    "## Not submitted",
    "Ada Admin, Jonas",
    "",
  ]);
});

test("a team's report holds its sub-teams as far as the reader sees them, and a score only for leaders", async () => {
  const { admin, jonas, mina, olga, product } = await createBusyWeek(server);
  const names = ({ people }) => people.shown.map(({ person }) => person.name);

  expect(names(await read(admin, product))).toEqual(["Mina", "Secret Sam"]);
  expect(names(await read(olga))).toEqual(["Ada Admin"]);
  const managers = await read(jonas, product);
  expect(JSON.stringify(managers)).not.toMatch(/secret/i);
  const dashboard = await ok(jonas.get(`/dashboard?week=${THIS_WEEK}&teamId=${product.id}`));
  expect(managers.health.score).toBe(dashboard.health.score);
  expect((await read(mina, product)).health).toBeNull();
});

test("a past week keeps a problem that was solved later", async () => {
  const { mina, problem } = await createBusyWeek(server);
  server.clock.set(MONDAY);
  await ok(mina.post(`/items/${problem.id}/finish`, { weekStart: NEXT_WEEK }));
  expect((await read(mina)).problems).toMatchObject({ shown: [{ id: problem.id }], total: 1 });
  expect((await read(mina, undefined, NEXT_WEEK)).problems).toEqual({ shown: [], total: 0 });
});

test("each weekly e-mail holds what its recipient may see, as text and never as markup", async () => {
  const { admin, sam, mina, jonas, olga } = await createBusyWeek(server);
  await server.mailsAt(MONDAY);
  const mailTo = ({ email }) =>
    server
      .mailsTo(email)
      .map(({ html, text }) => html + text)
      .join();
  const tells = (words) => [admin, sam, mina, jonas, olga].map((person) => words.test(mailTo(person)));

  expect(tells(/secret/i)).toEqual([true, true, false, false, false]);
  expect(tells(/Staging is unstable/)).toEqual([true, true, true, true, false]);
  expect(tells(/Health score/)).toEqual([true, false, false, true, false]);
  expect(tells(/Win the market/)).toEqual([true, true, true, true, true]);
  expect(server.mailsTo(mina.email)[0].html).toContain("Fix &lt;b&gt;bold&lt;/b&gt; &amp; *stars*");
});

test("an admin's preview goes to them alone, and does not take the place of Monday's mail", async () => {
  const company = await createCompany(server);
  const ben = await company.addPerson("Ben");
  await ben.addItem("progress", "Unpacked the boxes");
  await ok(company.admin.post("/weekly-reports/preview"));

  expect(await server.mailsAt(START)).toMatchObject([
    {
      to: company.admin.email,
      subject: "Preview: Acme Test: weekly report, 15–21 Feb",
      text: expect.stringContaining("Unpacked the boxes"),
    },
  ]);
  expect(await server.mailsAt(MONDAY)).toHaveLength(2);
});

/** Colleagues without a mailbox, each with 20 copies of each of the model's items. */
async function addLookAlikes(model, team, count) {
  const ids = sql`unnest(${sql.param(Array.from({ length: count }, () => randomUUID()))}::uuid[]) person`;
  const ofModel = sql`${model.companyId}, person, ${team.id}`;
  await server.db.execute(sql`insert into users (id, name, timezone, created_at)
    select person, repeat('名', 200), 'UTC', ${START} from ${ids}`);
  await server.db.execute(sql`insert into members (company_id, user_id, home_team_id, role, inbound_alias, joined_at)
    select ${ofModel}, 'member', person, ${START} from ${ids}`);
  await server.db.execute(sql`insert into reporting_spans (company_id, user_id, team_id, first_week)
    select ${ofModel}, ${THIS_WEEK} from ${ids}`);
  const copied = sql`written_in_private, week_start, last_week, category_id, kind, status, text, tags, source, created_at, updated_at`;
  await server.db.execute(sql`insert into items (id, company_id, user_id, team_id, ${copied})
    select gen_random_uuid(), ${ofModel}, ${copied} from items, ${ids}, generate_series(1, 20) where user_id = ${model.id}`);
  await makeTallyUsecase(server.backend.dependencies).rebuild(model.companyId);
}

test("a large company is summed up by team, and its mail stays under 80 KB with the longest items", async () => {
  const company = await createCompany(server);
  const [sales, support] = [await company.addTeam("Sales"), await company.addTeam("Support")];
  const ben = await company.addPerson("Ben", { teamId: sales.id });
  for (const kind of ["progress", "plans", "problems"]) await ben.addItem(kind, '😀"é='.repeat(125));
  await addLookAlikes(ben, sales, 45);
  await addLookAlikes(ben, support, 10);

  const report = await read(ben);
  expect(report.people.shown).toEqual([]);
  expect(report.problems.total).toBe(55 * 20 + 1);
  expect(report.teams.shown).toMatchObject([
    { name: "Sales", expected: 46, problems: 901 },
    { name: "Support", expected: 10, problems: 200 },
    { expected: 1, problems: 0 },
  ]);
  expect((await read(ben, sales)).people.shown).toHaveLength(46);

  const mails = await server.mailsAt(MONDAY);
  expect(mails).toHaveLength(2);
  for (const { bytes } of mails) expect(bytes).toBeLessThan(80_000);
  expect(server.mailsTo(ben.email)[0].text).toMatch(/^Sales$.*^Ben.*^Acme Test$.*^Sales · 901 problems/ms);
});
