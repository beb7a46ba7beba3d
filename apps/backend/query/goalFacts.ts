import type { KeyResult } from "@quarterbeat/contract/keyResult";
import type { Kpi } from "@quarterbeat/contract/kpi";
import type { ObjectiveMovement } from "@quarterbeat/contract/objective";
import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import { paceCutoffs, paceOf, shareGoneBy } from "@quarterbeat/domain/goal/pace";
import type { TeamId } from "@quarterbeat/domain/ids";
import { referenceDay } from "@quarterbeat/domain/item/item";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { quarterDates, quarterOf } from "@quarterbeat/domain/time/quarter";
import { addWeeks, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { kpis } from "@quarterbeat/drizzle/kpiSchema";
import { and, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import type { Dependencies } from "../dependencies";
import { byLevel } from "./goalOrder";
import { describeOwner, selectOwner, whereGoalOfTeams, whereGoalVisible } from "./goalOwner";
import { quarterTimeFor, selectKeyResults, toKeyResultView } from "./keyResultQuery";
import { selectKpis, toKpiView, whereUnderperforming } from "./kpiQuery";
import { endOf, measuredProgress, whereExisted } from "./objectiveProgress";

type Company = Pick<Actor, "companyId" | "quarterStartMonth">;

/** One week of some teams and their people, or with null of the whole company. */
export type GoalScope = { teamIds: readonly TeamId[] | null; week: WeekStart };

function whereInScope(
  { companyId, quarterStartMonth }: Company,
  { teamIds, week }: GoalScope,
): SQL | undefined {
  return and(
    eq(objectives.companyId, companyId),
    eq(objectives.quarter, quarterOf(week, quarterStartMonth)),
    whereExisted(endOf(week, quarterStartMonth)),
    whereGoalOfTeams(objectives, teamIds, week),
  );
}

/** What the Dashboard and the weekly report say about goals. Lists hold only what the actor can see. */
export function makeGoalFacts({ db, clock }: Pick<Dependencies, "db" | "clock">) {
  return {
    /** The company's objectives first, then teams', then people's. */
    async listMovement(
      actor: Actor,
      scope: GoalScope,
      levels: GoalLevel[],
      limit: number,
    ): Promise<ObjectiveMovement[]> {
      const { quarterStartMonth: startMonth, timezone } = actor;
      const { week, place } = endOf(scope.week, startMonth);
      const rows = await db
        .select({
          id: objectives.id,
          title: objectives.title,
          calls: objectives.calls,
          lastCheckInAt: objectives.lastCheckInAt,
          goal: selectOwner(objectives),
          after: measuredProgress({ week, place }),
          before: measuredProgress({ week: addWeeks(week, -1), place: place - 1 }),
        })
        .from(objectives)
        .where(
          and(
            whereInScope(actor, scope),
            inArray(objectives.level, levels),
            whereGoalVisible(actor, objectives),
          ),
        )
        .orderBy(byLevel(objectives).columns)
        .limit(limit);
      const day = referenceDay(week, dateAt(clock.now(), timezone));
      const shareGone = shareGoneBy(day, quarterDates(quarterOf(week, startMonth), startMonth));
      return rows.map(({ id, title, calls, lastCheckInAt, goal, after, before }) => {
        // Only the latest calls are at hand, and they say nothing of the weeks before they were made.
        const callsHeld = lastCheckInAt !== null && weekAt(lastCheckInAt, timezone) <= week;
        return {
          id,
          title,
          level: goal.level,
          ownerName: describeOwner(actor, goal).ownerName,
          progress: after ?? 0,
          change: (after ?? 0) - (before ?? 0),
          shareGone,
          pace: after === null ? null : paceOf(after, shareGone, callsHeld ? calls : []),
        };
      });
    },

    /** Open key results of the week's quarter that are off track or stale now, least progress first. */
    async listKeyResultsInTrouble(actor: Actor, scope: GoalScope, limit: number): Promise<KeyResult[]> {
      const quarter = quarterOf(scope.week, actor.quarterStartMonth);
      const time = quarterTimeFor(actor, quarter, clock.now());
      const rows = await selectKeyResults(db)
        .where(
          and(
            eq(keyResults.companyId, actor.companyId),
            eq(keyResults.quarter, quarter),
            sql`(coalesce(${keyResults.call} = 'off_track', ${keyResults.progress} < ${paceCutoffs(time.shareGone).off_track})
              or coalesce(${keyResults.lastCheckInAt}, ${keyResults.createdAt}) < ${time.staleBefore})`,
            isNull(objectives.closedAt),
            whereInScope(actor, scope),
            whereGoalVisible(actor, objectives),
          ),
        )
        .orderBy(keyResults.progress, keyResults.id)
        .limit(limit);
      return rows.map((row) => toKeyResultView(actor, row, time));
    },

    /** KPIs whose latest value up to that week is on the wrong side of the threshold. */
    async listRedKpis(actor: Actor, { teamIds, week }: GoalScope, limit: number): Promise<Kpi[]> {
      const rows = await selectKpis(db, week)
        .where(
          and(
            whereGoalOfTeams(kpis, teamIds, week),
            whereGoalVisible(actor, kpis),
            whereUnderperforming(week),
          ),
        )
        .orderBy(byLevel(kpis).columns)
        .limit(limit);
      return rows.map((row) => toKpiView(actor, row));
    },
  };
}
