import type { KeyResult } from "@quarterbeat/contract/keyResult";
import { isStale, paceOf, type QuarterTime, quarterTime } from "@quarterbeat/domain/goal/pace";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { eq, getTableColumns } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { goalAbilities } from "../access/goals";
import type { Database } from "../infra/database/database";
import { selectOwner } from "./goalOwner";
import { describePendingOwner, selectPendingOwnerName } from "./pendingOwner";

export function quarterTimeFor(actor: Actor, quarter: Quarter, now: Instant): QuarterTime {
  return quarterTime(quarter, actor.quarterStartMonth, now, actor.timezone);
}

/** Key results with all that `toKeyResultView` needs. Add the conditions, `whereGoalVisible` among them. */
export function selectKeyResults(db: Database) {
  return db
    .select({
      ...getTableColumns(keyResults),
      ownerName: users.name,
      pendingOwnerName: selectPendingOwnerName(keyResults),
      objectiveTitle: objectives.title,
      closedAt: objectives.closedAt,
      goal: selectOwner(objectives),
    })
    .from(keyResults)
    .innerJoin(objectives, eq(objectives.id, keyResults.objectiveId))
    .innerJoin(users, eq(users.id, keyResults.ownerId));
}

export type KeyResultRow = Awaited<ReturnType<typeof selectKeyResults>>[number];

export function toKeyResultView(actor: Actor, row: KeyResultRow, time: QuarterTime): KeyResult {
  const {
    companyId,
    quarter,
    earlierTargets,
    progressByWeek,
    firstWeek,
    createdAt,
    closedAt,
    goal,
    pendingOwnerEmail,
    pendingOwnerName,
    ...fields
  } = row;
  const { edit, update } = goalAbilities(actor, goal, row.ownerId);
  const isOpen = closedAt === null;
  return {
    ...fields,
    ...describePendingOwner(pendingOwnerName),
    shareGone: time.shareGone,
    pace: paceOf(row.progress, time.shareGone, [row.call]),
    stale: isOpen && isStale(row.lastCheckInAt ?? createdAt, time),
    can: { edit: isOpen && edit, checkIn: isOpen && update },
  };
}
