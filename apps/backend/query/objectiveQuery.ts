import type { ObjectiveLink, ObjectiveSummary } from "@quarterbeat/contract/objective";
import { isStale, paceCutoffs, paceOf, type QuarterTime } from "@quarterbeat/domain/goal/pace";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { objectives } from "@quarterbeat/drizzle/goalSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Actor } from "../access/actor";
import { canEditGoal } from "../access/goals";
import type { Database } from "../infra/database/database";
import { describeOwner, selectOwner, whereGoalVisible } from "./goalOwner";
import { measuredProgress } from "./objectiveProgress";
import { describePendingOwner, selectPendingOwnerName } from "./pendingOwner";

const other = alias(objectives, "other");

function visibleOthers(actor: Actor, condition: SQL): SQL {
  return sql`from ${objectives} other where ${condition} and ${whereGoalVisible(actor, other)}`;
}

/** Null where there is no such objective, and where it is hidden from the actor. */
export function selectObjectiveLink(actor: Actor, id: SQLWrapper): SQL<ObjectiveLink | null> {
  return sql<ObjectiveLink | null>`(
    select json_build_object('id', other.id, 'title', other.title) ${visibleOthers(actor, sql`other.id = ${id}`)})`;
}

/** An objective without key results takes the latest check-in of its visible children and grandchildren. */
function selectLastCheckInAt(actor: Actor): SQL<Instant | null> {
  const grandchild = alias(objectives, "grandchild");
  const latestOfChild = sql`case when other.key_result_mean is not null then other.last_check_in_at else (
    select max(grandchild.last_check_in_at) from ${objectives} grandchild
    where grandchild.parent_id = other.id and ${whereGoalVisible(actor, grandchild)}) end`;
  return sql`case when ${objectives.keyResultMean} is not null then ${objectives.lastCheckInAt} else (
    select max(${latestOfChild}) ${visibleOthers(actor, sql`other.parent_id = ${objectives.id}`)}) end`.mapWith(
    objectives.lastCheckInAt,
  );
}

/** Objectives with all that `toObjectiveSummary` needs. Add the conditions, `whereGoalVisible` among them. */
export function selectObjectives(db: Database, actor: Actor) {
  const { id, title, quarter, calls, leastTouchedAt, closedAt, closingNote, createdAt } = objectives;
  return db
    .select({
      id,
      title,
      quarter,
      calls,
      lastCheckInAt: selectLastCheckInAt(actor),
      leastTouchedAt,
      closedAt,
      closingNote,
      createdAt,
      goal: selectOwner(objectives),
      pendingOwnerName: selectPendingOwnerName(objectives),
      measured: measuredProgress(),
      parent: selectObjectiveLink(actor, objectives.parentId),
      childCount: sql<number>`(select count(*)::int ${visibleOthers(actor, sql`other.parent_id = ${id}`)})`,
    })
    .from(objectives);
}

type ObjectiveRow = Awaited<ReturnType<typeof selectObjectives>>[number];

/** Below the company's level with no parent, or with one that is hidden, which must look the same. */
export function whereUnaligned(actor: Actor, quarter: Quarter): SQL {
  return sql`(${objectives.level} <> 'company' and (${objectives.parentId} is null or ${objectives.parentId} in (
    select other.id from ${objectives} other
    where other.company_id = ${actor.companyId} and other.quarter = ${quarter} and other.level = 'team'
      and not ${whereGoalVisible(actor, other)})))`;
}

export const whereUncopied = sql`not exists (
  select from ${objectives} other where other.copied_from_id = ${objectives.id})`;

/** Open, and stale or not on track: `paceOf` and `isStale` as a condition. */
export function whereNeedsAttention({ shareGone, staleBefore }: QuarterTime): SQL {
  const { calls, closedAt, leastTouchedAt } = objectives;
  return sql`(${closedAt} is null and (${leastTouchedAt} < ${staleBefore} or ${calls} && '{at_risk,off_track}'
    or ((${calls} = '{}' or array_position(${calls}, null) is not null)
      and ${measuredProgress()} < ${paceCutoffs(shareGone).at_risk})))`;
}

export function toObjectiveSummary(actor: Actor, row: ObjectiveRow, time: QuarterTime): ObjectiveSummary {
  const { goal, measured, calls, leastTouchedAt, closingNote, createdAt, pendingOwnerName, ...fields } = row;
  const isOpen = row.closedAt === null;
  const manage = canEditGoal(actor, goal);
  return {
    ...fields,
    ...describeOwner(actor, goal),
    ...describePendingOwner(pendingOwnerName),
    level: goal.level,
    parentId: row.parent?.id ?? null,
    progress: measured ?? 0,
    shareGone: time.shareGone,
    pace: measured === null ? null : paceOf(measured, time.shareGone, calls),
    stale: isOpen && isStale(leastTouchedAt, time),
    can: { edit: manage && isOpen, manage },
  };
}
