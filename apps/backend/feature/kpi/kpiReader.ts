import { weekStartSchema } from "@quarterbeat/contract/fields";
import type { Kpi, KpiFilter, KpiValue } from "@quarterbeat/contract/kpi";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { KpiId } from "@quarterbeat/domain/ids";
import { weekAt, weekOf } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { kpis, kpiValues } from "@quarterbeat/drizzle/kpiSchema";
import { and, desc, eq, lt, or } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { mapPage, PAGE_SIZE, readCursor, toPage } from "../../lib/paging";
import { byLevel } from "../../query/goalOrder";
import { whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import { selectKpis, toKpiView, whereUnderperforming } from "../../query/kpiQuery";
import { personColumns } from "../../query/personColumns";

const order = byLevel(kpis);

export function makeKpiReader({ db, clock }: Dependencies) {
  async function get(actor: Actor, id: KpiId): Promise<Kpi> {
    const [row] = await selectKpis(db).where(and(eq(kpis.id, id), whereGoalVisible(actor, kpis)));
    return toKpiView(actor, orNotFound(row));
  }

  return {
    get,

    async list(actor: Actor, { userId, teamId, only, cursor }: KpiFilter): Promise<Page<Kpi>> {
      const rows = await selectKpis(db)
        .where(
          and(
            userId && or(eq(kpis.leadId, userId), eq(kpis.userId, userId)),
            teamId && whereGoalWithin(actor, kpis, teamId, weekAt(clock.now(), actor.timezone)),
            only && whereUnderperforming(),
            whereGoalVisible(actor, kpis),
            order.whereAfter(cursor),
          ),
        )
        .orderBy(order.columns)
        .limit(PAGE_SIZE + 1);
      const page = toPage(rows, (row) => [row.goal.level, row.createdAt, row.id]);
      return mapPage(page, (row) => toKpiView(actor, row));
    },

    /** The latest week first. */
    async listValues(actor: Actor, id: KpiId, { cursor }: PageQuery): Promise<Page<KpiValue>> {
      await get(actor, id);
      const { weekStart, value, at } = kpiValues;
      const last = readCursor(cursor, weekStartSchema);
      const rows = await db
        .select({ weekStart, value, at, author: personColumns })
        .from(kpiValues)
        .innerJoin(users, eq(users.id, kpiValues.authorId))
        .where(and(eq(kpiValues.kpiId, id), last ? lt(weekStart, weekOf(last)) : undefined))
        .orderBy(desc(weekStart))
        .limit(PAGE_SIZE + 1);
      return toPage(rows, (row) => row.weekStart);
    },
  };
}

export type KpiReader = ReturnType<typeof makeKpiReader>;
