import type { Concern, DashboardFilter } from "@quarterbeat/contract/dashboard";
import { MOST_CONCERNS, rankConcerns } from "@quarterbeat/domain/health/attention";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeGoalFacts } from "../../query/goalFacts";
import { makeOpenTalliedWeek } from "../../query/talliedWeek";
import { chooseView } from "./chooseView";
import { makeConcernRepository } from "./concernRepository";
import { type KeyResultInTrouble, listPastKeyResultsInTrouble } from "./pastKeyResults";

function toConcern({ id, objectiveId, title, progress, shareGone, pace }: KeyResultInTrouble): Concern {
  return {
    reason: pace === "off_track" ? "offTrack" : "stale",
    keyResult: { id, objectiveId, title, progress, shareGone },
  };
}

export function makeAttentionUsecase(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const concerns = makeConcernRepository(db);
  const goals = makeGoalFacts(dependencies);
  const openWeek = makeOpenTalliedWeek(dependencies);

  return {
    async list(actor: Actor, filter: DashboardFilter): Promise<Concern[]> {
      const { week, scope, isClosed } = chooseView(actor, filter, clock.now());
      const tallied = await openWeek(actor.companyId, week);
      const goalScope = { teamIds: scope, week };
      const [kpis, keyResults, ...aboutPeople] = await Promise.all([
        goals.listRedKpis(actor, goalScope, MOST_CONCERNS),
        isClosed
          ? listPastKeyResultsInTrouble(db, actor, goalScope, MOST_CONCERNS)
          : goals.listKeyResultsInTrouble(actor, goalScope, MOST_CONCERNS),
        concerns.listFallsInHappiness(actor, tallied, scope, isClosed),
        concerns.listOldProblems(actor, tallied, scope),
        concerns.listMissedReports(actor, tallied, scope),
      ]);
      return rankConcerns([
        ...kpis.map((kpi): Concern => ({ reason: "redKpi", kpi })),
        ...keyResults.map(toConcern),
        ...aboutPeople.flat(),
      ]);
    },
  };
}

export type AttentionUsecase = ReturnType<typeof makeAttentionUsecase>;
