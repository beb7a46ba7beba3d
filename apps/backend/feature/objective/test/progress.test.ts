import { meanOf } from "@quarterbeat/domain/goal/progress";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { addWeeks } from "@quarterbeat/domain/time/week";
import fc from "fast-check";
import { expect, test } from "vitest";

import { makeGoalFacts } from "../../../query/goalFacts";
import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START, THIS_WEEK } from "../../../test/support/testServer";
import {
  addKeyResult,
  addObjective,
  checkIn,
  listAt,
  ofCompany,
  ofTeam,
  QUARTER,
  readObjective,
} from "../../goal/test/goals";
import { makeTreeModel } from "./treeModel";

const server = serverForTests();

const steps = fc.array(fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100)), { minLength: 15, maxLength: 25 });
const idsOf = (records) => records.map(({ id }) => id).sort();

async function play(edits, chosen) {
  const names = Object.keys(edits);
  for (const [which, roll, number] of chosen) await edits[names[which % names.length]](roll, number);
}

async function plantTree() {
  server.clock.set(START);
  const company = await createCompany(server);
  const model = makeTreeModel(company);
  for (const [index, level] of [0, 1, 1, 2, 2, 2].entries()) await model.edits.addObjective(level, index);
  const actor = await server.backend.dependencies.actors.find(company.id, company.admin.id);
  return { admin: company.admin, actor, model, facts: makeGoalFacts(server.backend.dependencies) };
}

test("after any edits, progress follows the rules, and the filters agree with the rows", async () => {
  const holds = fc.asyncProperty(steps, steps, async (growth, rest) => {
    const { admin, actor, model, facts } = await plantTree();
    await play(model.edits, growth);
    server.clock.set(addTime(START, (rest.length % 2) * 8 * DAY + DAY));
    await play({ ...model.edits, ...model.removals }, rest);

    const all = await listAt(admin, "/objectives");
    const expected = model.progress();
    expect(idsOf(all)).toEqual(Object.keys(expected).sort());
    for (const { id, progress } of all) expect(progress).toBeCloseTo(expected[id], 10);

    const worrying = all.filter(({ pace, stale }) => stale || pace === "at_risk" || pace === "off_track");
    expect(idsOf(await listAt(admin, "/objectives?only=attention"))).toEqual(idsOf(worrying));
    const keyResults = await listAt(admin, `/key-results?quarter=${QUARTER}`);
    const inTrouble = await facts.listKeyResultsInTrouble(
      actor,
      { teamIds: null, week: addWeeks(THIS_WEEK, 1) },
      50,
    );
    expect(idsOf(inTrouble)).toEqual(
      idsOf(keyResults.filter(({ pace, stale }) => stale || pace === "off_track")),
    );
  });
  await fc.assert(holds, { numRuns: 6 });
});

test("a week keeps the progress that it ended with, whatever is added, moved or retargeted later", async () => {
  const holds = fc.asyncProperty(fc.tuple(steps, steps, steps), async (weeks) => {
    const { admin, actor, model, facts } = await plantTree();
    const ends = [];
    for (const [index, chosen] of weeks.entries()) {
      if (index > 0) server.clock.set(addTime(START, index * 7 * DAY));
      await play(model.edits, chosen);
      ends.push({ week: addWeeks(THIS_WEEK, index), progress: model.progress() });
    }

    for (const id of Object.keys(model.progress())) {
      expect((await readObjective(admin, { id })).history).toEqual(
        ends
          .filter(({ progress }) => id in progress)
          .map(({ week, progress }) => ({ weekStart: week, progress: expect.closeTo(progress[id], 10) })),
      );
    }
    for (const [index, { week, progress }] of ends.entries()) {
      const scope = { teamIds: null, week };
      const dashboard = await ok(admin.get(`/dashboard?week=${week}`));
      expect(dashboard.objectives.progress).toBeCloseTo(meanOf(Object.values(progress)), 10);
      for (const { id, change } of await facts.listMovement(actor, scope, ["company", "team"], 50))
        expect(change).toBeCloseTo(progress[id] - (ends[index - 1]?.progress[id] ?? 0), 10);
    }
  });
  await fc.assert(holds, { numRuns: 5 });
});

test("progress is right after bursts of check-ins and re-parenting at once", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const top = await addObjective(admin, ofCompany(company));
  const addTeamObjective = () => addObjective(admin, { ...ofTeam(company.firstTeamId), parentId: top.id });
  let parent = await addTeamObjective();
  const leaves = await Promise.all([1, 2, 3].map(() => addObjective(admin, { parentId: parent.id })));
  const keyResults = await Promise.all(
    [1, 2, 3, 4].flatMap(() => leaves.map((leaf) => addKeyResult(admin, leaf))),
  );

  for (const value of [20, 45, 70, 95]) {
    const former = parent;
    parent = await addTeamObjective();
    await Promise.all([
      ...keyResults.map((keyResult) => checkIn(admin, keyResult, value)),
      ...leaves.map(({ id }) => ok(admin.patch(`/objectives/${id}`, { parentId: parent.id }))),
      ok(admin.delete(`/objectives/${former.id}`)),
    ]);
    for (const { progress } of await listAt(admin, "/objectives"))
      expect(progress).toBeCloseTo(value / 100, 10);
  }
});
