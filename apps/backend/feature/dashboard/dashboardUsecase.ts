import type { Dashboard, DashboardFilter } from "@quarterbeat/contract/dashboard";
import { addWeeks } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeGoalFacts } from "../../query/goalFacts";
import { selectHappinessQuestionId } from "../../query/happinessQuestion";
import { makeHealthQuery } from "../../query/healthQuery";
import { makePulseQuery, toTrend, trendUpTo } from "../../query/pulseQuery";
import { compareTeams } from "../../query/sideBySide";
import { makeTallyUsecase } from "../tally/tallyUsecase";
import { chooseView } from "./chooseView";

export const MOST_RED_KPIS = 20;

export function makeDashboardUsecase(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const tallies = makeTallyUsecase(dependencies);
  const health = makeHealthQuery(dependencies);
  const pulse = makePulseQuery(db);
  const goals = makeGoalFacts(dependencies);

  return {
    async read(actor: Actor, filter: DashboardFilter): Promise<Dashboard> {
      const { companyId } = actor;
      const { week, scope, isClosed } = chooseView(actor, filter, clock.now());
      const caughtUp = tallies.catchUp(companyId);
      const averages = caughtUp.then(() => pulse.averagesFor(actor, scope, trendUpTo(week)));
      const [thisWeek, lastWeek, showAverage, stars, redKpis] = await Promise.all([
        health.read(actor, week, { scope, averages, caughtUp }),
        health.read(actor, addWeeks(week, -1), { scope, averages, caughtUp, byTeam: false }),
        averages,
        caughtUp.then(() =>
          pulse.listByWeek(companyId, selectHappinessQuestionId(companyId), scope, trendUpTo(week)),
        ),
        goals.listRedKpis(actor, { teamIds: scope, week }, MOST_RED_KPIS),
      ]);

      const { score, parts, ...facts } = thisWeek.of(undefined);
      const lastWeekScore = lastWeek.of(undefined).score;
      const change = isClosed && score !== null && lastWeekScore !== null ? score - lastWeekScore : null;
      return {
        weekStart: week,
        health: { score, parts, weights: thisWeek.weights, soFar: !isClosed, lastWeekScore, change },
        ...facts,
        happinessTrend: toTrend(week, stars, (rows, weekStart) => showAverage(rows, null, weekStart)),
        ...compareTeams(actor, { teamId: filter.teamId, week }, thisWeek.of, (team) => team.score),
        redKpis,
      };
    },
  };
}

export type DashboardUsecase = ReturnType<typeof makeDashboardUsecase>;
