import { toMarkdown } from "@quarterbeat/report/markdown";
import { outlineReport } from "@quarterbeat/report/outlineReport";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import { MONDAY, mailServer } from "../../scheduledMail/test/mailServer";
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
    "## Objectives",
    "- Win the market: **25%** (Off track · Acme Test · up 15 points)",
    "## KPIs",
    "- Weekly demos: **8** (Past threshold · Acme Test · target 15)",
    "## Each person’s week",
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
    "## Upvotes",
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
  const { score, lastWeekScore } = dashboard.health;
  expect(managers.health).toEqual({ score, lastWeekScore, happiness: dashboard.happiness });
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

test("a leader's weekly e-mail links to that week's Dashboard", async () => {
  const { jonas } = await createBusyWeek(server);
  await server.mailsAt(MONDAY);
  expect(server.mailsTo(jonas.email)[0].text).toMatch(new RegExp(`/dashboard\\S*week=${THIS_WEEK}`));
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

async function createLeaverWithOpenItems() {
  const { admin, addPerson } = await createCompany(server);
  const leaver = await addPerson("Lea");
  await leaver.addItem("plans", "Migrate billing");
  await leaver.addItem("plans", "Brief the press", { weekStart: NEXT_WEEK });
  await leaver.addItem("problems", "Staging is unstable");
  await ok(admin.post(`/members/${leaver.id}/deactivate`, {}));
  server.clock.set(MONDAY);
  return { admin, leaver };
}

test("a leaver's open items do not carry over into later reports", async () => {
  const { admin } = await createLeaverWithOpenItems();
  expect(await read(admin, undefined, NEXT_WEEK)).toMatchObject({
    totals: { itemCount: 0, plans: 0, problems: 0 },
    problems: { shown: [] },
    people: { shown: [] },
  });
});

test("a leaver's items stay in the report of the week in which they were written", async () => {
  const { admin } = await createLeaverWithOpenItems();
  expect(await read(admin)).toMatchObject({
    totals: { plans: 1, problems: 1 },
    problems: { shown: [{ text: "Staging is unstable" }] },
    people: { shown: [{ person: { name: "Lea" } }] },
  });
});

test("a restored leaver's open items carry over again", async () => {
  const { admin, leaver } = await createLeaverWithOpenItems();
  await read(admin, undefined, NEXT_WEEK);
  await ok(admin.post(`/members/${leaver.id}/restore`, {}));
  expect((await read(admin, undefined, NEXT_WEEK)).totals).toMatchObject({ plans: 2, problems: 1 });
});
