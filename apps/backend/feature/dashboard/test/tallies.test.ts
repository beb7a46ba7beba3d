import "@quarterbeat/domain/test/seed";

import { randomUUID } from "node:crypto";

import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { itemTallies, personTallies, pulseTallies, staleTallies } from "@quarterbeat/drizzle/tallySchema";
import { eq } from "drizzle-orm";
import { orderBy, range, sumBy, xor } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START, THIS_WEEK } from "../../../test/support/testServer";
import { makeTallyUsecase } from "../../tally/tallyUsecase";
import { byTheRules } from "./byTheRules";
import { createRandomCompany } from "./randomCompany";

const server = serverForTests();

const SORT_VALUES = {
  name: () => 0,
  report: ({ report }) => (report.expected ? Number(report.submittedAt !== null) : null),
  overdue: ({ measures }) => measures.overdue,
  completion: ({ measures }) => measures.completionRatio,
  happiness: ({ happiness }) => happiness,
  problems: ({ measures }) => measures.problems,
  items: ({ measures }) => measures.itemCount,
};

function inOrder(rows, sort, order) {
  const value = SORT_VALUES[sort];
  const keys = [
    (row) => value(row) === null,
    (row) => value(row) ?? 0,
    (row) => row.person.name.toLowerCase(),
    (row) => row.person.id,
  ];
  const ties = sort === "name" ? order : "asc";
  return orderBy(rows, keys, ["asc", order, ties, ties]);
}

const rowsOf = (table, companyId) => server.db.select().from(table).where(eq(table.companyId, companyId));

/** Without the time zone, which a closed week has no use for and does not keep up. */
async function allTallies(companyId) {
  const tables = await Promise.all(
    [itemTallies, personTallies, pulseTallies].map((table) => rowsOf(table, companyId)),
  );
  return tables.flat().map(({ timezone, ...row }) => JSON.stringify(row));
}

async function expectRulesHold(company, pick) {
  const expectedFor = await byTheRules(server, company.id);
  for (const viewer of company.viewers) {
    const week = addWeeks(weekAt(server.clock.now(), "Pacific/Kiritimati"), pick([0, 0, -1, -1, -2, -3]));
    const teamId = pick([undefined, pick((await ok(viewer.get("/teams"))).data).id]);
    const [sort, order] = [pick(Object.keys(SORT_VALUES)), pick(["asc", "desc"])];
    const measure = pick(["overdue", "overdue", "plans", "problems", "itemCount"]);
    const get = (path, query = "") =>
      ok(viewer.get(`${path}?week=${week}${teamId ? `&teamId=${teamId}` : ""}${query}`));
    const expected = expectedFor(viewer.id, week, teamId);
    const before = expectedFor(viewer.id, addWeeks(week, -1), teamId).dashboard;

    const dashboard = await get("/dashboard");
    expect(dashboard).toMatchObject(expected.dashboard);
    expect(dashboard.health.lastWeekScore).toBe(before.health.score);
    expect(dashboard.happinessTrend.slice(-2)).toMatchObject([
      before.happiness,
      expected.dashboard.happiness,
    ]);
    const people = await get("/dashboard/people", `&sort=${sort}&order=${order}`);
    expect(people.data).toMatchObject(inOrder(expected.people, sort, order));
    const behind = await get("/dashboard/items", `&measure=${measure}`);
    expect(behind.data).toHaveLength(sumBy(expected.people, (row) => row.measures[measure]));
  }
}

test("through random companies and edits, the dashboard says what the domain rules say, and a rebuild changes nothing", {
  timeout: 120_000,
}, async () => {
  const property = fc.asyncProperty(
    fc.infiniteStream(fc.noBias(fc.nat()), { noHistory: true }),
    async (rolls) => {
      const pick = (choices) => choices[rolls.next().value % choices.length];
      server.clock.set(START);
      const company = await createRandomCompany(server, pick);
      for (const count of range(1, 81)) {
        expect((await company.step())?.status ?? 200).toBeLessThan(500);
        if (count % 10 === 0) await expectRulesHold(company, pick);
      }
      const kept = await allTallies(company.id);
      await makeTallyUsecase(server.backend.dependencies).rebuild(company.id);
      expect(xor(await allTallies(company.id), kept)).toEqual([]);
      await expectRulesHold(company, pick);
    },
  );
  await fc.assert(property, { numRuns: Number(process.env.TEST_RUNS ?? 3), endOnFailure: true });
});

test("200 writes at once, with readers between them, all count once", async () => {
  const company = await createCompany(server);
  const people = await Promise.all(range(5).map((number) => company.addPerson(`Writer ${number}`)));
  const categoryId = (await company.admin.week()).categories.find(({ kind }) => kind === "plans").id;

  await Promise.all(
    range(200).map(async (number) => {
      const [person, id] = [people[number % people.length], randomUUID()];
      await ok(person.post("/items", { id, weekStart: THIS_WEEK, categoryId, text: "Plan" }));
      if (number % 4 === 0) await ok(person.post(`/items/${id}/finish`, { weekStart: THIS_WEEK }));
      if (number % 20 === 0) await ok(company.admin.get("/dashboard"));
    }),
  );
  expect((await ok(company.admin.get("/dashboard"))).items).toMatchObject({
    count: 200,
    open: 150,
  });
});

test("an edit marks only the weeks that it changes, and the job leaves a reader nothing to count", async () => {
  const { id, admin } = await createCompany(server);
  const plan = await admin.addItem("plans", "Migrate");
  await server.backend.jobs.find(({ name }) => name === "catchUpTallies").run({});
  await ok(admin.patch(`/items/${plan.id}`, { text: "Migrate billing" }));
  expect(await rowsOf(staleTallies, id)).toEqual([]);

  server.clock.set("2027-03-10T10:00:00.000Z");
  await ok(admin.post(`/items/${plan.id}/finish`, { weekStart: "2027-03-08" }));
  expect(await rowsOf(staleTallies, id)).toMatchObject([{ firstWeek: "2027-03-08" }]);
});
