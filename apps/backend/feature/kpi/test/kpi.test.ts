import { addTime, HOUR } from "@quarterbeat/domain/time/instant";
import { beforeEach, expect, test } from "vitest";

import { makeGoalFacts } from "../../../query/goalFacts";
import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import { addKpi, listAt, ofTeam } from "../../goal/test/goals";

const server = serverForTests();
let company = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
});

const enter = (kpi, week, value, at = undefined) => mina.put(`/kpis/${kpi.id}/values/${week}`, { value, at });

test.each([
  ["up", 8],
  ["down", 12],
])(
  "a KPI going %s is red only beyond its threshold, in the list and in its filter",
  async (direction, red) => {
    const kpi = await addKpi(mina, { direction });
    expect(kpi).toMatchObject({ latestValue: null, underperforming: false });
    for (const value of [8, 10, 12]) {
      await ok(enter(kpi, THIS_WEEK, value));
      expect(await listAt(mina, "/kpis")).toMatchObject([
        { latestValue: value, underperforming: value === red },
      ]);
      expect(await listAt(mina, "/kpis?only=attention")).toHaveLength(Number(value === red));
    }
  },
);

test("the latest value is that of the latest week, and a past week keeps its colour", async () => {
  const kpi = await addKpi(mina);
  await ok(enter(kpi, THIS_WEEK, 12));
  expect(await ok(enter(kpi, LAST_WEEK, 8))).toMatchObject({
    latestValue: 12,
    trend: [{ value: 8 }, { value: 12 }],
  });
  expect(await outcome(enter(kpi, NEXT_WEEK, 1))).toBe("400 invalid_input");

  const { dependencies } = server.backend;
  const actor = await dependencies.actors.find(company.id, mina.id);
  const redIn = (week) => makeGoalFacts(dependencies).listRedKpis(actor, { teamIds: null, week }, 5);
  expect([(await redIn(LAST_WEEK)).length, (await redIn(THIS_WEEK)).length]).toEqual([1, 0]);

  expect(await ok(mina.delete(`/kpis/${kpi.id}/values/${THIS_WEEK}`))).toMatchObject({ latestValue: 8 });
});

test("a value that waited offline does not replace one typed later", async () => {
  const kpi = await addKpi(mina);
  await ok(enter(kpi, THIS_WEEK, 12));
  expect(await ok(enter(kpi, THIS_WEEK, 3, addTime(START, -HOUR)))).toMatchObject({ latestValue: 12 });
});

test("a private team's KPIs stay out of the list", async () => {
  const secret = await company.addTeam("Secret", { visibility: "private" });
  await addKpi(company.admin, ofTeam(secret.id));
  expect(await listAt(mina, "/kpis")).toEqual([]);
});
