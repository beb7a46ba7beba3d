import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { PACES } from "@quarterbeat/domain/goal/pace";
import { keyResultProgress, meanOf } from "@quarterbeat/domain/goal/progress";

import { ok } from "../../../test/support/client";
import { addKeyResult, addObjective, checkIn } from "../../goal/test/goals";

const pick = (list, roll) => list[roll % list.length];

/** Makes each edit both on the server and in a plain model, whose progress comes straight from the rules. */
export function makeTreeModel({ admin, id: companyId, firstTeamId }) {
  const ownerIds = { company: companyId, team: firstTeamId, person: admin.id };
  let objectives = [];
  let keyResults = [];

  function progressOf({ id }) {
    const own = keyResults.filter((each) => each.objectiveId === id);
    const children = objectives.filter((each) => each.parentId === id);
    const measured = own.map((each) =>
      keyResultProgress(each, each.checkIns.at(-1)?.value ?? each.startValue),
    );
    return meanOf(measured) ?? meanOf(children.map(progressOf)) ?? 0;
  }

  function parentFor(level, roll) {
    const above = objectives.filter((each) => GOAL_LEVELS.indexOf(each.level) < GOAL_LEVELS.indexOf(level));
    return pick(above, roll)?.id ?? null;
  }

  const onObjective = (edit) => (roll, number) =>
    objectives.length > 0 && edit(pick(objectives, roll), number, roll);
  const onKeyResult = (edit) => (roll, number) =>
    keyResults.length > 0 && edit(pick(keyResults, roll), number, roll);

  const edits = {
    async addObjective(roll, number) {
      const level = pick(GOAL_LEVELS, roll);
      objectives.push(
        await addObjective(admin, { level, ownerId: ownerIds[level], parentId: parentFor(level, number) }),
      );
    },
    reparent: onObjective((objective, number) => {
      objective.parentId = number % 5 === 0 ? null : parentFor(objective.level, number);
      return ok(admin.patch(`/objectives/${objective.id}`, { parentId: objective.parentId }));
    }),
    addKeyResult: onObjective(async (objective, targetValue, startValue) => {
      keyResults.push({
        ...(await addKeyResult(admin, objective, { startValue, targetValue })),
        checkIns: [],
      });
    }),
    retarget: onKeyResult((keyResult, targetValue) => {
      keyResult.targetValue = targetValue;
      return ok(admin.patch(`/key-results/${keyResult.id}`, { targetValue }));
    }),
    checkIn: onKeyResult(async (keyResult, value, roll) => {
      keyResult.checkIns.push(
        await checkIn(admin, keyResult, value, { call: pick([null, null, ...PACES], roll) }),
      );
    }),
  };

  /** These take their history with them. */
  const removals = {
    removeCheckIn: onKeyResult(
      ({ checkIns }) => checkIns.length > 0 && ok(admin.delete(`/check-ins/${checkIns.pop().id}`)),
    ),
    removeKeyResult: onKeyResult(({ id }) => {
      keyResults = keyResults.filter((each) => each.id !== id);
      return ok(admin.delete(`/key-results/${id}`));
    }),
    removeObjective: onObjective(({ id }) => {
      objectives = objectives.filter((each) => each.id !== id);
      keyResults = keyResults.filter((each) => each.objectiveId !== id);
      return ok(admin.delete(`/objectives/${id}`));
    }),
  };

  return {
    edits,
    removals,
    progress: () => Object.fromEntries(objectives.map((each) => [each.id, progressOf(each)])),
  };
}
