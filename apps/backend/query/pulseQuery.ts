import type { PulseTrend } from "@quarterbeat/contract/dashboard";
import type { CompanyId, QuestionId } from "@quarterbeat/domain/ids";
import { type PulseAverage, type PulseTotals, pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { addWeeks, type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { personTallies, pulseTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, between, eq, lte, not, type SQL, sql } from "drizzle-orm";
import { groupBy, sumBy } from "es-toolkit";

import type { Actor } from "../access/actor";
import { whereMeasuresVisible } from "../access/people";
import { type CompanyWeek, whereTallyOf } from "../feature/tally/recountWeek";
import type { Database } from "../infra/database/database";
import { total } from "./itemCounts";
import { isSameWeek } from "./reportFacts";
import { indexByScope, type Scope, whereInScope } from "./talliedWeek";

export type Weeks = { first: WeekStart; last: WeekStart };

/** The average of some tallies of one scope and week, as one viewer may see it. */
export type ShowAverage = (tallies: PulseTotals[], scope: Scope, week: WeekStart) => PulseAverage;

const TREND_WEEKS = 13;

export function trendUpTo(last: WeekStart): Weeks {
  return { first: addWeeks(last, 1 - TREND_WEEKS), last };
}

/** An entry for each week of the trend, also for those without a row. */
export function toTrend<Row extends { weekStart: WeekStart }>(
  last: WeekStart,
  rows: Row[],
  show: (rows: Row[], week: WeekStart) => PulseAverage,
): PulseTrend {
  const byWeek = groupBy(rows, (row): string => row.weekStart);
  return weekRange(trendUpTo(last).first, last).map((weekStart) => ({
    weekStart,
    ...show(byWeek[weekStart] ?? [], weekStart),
  }));
}

/** Reads the pulse tallies, which the caller has brought up to date. */
export function makePulseQuery(db: Database) {
  /** When each team had someone whose answers the actor may not see, whether or not they gave any. */
  function listUnseenSpans(actor: Actor, scope: Scope, { first, last }: Weeks) {
    const { companyId, userId, teamId, firstWeek } = reportingSpans;
    // A newcomer's tap can count for the week before they joined.
    const weekBefore = isSameWeek(personTallies, { companyId, userId, weekStart: sql`${firstWeek} - 7` });
    const firstCounted = sql`coalesce((
      select ${personTallies.weekStart} from ${personTallies} where ${weekBefore} and ${personTallies.teamId} = ${teamId}
    ), ${firstWeek})`;
    return db
      .select({
        teamId: reportingSpans.teamId,
        first: sql<WeekStart>`min(case when ${firstWeek} <= ${first} then ${first} else ${firstCounted} end)`,
        last: sql<WeekStart>`least(${reportingSpans.lastWeek}, ${last})`,
      })
      .from(reportingSpans)
      .innerJoin(
        members,
        and(eq(members.companyId, actor.companyId), eq(members.userId, reportingSpans.userId)),
      )
      .where(
        and(
          eq(reportingSpans.companyId, actor.companyId),
          whereInScope(reportingSpans.teamId, scope),
          sql`coalesce(${reportingSpans.lastWeek}, 'infinity') >= ${first}`,
          lte(firstWeek, addWeeks(last, 1)),
          not(whereMeasuresVisible(actor, members)),
        ),
      )
      .groupBy(teamId, reportingSpans.lastWeek);
  }

  return {
    /** Good for any part of `scope`, in any of `weeks`. */
    async averagesFor(actor: Actor, scope: Scope, weeks: Weeks): Promise<ShowAverage> {
      const unseenIn = indexByScope(actor.role === "admin" ? [] : await listUnseenSpans(actor, scope, weeks));
      return (tallies, part, week) =>
        pulseAverage(
          { answers: sumBy(tallies, ({ answers }) => answers), stars: sumBy(tallies, ({ stars }) => stars) },
          !unseenIn(part).some(({ first, last }) => first <= week && week <= last),
        );
    },

    listByTeam(week: CompanyWeek, questionId: QuestionId | SQL, scope: Scope) {
      return db
        .select({ teamId: pulseTallies.teamId, answers: pulseTallies.answers, stars: pulseTallies.stars })
        .from(pulseTallies)
        .where(
          and(
            whereTallyOf(pulseTallies, week),
            eq(pulseTallies.questionId, questionId),
            whereInScope(pulseTallies.teamId, scope),
          ),
        );
    },

    listByWeek(companyId: CompanyId, questionId: QuestionId | SQL, scope: Scope, { first, last }: Weeks) {
      return db
        .select({
          weekStart: pulseTallies.weekStart,
          answers: total(pulseTallies.answers),
          stars: total(pulseTallies.stars),
        })
        .from(pulseTallies)
        .where(
          and(
            eq(pulseTallies.companyId, companyId),
            between(pulseTallies.weekStart, first, last),
            eq(pulseTallies.questionId, questionId),
            whereInScope(pulseTallies.teamId, scope),
          ),
        )
        .groupBy(pulseTallies.weekStart);
    },
  };
}
