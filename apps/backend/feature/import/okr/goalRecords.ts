import { keyResultStanding, objectiveStanding } from "@quarterbeat/domain/goal/standing";
import { checkInIdSchema, keyResultIdSchema, newId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { type Quarter, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { memoize, pick } from "es-toolkit";

import type { Actor } from "../../../access/actor";
import { newObjective } from "../../objective/newObjective";
import type { GoalRecords } from "../importRepository";
import type { PlannedKeyResult, PlannedOkr } from "./okrPlan";

export function concatRecords(parts: GoalRecords[]): GoalRecords {
  return {
    objectives: parts.flatMap((part) => part.objectives),
    keyResults: parts.flatMap((part) => part.keyResults),
    checkIns: parts.flatMap((part) => part.checkIns),
  };
}

/** Returns a function that builds the rows to insert for the new parts of a planned objective. */
export function makeGoalRecordBuilder(actor: Actor, now: Instant): (okr: PlannedOkr) => GoalRecords {
  const { companyId, userId: authorId } = actor;
  const weekStart = weekAt(now, actor.timezone);
  const note = t("import.checkInNote");
  const listWeeks = memoize((quarter: Quarter) => weeksOfQuarter(quarter, actor.quarterStartMonth));

  /** A current value is stored as a check-in, because progress is derived from check-ins. */
  function buildKeyResult({ id: objectiveId, quarter }: PlannedOkr, planned: PlannedKeyResult): GoalRecords {
    const { currentValue: value, call, owner } = planned;
    const keyResult = {
      ...pick(planned, ["title", "startValue", "targetValue", "direction", "unit"]),
      id: newId(keyResultIdSchema),
      companyId,
      objectiveId,
      quarter,
      ownerId: owner.userId,
      pendingOwnerEmail: owner.pendingOwnerEmail,
      earlierTargets: [],
      firstWeek: weekStart,
      createdAt: now,
    };
    const checkIn = { companyId, keyResultId: keyResult.id, authorId, value, call, note, at: now, weekStart };
    const checkIns = value !== planned.startValue || call ? [{ ...checkIn, id: newId(checkInIdSchema) }] : [];
    const standing = keyResultStanding(keyResult, checkIns, listWeeks(quarter));
    return { objectives: [], keyResults: [{ ...keyResult, ...standing }], checkIns };
  }

  return (okr) => {
    const newKeyResults = okr.keyResults.filter((keyResult) => keyResult.isNew);
    const records = concatRecords(newKeyResults.map((keyResult) => buildKeyResult(okr, keyResult)));
    if (okr.existing) return records;
    const objective = {
      ...newObjective(actor, okr.goal, okr.quarter, now),
      ...objectiveStanding(records.keyResults, listWeeks(okr.quarter)),
      ...pick(okr, ["id", "title", "pendingOwnerEmail"]),
      // Its visibility must follow the pending owner's team, not the home team of the admin who holds it.
      ...(okr.pendingOwnerEmail && { teamId: okr.goal.teamId }),
      parentId: okr.parent?.id,
      closedAt: okr.block.closed === "yes" ? now : null,
      closingNote: okr.block.closingNote,
    };
    return { ...records, objectives: [objective] };
  };
}
