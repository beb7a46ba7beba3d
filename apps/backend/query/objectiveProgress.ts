import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { earlierParents, objectives } from "@quarterbeat/drizzle/goalSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** The end of a week, with the week's place in its quarter, counted from 1. */
export type WeekEnd = { week: WeekStart | SQL; place: number | SQL };

export function endOf(week: WeekStart, startMonth: number): { week: WeekStart; place: number } {
  return { week, place: weeksOfQuarter(quarterOf(week, startMonth), startMonth).indexOf(week) + 1 };
}

function ownMean(objective: SQLWrapper, at: WeekEnd | undefined): SQL {
  return at ? sql`${objective}.mean_by_week[${at.place}]` : sql`${objective}.key_result_mean`;
}

/** Created by then, or given a check-in that is dated back to then. */
export function whereExisted(at: WeekEnd, objective: SQLWrapper = objectives): SQL {
  return sql`(${objective}.first_week <= ${at.week} or ${ownMean(objective, at)} is not null)`;
}

function childrenOf(parent: SQLWrapper, child: SQLWrapper, at: WeekEnd | undefined): SQL {
  if (!at) return sql`${objectives} ${child} where ${child}.parent_id = ${parent}.id`;
  return sql`(
    select kept.* from ${objectives} kept where kept.parent_id = ${parent}.id and kept.aligned_since <= ${at.week}
    union all
    select moved.* from ${earlierParents} span join ${objectives} moved on moved.id = span.objective_id
    where span.parent_id = ${parent}.id and ${at.week} between span.first_week and span.last_week
  ) ${child} where ${whereExisted(at, child)}`;
}

function measure(objective: SQLWrapper, at: WeekEnd | undefined, levelsBelow: number): SQL {
  if (levelsBelow === 0) return ownMean(objective, at);
  const child = sql.identifier(`below_${levelsBelow}`);
  return sql`coalesce(${ownMean(objective, at)}, (
    select avg(coalesce(${measure(child, at, levelsBelow - 1)}, 0)) from ${childrenOf(objective, child, at)}))`;
}

/**
 * The progress of a row of `objectives`, now or at a week's end: the mean of its key results, or
 * failing those of its children, hidden ones included. Null with neither, which counts as 0.
 * A parent's is never stored, so no two check-ins can race to write it.
 */
export function measuredProgress(at?: WeekEnd): SQL<number | null> {
  return sql<number | null>`${measure(objectives, at, GOAL_LEVELS.length - 1)}`;
}
