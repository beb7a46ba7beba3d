import type { KeyResult, KeyResultFilter, WeekKeyResult } from "@quarterbeat/contract/keyResult";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { KeyResultId, TeamId } from "@quarterbeat/domain/ids";
import { type Quarter, quarterOf } from "@quarterbeat/domain/time/quarter";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { checkIns, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { and, desc, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { isAnyOf } from "../../infra/database/conditions";
import { mapPage, PAGE_SIZE, toPage } from "../../lib/paging";
import { byLevel } from "../../query/goalOrder";
import { whereGoalOfTeams, whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import {
  type KeyResultRow,
  quarterTimeFor,
  selectKeyResults,
  toKeyResultView,
} from "../../query/keyResultQuery";
import { endOf } from "../../query/objectiveProgress";
import { whereContains } from "../../query/whereContains";

const order = byLevel(objectives, keyResults);

export function makeKeyResultReader({ db, clock }: Dependencies) {
  const selectOne = selectKeyResults(db)
    .where(eq(keyResults.id, sql.placeholder("id")))
    .prepare("key_result_view");

  async function readPage(
    actor: Actor,
    quarter: Quarter,
    where: SQL | undefined,
    { cursor }: PageQuery,
  ): Promise<Page<KeyResultRow>> {
    const rows = await selectKeyResults(db)
      .where(
        and(
          eq(keyResults.companyId, actor.companyId),
          eq(keyResults.quarter, quarter),
          eq(objectives.quarter, quarter),
          where,
          whereGoalVisible(actor, objectives),
          order.whereAfter(cursor),
        ),
      )
      .orderBy(order.columns)
      .limit(PAGE_SIZE + 1);
    return toPage(rows, (row) => [row.goal.level, row.createdAt, row.id]);
  }

  async function readValuesIn(week: WeekStart, ids: KeyResultId[]): Promise<Map<KeyResultId, number>> {
    const lastOfWeek = await db
      .selectDistinctOn([checkIns.keyResultId], { id: checkIns.keyResultId, value: checkIns.value })
      .from(checkIns)
      .where(and(isAnyOf(checkIns.keyResultId, ids), eq(checkIns.weekStart, week)))
      .orderBy(checkIns.keyResultId, desc(checkIns.at), desc(checkIns.arrival));
    return new Map(lastOfWeek.map(({ id, value }) => [id, value]));
  }

  return {
    /** For the response to a write that has checked access. */
    async getUnchecked(actor: Actor, id: KeyResultId): Promise<KeyResult> {
      const row = orNotFound((await selectOne.execute({ id }))[0]);
      return toKeyResultView(actor, row, quarterTimeFor(actor, row.quarter, clock.now()));
    },

    /** Those of open objectives. */
    async list(
      actor: Actor,
      { quarter, ownerId, teamId, q, cursor }: KeyResultFilter,
    ): Promise<Page<KeyResult>> {
      const time = quarterTimeFor(actor, quarter, clock.now());
      const where = and(
        isNull(objectives.closedAt),
        ownerId && eq(keyResults.ownerId, ownerId),
        teamId && whereGoalWithin(actor, objectives, teamId, weekAt(clock.now(), actor.timezone)),
        whereContains(q, keyResults.title),
      );
      return mapPage(await readPage(actor, quarter, where, { cursor }), (row) =>
        toKeyResultView(actor, row, time),
      );
    },

    /** Those of a team and its people that were running in a week, with what the week did to each. */
    async listForWeek(
      actor: Actor,
      teamId: TeamId,
      week: WeekStart,
      query: PageQuery,
    ): Promise<Page<WeekKeyResult>> {
      const quarter = quarterOf(week, actor.quarterStartMonth);
      const time = quarterTimeFor(actor, quarter, clock.now());
      const { place } = endOf(week, actor.quarterStartMonth);
      const where = and(
        whereGoalOfTeams(objectives, [getVisibleTeam(actor, teamId).id], week),
        sql`${keyResults.progressByWeek}[${place}] is not null and coalesce(${objectives.closedAt}, 'infinity') >= ${week}`,
      );
      const page = await readPage(actor, quarter, where, query);
      const values = await readValuesIn(
        week,
        page.data.map(({ id }) => id),
      );
      return mapPage(page, (row) => {
        const progress = row.progressByWeek[place - 1] ?? 0;
        const change = progress - (row.progressByWeek[place - 2] ?? 0);
        return {
          ...toKeyResultView(actor, row, time),
          week: { value: values.get(row.id) ?? null, progress, change },
        };
      });
    },
  };
}

export type KeyResultReader = ReturnType<typeof makeKeyResultReader>;
