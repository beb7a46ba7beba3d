import { beforeEach, expect, test } from "vitest";

import {
  addKeyResult,
  addKpi,
  addObjective,
  addProject,
  checkIn,
  listAt,
  ofTeam,
  postKeyResult,
} from "../feature/goal/test/goals";
import { postFile } from "../feature/import/test/importFile";
import { ok } from "./support/client";
import { runWhilePrivate } from "./support/organisation";
import { createCompany } from "./support/people";
import { serverForTests } from "./support/serverForTests";
import { THIS_WEEK } from "./support/testServer";

const PRIVATE_TEXT = "merger";

const server = serverForTests();
let company = null;
let team = null;
let manager = null;
let outsider = null;
beforeEach(async () => {
  company = await createCompany(server);
  team = await company.addTeam("Legal");
  manager = await company.addPerson("Lena", { role: "manager", teamId: team.id });
  outsider = await company.addPerson("Sam");
});

/** Creates one record of each kind while the team is open. `paths` has the GET path of each. */
async function createPublicRecords() {
  const objective = await addObjective(manager, { ...ofTeam(team.id), title: "Grow" });
  const keyResult = await addKeyResult(manager, objective);
  const paths = {
    objective: `/objectives/${objective.id}`,
    kpi: `/kpis/${(await addKpi(manager, ofTeam(team.id))).id}`,
    project: `/projects/${(await addProject(manager, ofTeam(team.id))).id}`,
    item: `/items/${(await manager.addItem("plans", "Plan")).id}`,
  };
  return { objective, keyResult, paths };
}

function importKeyResult(title) {
  return postFile(company.admin, "okrs", ["Team,Objective,Key result,Target", `Legal,Grow,${title},10`]);
}

function readAll(viewer, paths) {
  return Promise.all(Object.values(paths).map((path) => viewer.get(path)));
}

const TEXT_EDITS = {
  "a new key result": ({ objective }) => postKeyResult(manager, objective, { title: PRIVATE_TEXT }),
  "an imported key result": () => importKeyResult(PRIVATE_TEXT),
  "a key result's new title": ({ keyResult }) =>
    manager.patch(`/key-results/${keyResult.id}`, { title: PRIVATE_TEXT }),
  "an objective's new title": ({ paths }) => manager.patch(paths.objective, { title: PRIVATE_TEXT }),
  "a closing note": ({ paths }) => manager.post(`${paths.objective}/close`, { note: PRIVATE_TEXT }),
  "a KPI's new name": ({ paths }) => manager.patch(paths.kpi, { name: PRIVATE_TEXT }),
  "a project's new name": ({ paths }) => manager.patch(paths.project, { name: PRIVATE_TEXT }),
  "a project's new tag": ({ paths }) => manager.patch(paths.project, { tag: PRIVATE_TEXT }),
  "an item's new text": ({ paths }) => manager.patch(paths.item, { text: PRIVATE_TEXT }),
};

test.each(Object.entries(TEXT_EDITS))(
  "%s, written while the team was private, stays in the team after it opens up",
  async (_name, editText) => {
    const records = await createPublicRecords();
    await runWhilePrivate(company.admin, team, () => ok(editText(records)));

    expect(JSON.stringify(await readAll(manager, records.paths))).toContain(PRIVATE_TEXT);
    expect(JSON.stringify(await readAll(outsider, records.paths))).not.toContain(PRIVATE_TEXT);
  },
);

test("records whose text did not change while the team was private are visible after it opens up", async () => {
  const { keyResult, paths } = await createPublicRecords();
  await runWhilePrivate(company.admin, team, async () => {
    await checkIn(manager, keyResult, 5);
    await ok(manager.patch(`/key-results/${keyResult.id}`, { title: keyResult.title, targetValue: 50 }));
    await ok(manager.patch(paths.objective, { title: "Grow" }));
    await ok(manager.post(`${paths.objective}/close`, {}));
    await ok(manager.patch(paths.kpi, { target: 20 }));
    await ok(manager.patch(paths.project, { status: "done" }));
    await ok(manager.patch(paths.item, { dueDate: THIS_WEEK }));
  });

  expect((await readAll(outsider, paths)).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test("a personal objective written in private stays private when a teammate takes it over", async () => {
  const teammate = await company.addPerson("Mina", { teamId: team.id });
  const { id } = await runWhilePrivate(company.admin, team, () => addObjective(manager));
  await ok(manager.patch(`/objectives/${id}`, { ownerId: teammate.id }));

  expect(await listAt(outsider, "/objectives")).toEqual([]);
});
