import type { KeyResult } from "@quarterbeat/contract/keyResult";
import { type Pace, paceCutoffs, paceOf, quarterTime } from "@quarterbeat/domain/goal/pace";
import { toInstant } from "@quarterbeat/domain/time/instant";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { sundayOf } from "@quarterbeat/domain/time/week";
import { checkIns, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { and, eq, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import type { GoalScope } from "../../query/goalFacts";
import { whereGoalOfTeams, whereGoalVisible } from "../../query/goalOwner";
import { endOf } from "../../query/objectiveProgress";

export type KeyResultInTrouble = Pick<
  KeyResult,
  "id" | "objectiveId" | "title" | "progress" | "shareGone" | "pace"
>;

/** Key results that were off track or stale when a closed week ended, least progress first. */
export async function listPastKeyResultsInTrouble(
  db: Database,
  actor: Actor,
  { teamIds, week }: GoalScope,
  limit: number,
): Promise<KeyResultInTrouble[]> {
  const { companyId, quarterStartMonth } = actor;
  const quarter = quarterOf(week, quarterStartMonth);
  const { shareGone, staleBefore } = quarterTime(
    quarter,
    quarterStartMonth,
    toInstant(sundayOf(week)),
    "UTC",
  );
  const progress = sql<number>`${keyResults.progressByWeek}[${endOf(week, quarterStartMonth).place}]`;

  // Sorted before anything is joined, so that only the first few need their objective and check-ins read.
  const ranked = db
    .select({
      id: keyResults.id,
      objectiveId: keyResults.objectiveId,
      firstWeek: keyResults.firstWeek,
      title: keyResults.title,
      progress: progress.as("progress"),
    })
    .from(keyResults)
    .where(
      and(
        eq(keyResults.companyId, companyId),
        eq(keyResults.quarter, quarter),
        sql`${progress} is not null`,
        teamIds
          ? sql`${keyResults.objectiveId} in (select ${objectives.id} from ${objectives} where ${objectives.quarter} = ${quarter} and ${objectives.companyId} = ${companyId} and ${whereGoalOfTeams(objectives, teamIds, week)})`
          : undefined,
      ),
    )
    .orderBy(progress, keyResults.id)
    .as("ranked");
  const latest = sql`(
    select call, week_start from ${checkIns} where key_result_id = ${ranked.id} and week_start <= ${week}
    order by at desc, arrival desc limit 1) latest`;
  const rows = await db
    .select({
      id: ranked.id,
      objectiveId: ranked.objectiveId,
      title: ranked.title,
      progress: ranked.progress,
      call: sql<Pace | null>`latest.call`,
    })
    .from(ranked)
    .innerJoin(objectives, eq(objectives.id, ranked.objectiveId))
    .leftJoinLateral(latest, sql`true`)
    .where(
      and(
        whereGoalVisible(actor, objectives),
        sql`coalesce(${objectives.closedAt}::date, 'infinity') > ${sundayOf(week)}`,
        sql`(coalesce(latest.call = 'off_track', ${ranked.progress} < ${paceCutoffs(shareGone).off_track})
          or ${staleBefore !== null} and coalesce(latest.week_start, ${ranked.firstWeek}) < ${week})`,
      ),
    )
    .orderBy(sql`${ranked.progress}`, ranked.id)
    .limit(limit);
  return rows.map(({ call, ...row }) => ({
    ...row,
    shareGone,
    pace: paceOf(row.progress, shareGone, [call]),
  }));
}
