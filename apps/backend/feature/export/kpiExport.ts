import type { KpiExportFilter } from "@quarterbeat/contract/export";
import type { WeekValue } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { kpis, kpiValues } from "@quarterbeat/drizzle/kpiSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { encodeCsv } from "../../infra/spreadsheet/csvWriter";
import { describeOwner, selectOwner, whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import { readInBatches } from "./readInBatches";

function readKpis(db: Database, actor: Actor, { teamId }: KpiExportFilter, week: WeekStart) {
  const whereExported = and(
    whereGoalVisible(actor, kpis),
    teamId && whereGoalWithin(actor, kpis, teamId, week),
  );
  const values = sql<WeekValue[] | null>`(
    select json_agg(json_build_object('weekStart', entry.week_start, 'value', entry.value) order by entry.week_start)
    from ${kpiValues} entry where entry.kpi_id = ${kpis.id})`;

  return readInBatches([kpis.createdAt, kpis.id], ({ key, whereAfter, order, limit }) =>
    db
      .select({
        ...pick(getTableColumns(kpis), ["name", "level", "unit", "target", "threshold", "direction"]),
        key,
        goal: selectOwner(kpis),
        lead: users.name,
        values,
      })
      .from(kpis)
      .innerJoin(users, eq(users.id, kpis.leadId))
      .where(and(whereExported, whereAfter))
      .orderBy(order)
      .limit(limit),
  );
}

/** Writes one row for each weekly value, and one for a KPI that has none. */
export function encodeKpis(
  db: Database,
  actor: Actor,
  filter: KpiExportFilter,
  week: WeekStart,
): AsyncGenerator<Buffer> {
  async function* generateRecords() {
    for await (const rows of readKpis(db, actor, filter, week)) {
      yield rows.flatMap(({ goal, values, ...row }) => {
        const kpi = { ...row, owner: describeOwner(actor, goal).ownerName };
        if (!values) return [kpi];
        return values.map((entry) => ({
          ...kpi,
          ...entry,
          underperforming: isUnderperforming(kpi, entry.value) ? "yes" : "no",
        }));
      });
    }
  }
  return encodeCsv(t("export.headings.kpis", { returnObjects: true }), generateRecords());
}
