import type { HealthSummary } from "@quarterbeat/contract/weeklyReport";
import { addWeeks } from "@quarterbeat/domain/time/week";

import type { Dependencies } from "../../dependencies";
import { makeHealthQuery } from "../../query/healthQuery";
import { makePulseQuery } from "../../query/pulseQuery";
import type { ReportScope } from "./reportScope";

/** Checks no role. Call it outside a transaction. */
type ReadHealthSummary = (scope: ReportScope) => Promise<HealthSummary>;

export function makeReadHealthSummary(dependencies: Dependencies): ReadHealthSummary {
  const healthQuery = makeHealthQuery(dependencies);
  const pulseQuery = makePulseQuery(dependencies.db);

  return async ({ reader, week, teamIds: scope }) => {
    const lastWeek = addWeeks(week, -1);
    const averages = pulseQuery.averagesFor(reader, scope, { first: lastWeek, last: week });
    const options = { scope, averages, byTeam: false };
    const [current, previous] = await Promise.all([
      healthQuery.read(reader, week, options),
      healthQuery.read(reader, lastWeek, options),
    ]);
    const { score, happiness } = current.of(undefined);
    return { score, lastWeekScore: previous.of(undefined).score, happiness };
  };
}
