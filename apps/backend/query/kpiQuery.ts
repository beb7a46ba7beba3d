import type { Kpi, WeekValue } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { kpis, kpiValues } from "@quarterbeat/drizzle/kpiSchema";
import { type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { goalAbilities } from "../access/goals";
import type { Database } from "../infra/database/database";
import { describeOwner, selectOwner } from "./goalOwner";

export const TREND_LENGTH = 13;

function latestValues(count: number, until: WeekStart | undefined): SQL {
  return sql`(
    select entry.week_start as "weekStart", entry.value from ${kpiValues} entry
    where entry.kpi_id = ${kpis.id} and entry.week_start <= ${until ?? "infinity"}
    order by entry.week_start desc limit ${count}) latest`;
}

// A subquery, unlike a join, runs only for the rows that a limit lets through.
const leadName = sql`select ${users.name} from ${users} where ${users.id} = ${kpis.leadId}`;

/** KPIs with all that `toKpiView` needs, as they stand or as they stood in the week `until`. */
export function selectKpis(db: Database, until?: WeekStart) {
  return db
    .select({
      id: kpis.id,
      name: kpis.name,
      unit: kpis.unit,
      target: kpis.target,
      threshold: kpis.threshold,
      direction: kpis.direction,
      createdAt: kpis.createdAt,
      lead: { id: kpis.leadId, name: sql<string>`(${leadName})` },
      goal: selectOwner(kpis),
      trend: sql<WeekValue[]>`(
        select coalesce(json_agg(latest order by "weekStart"), '[]') from ${latestValues(TREND_LENGTH, until)})`,
    })
    .from(kpis);
}

export type KpiRow = Awaited<ReturnType<typeof selectKpis>>[number];

/** `isUnderperforming` as a condition. */
export function whereUnderperforming(until?: WeekStart): SQL {
  return sql`(
    select case ${kpis.direction} when 'up' then value < ${kpis.threshold} else value > ${kpis.threshold} end
    from ${latestValues(1, until)})`;
}

export function toKpiView(actor: Actor, { goal, createdAt, ...kpi }: KpiRow): Kpi {
  const latestValue = kpi.trend.at(-1)?.value ?? null;
  return {
    ...kpi,
    ...describeOwner(actor, goal),
    ownerLevel: goal.level,
    latestValue,
    underperforming: isUnderperforming(kpi, latestValue),
    can: goalAbilities(actor, goal, kpi.lead.id),
  };
}
