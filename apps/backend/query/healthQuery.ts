import type { Health } from "@quarterbeat/contract/health";
import { scoreHealth } from "@quarterbeat/domain/health/health";
import type { HealthWeights } from "@quarterbeat/domain/health/weights";
import type { TeamId } from "@quarterbeat/domain/ids";
import { ratio } from "@quarterbeat/domain/item/measures";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { objectives } from "@quarterbeat/drizzle/goalSchema";
import { reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { teamTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, count, eq, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { Actor } from "../access/actor";
import type { Dependencies } from "../dependencies";
import { orNotFound } from "../error";
import { makeCompanyRepository } from "../feature/company/companyRepository";
import { whereTallyOf } from "../feature/tally/recountWeek";
import { whereGoalOfTeams } from "./goalOwner";
import { selectHappinessQuestionId } from "./happinessQuestion";
import { total } from "./itemCounts";
import { endOf, measuredProgress, whereExisted } from "./objectiveProgress";
import { makePulseQuery, type ShowAverage } from "./pulseQuery";
import { whereSpanCovers } from "./reportFacts";
import { indexByScope, makeOpenTalliedWeek, type Scope, type TalliedWeek, whereInScope } from "./talliedWeek";

type WeekHealth = {
  weights: HealthWeights;
  /** A team with its sub-teams, or without one all that was read. */
  of(teamId: TeamId | undefined): Health;
};

type ReadOptions = {
  scope?: Scope;
  /** False is quicker, and leaves `of` good for the whole scope only. */
  byTeam?: boolean;
  /** These two let a caller who reads several weeks do the shared work once. */
  caughtUp?: Promise<void>;
  averages?: Promise<ShowAverage>;
};

export function makeHealthQuery(dependencies: Dependencies) {
  const { db } = dependencies;
  const companies = makeCompanyRepository(db);
  const pulse = makePulseQuery(db);
  const openWeek = makeOpenTalliedWeek(dependencies);

  function listWork(week: TalliedWeek, scope: Scope, byTeam: boolean) {
    return db
      .select({
        teamId: sql<TeamId | null>`${byTeam ? teamTallies.teamId : sql`null::uuid`}`,
        expected: total(teamTallies.expected),
        submitted: total(teamTallies.submitted),
        overdue: total(week.overdue(teamTallies, teamTallies.timezone)),
        itemCount: total(teamTallies.itemCount),
        open: total(teamTallies.open),
      })
      .from(teamTallies)
      .where(and(whereTallyOf(teamTallies, week), whereInScope(teamTallies.teamId, scope)))
      .groupBy(sql`1`);
  }

  function listObjectives(
    { companyId, quarterStartMonth }: Actor,
    week: WeekStart,
    scope: Scope,
    byTeam: boolean,
  ) {
    const weekEnd = endOf(week, quarterStartMonth);
    // The offset has each objective measured first, so that only three small columns are joined and grouped.
    const measured = sql`(
      select ${objectives.teamId}, ${objectives.userId}, coalesce(${measuredProgress(weekEnd)}, 0) as progress from ${objectives}
      where ${and(
        eq(objectives.companyId, companyId),
        eq(objectives.quarter, quarterOf(week, quarterStartMonth)),
        whereExisted(weekEnd),
        whereGoalOfTeams(objectives, scope, week),
      )} offset 0) goal`;
    const teamId = byTeam ? sql`coalesce(goal.team_id, span.team_id)` : sql`null::uuid`;
    const query = db
      .select({
        teamId: sql<TeamId | null>`${teamId}`,
        count: count(sql`goal.progress`),
        progress: sql<number>`coalesce(sum(goal.progress), 0)`,
      })
      .from(measured)
      .groupBy(sql`1`);
    const spans = db
      .select({ userId: reportingSpans.userId, teamId: reportingSpans.teamId })
      .from(reportingSpans)
      .where(
        and(
          eq(reportingSpans.companyId, companyId),
          whereInScope(reportingSpans.teamId, scope),
          whereSpanCovers(week),
        ),
      )
      .as("span");
    // A left join would do, but the planner then looks up each objective's span instead of hashing them.
    return byTeam ? query.fullJoin(spans, eq(spans.userId, sql`goal.user_id`)) : query;
  }

  return {
    /** Counts hidden teams and objectives too, and checks no role. Call it outside any transaction. */
    async read(
      actor: Actor,
      weekStart: WeekStart,
      { scope = null, byTeam = true, caughtUp, averages }: ReadOptions = {},
    ): Promise<WeekHealth> {
      const { companyId, tree } = actor;
      const opening = openWeek(companyId, weekStart, caughtUp);
      const [company, showAverage, workIn, starsIn, objectivesIn] = await Promise.all([
        companies.find(companyId),
        averages ??
          opening.then(() => pulse.averagesFor(actor, scope, { first: weekStart, last: weekStart })),
        opening.then((week) => listWork(week, scope, byTeam)).then(indexByScope),
        opening
          .then((week) => pulse.listByTeam(week, selectHappinessQuestionId(companyId), scope))
          .then(indexByScope),
        listObjectives(actor, weekStart, scope, byTeam).then(indexByScope),
      ]);
      const weights = orNotFound(company).healthWeights;

      function of(teamId: TeamId | undefined): Health {
        const part = teamId ? tree.subtree(teamId) : null;
        const [work, goals] = [workIn(part), objectivesIn(part)];
        const sum = (name: Exclude<keyof (typeof work)[number], "teamId">): number =>
          sumBy(work, (row) => row[name]);
        const goalCount = sumBy(goals, (row) => row.count);
        const goalProgress = sumBy(goals, (row) => row.progress);
        const facts = {
          objectives: { count: goalCount, progress: ratio(goalProgress, goalCount) },
          happiness: showAverage(starsIn(part), part, weekStart),
          reports: { expected: sum("expected"), submitted: sum("submitted") },
          items: { count: sum("itemCount"), open: sum("open"), overdue: sum("overdue") },
        };
        return { ...facts, ...scoreHealth(facts, weights) };
      }

      return { weights, of };
    },
  };
}
