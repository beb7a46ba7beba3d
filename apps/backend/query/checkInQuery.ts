import type { CheckIn } from "@quarterbeat/contract/keyResult";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { checkIns, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { eq, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { canReadCheckInNote, goalAbilities } from "../access/goals";
import type { Database } from "../infra/database/database";
import { selectOwner } from "./goalOwner";
import { personColumns } from "./personColumns";

/** Check-ins with all that `toCheckInView` needs. Add the conditions, `whereGoalVisible` among them. */
export function selectCheckIns(db: Database) {
  const { id, keyResultId, value, note, privateTeamId, call, at, arrival } = checkIns;
  return db
    .select({
      id,
      keyResultId,
      value,
      note,
      privateTeamId,
      call,
      at,
      arrival,
      keyResult: { title: keyResults.title, unit: keyResults.unit, objectiveId: keyResults.objectiveId },
      author: personColumns,
      previousValue: sql<number>`coalesce((
        select earlier.value from ${checkIns} earlier
        where earlier.key_result_id = ${keyResultId} and (earlier.at, earlier.arrival) < (${at}, ${arrival})
        order by earlier.at desc, earlier.arrival desc limit 1), ${keyResults.startValue})`,
      closedAt: objectives.closedAt,
      goal: selectOwner(objectives),
    })
    .from(checkIns)
    .innerJoin(keyResults, eq(keyResults.id, keyResultId))
    .innerJoin(objectives, eq(objectives.id, keyResults.objectiveId))
    .innerJoin(users, eq(users.id, checkIns.authorId));
}

type CheckInRow = Awaited<ReturnType<typeof selectCheckIns>>[number];

export function toCheckInView(actor: Actor, row: CheckInRow): CheckIn {
  const { arrival, closedAt, goal, privateTeamId, ...fields } = row;
  return {
    ...fields,
    note: canReadCheckInNote(actor, row.author.id, privateTeamId) ? row.note : null,
    can: { edit: !closedAt && goalAbilities(actor, goal, row.author.id).update },
  };
}
