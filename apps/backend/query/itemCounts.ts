import type { ItemMeasures } from "@quarterbeat/contract/health";
import type { UserId } from "@quarterbeat/domain/ids";
import { referenceDay } from "@quarterbeat/domain/item/item";
import { ratio } from "@quarterbeat/domain/item/measures";
import { type CalendarDate, daysBetween } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, not, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { whereVisible } from "../access/audience";
import { whereShownBetween } from "./itemQuery";

/** Days since Monday. When a week begins in the first time zone, it is still Saturday in the last. */
const COUNTED_DAYS = [-2, -1, 0, 1, 2, 3, 4, 5, 6];

type Count = "itemCount" | "plans" | "plansDone" | "open" | "problems";
export type ItemCountColumns = Record<Count | "overdueByDay", SQLWrapper>;

/** What `toMeasures` needs. */
export type CountedItems = Pick<ItemMeasures, Count | "sections"> & { overdueByDay: number[] };

export function total(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}), 0)::int`;
}

export function countOf(condition: SQLWrapper): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::int`;
}

function forEachDay(count: (day: SQL, position: SQL) => SQL): SQL<number> {
  const counts = COUNTED_DAYS.map((day, index) => count(sql.raw(`${day}`), sql.raw(`${index + 1}`)));
  return sql`array[${sql.join(counts, sql`, `)}]`;
}

/** Where in `overdueByDay` the count for `today` is, from 0. */
export function dayIndex(week: WeekStart, today: CalendarDate): number {
  return Math.max(COUNTED_DAYS.indexOf(daysBetween(week, referenceDay(week, today))), 0);
}

/** `lifeIn` and `dueDateIn` in SQL. Join it laterally to the items that `week` shows, and read it by `shown`. */
export function asShownIn(week: WeekStart | SQLWrapper): SQL {
  const goesOn = sql`coalesce(${items.lastWeek}, 'infinity') > ${week}`;
  // `offset 0` has it worked out once for each item, not once for each count.
  return sql`(select
    ${items.status} = 'done' and not ${goesOn} as is_done,
    ${goesOn} or ${items.status} = 'open' and ${items.kind} not in ('plans', 'problems') as is_open,
    case when (${items.earlierDueDates} -> -1 ->> 'changedIn')::date > ${week} then (
      select (earlier ->> 'dueDate')::date from jsonb_array_elements(${items.earlierDueDates}) earlier
      where (earlier ->> 'changedIn')::date > ${week} order by earlier ->> 'changedIn' limit 1
    ) else ${items.dueDate} end - ${week}::date as due_day
    offset 0) shown`;
}

export const shown = {
  plans: sql`${items.kind} = 'plans'`,
  plansDone: sql`${items.kind} = 'plans' and shown.is_done`,
  problems: sql`${items.kind} = 'problems' and shown.is_open`,
  overdueOn: (daysSinceMonday: SQL | number): SQL =>
    sql`shown.is_open and shown.due_day < ${daysSinceMonday}`,
};

/** `measureWeek` in SQL. */
export const countItems = {
  itemCount: sql`count(*)`,
  plans: countOf(shown.plans),
  plansDone: countOf(shown.plansDone),
  open: countOf(sql`shown.is_open`),
  problems: countOf(shown.problems),
  overdueByDay: forEachDay((day) => countOf(shown.overdueOn(day))),
};

export function sumItemCounts(counts: ItemCountColumns): Record<keyof ItemCountColumns, SQL<number>> {
  return {
    itemCount: total(counts.itemCount),
    plans: total(counts.plans),
    plansDone: total(counts.plansDone),
    open: total(counts.open),
    problems: total(counts.problems),
    overdueByDay: forEachDay((_day, position) => total(sql`${counts.overdueByDay}[${position}]`)),
  };
}

function jsonObject(fields: Record<string, SQL>): SQL {
  const pairs = Object.entries(fields).map(([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

const countedItems = jsonObject({
  ...countItems,
  sections: jsonObject({
    progress: countOf(sql`${items.kind} = 'progress' or ${shown.plansDone}`),
    plans: countOf(sql`${shown.plans} and not shown.is_done`),
    problems: countOf(sql`${items.kind} = 'problems'`),
    custom: countOf(sql`${items.kind} = 'custom'`),
  }),
});

/** The items that count in a week, among those that the actor can see. */
export function whereCounted(actor: Actor, week: WeekStart | SQLWrapper): SQL | undefined {
  return and(whereShownBetween(week, week), not(items.unassigned), whereVisible(actor, items));
}

/** A column that counts one person's week from the items that the actor can see. Select it for a page only. */
export function selectCountedItems(
  actor: Actor,
  userId: UserId | SQLWrapper,
  week: WeekStart | SQLWrapper,
): SQL<CountedItems> {
  const counted = sql`select ${countedItems} from ${items}, lateral ${asShownIn(week)}
    where ${items.userId} = ${userId} and ${whereCounted(actor, week)}`;
  return sql`(${counted})`;
}

/** `today` is that of the person whose week it is. */
export function toMeasures(
  { overdueByDay, ...counts }: CountedItems,
  week: WeekStart,
  today: CalendarDate,
): ItemMeasures {
  return {
    ...counts,
    completionRatio: ratio(counts.plansDone, counts.plans),
    overdue: overdueByDay[dayIndex(week, today)] ?? 0,
  };
}
