import { expect, test } from "vitest";

import { addKeyResult, addKpi, addObjective, checkIn, QUARTER } from "../../feature/goal/test/goals";
import { ok, outcome } from "../support/client";
import { createCompany } from "../support/people";
import { serverForTests } from "../support/serverForTests";
import { START, THIS_WEEK } from "../support/testServer";
import { expectCreation, expectList } from "./expectations";

const server = serverForTests();

test("POST C/objectives creates an objective at each level", async () => {
  const { id: companyId, firstTeamId, admin } = await createCompany(server);
  const ownerIds = { company: companyId, team: firstTeamId, person: admin.id };
  let parentId = null;
  for (const [level, ownerId] of Object.entries(ownerIds)) {
    const fields = { level, ownerId, quarter: QUARTER, title: "Grow", parentId };
    parentId = (await expectCreation(admin, "/objectives", fields)).id;
  }
});

test("GET C/objectives/:id returns unrounded progress for the objective and its key results", async () => {
  const { admin } = await createCompany(server);
  const objective = await addObjective(admin);
  const { id } = await addKeyResult(admin, objective, { targetValue: 300 });
  await checkIn(admin, { id }, 100);
  expect(await ok(admin.get(`/objectives/${objective.id}`))).toMatchObject({
    progress: 1 / 3,
    keyResults: [{ id, currentValue: 100, progress: 1 / 3 }],
  });
});

test("PATCH C/objectives/:id changes the objective", async () => {
  const { admin } = await createCompany(server);
  const { id } = await addObjective(admin);
  expect(await ok(admin.patch(`/objectives/${id}`, { title: "Win" }))).toMatchObject({ id, title: "Win" });
});

test("DELETE C/objectives/:id deletes the objective", async () => {
  const { admin } = await createCompany(server);
  const { id } = await addObjective(admin);
  await ok(admin.delete(`/objectives/${id}`));
  expect(await outcome(admin.get(`/objectives/${id}`))).toBe("404 not_found");
});

test("POST C/objectives/:id/key-results creates a key result", async () => {
  const { admin } = await createCompany(server);
  const { id } = await addObjective(admin);
  const fields = { title: "Deals", startValue: 0, targetValue: 200, unit: "deals", ownerId: admin.id };
  await expectCreation(admin, `/objectives/${id}/key-results`, fields);
});

test("POST C/key-results/:id/check-ins creates a check-in", async () => {
  const { admin } = await createCompany(server);
  const { id } = await addKeyResult(admin, await addObjective(admin));
  await expectCreation(admin, `/key-results/${id}/check-ins`, { value: 50, note: "Halfway", at: START });
});

test("C/kpis lists a created KPI", async () => {
  const { id: companyId, admin } = await createCompany(server);
  const owner = { ownerLevel: "company", ownerId: companyId };
  const fields = { ...owner, name: "Demos", target: 15, threshold: 10, direction: "up" };
  const { id } = await expectCreation(admin, "/kpis", fields);
  await expectList(admin, "/kpis", [{ id, latestValue: null, underperforming: false }]);
});

test("PUT C/kpis/:id/values/:weekStart sets the latest value", async () => {
  const { admin } = await createCompany(server);
  const { id } = await addKpi(admin, { threshold: 10 });
  await ok(admin.put(`/kpis/${id}/values/${THIS_WEEK}`, { value: 8 }));
  await expectList(admin, "/kpis", [{ id, latestValue: 8, underperforming: true }]);
});
