import type { ReportTotals } from "@quarterbeat/contract/weeklyReport";
import type { TeamId } from "@quarterbeat/domain/ids";
import { itemTallies, teamTallies } from "@quarterbeat/drizzle/tallySchema";
import { and } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { Database } from "../../infra/database/database";
import { total } from "../../query/itemCounts";
import { indexByScope, type Scope } from "../../query/talliedWeek";
import { whereTallyOf } from "../tally/recountWeek";
import { type ReportScope, whereTeamIn, whereWrittenIn } from "./reportScope";

type TotalsOf = (part: Scope) => ReportTotals;

/** One read gives the totals of any part of the scope. Hidden teams and items count nowhere. */
export async function readTotals(db: Database, scope: ReportScope): Promise<TotalsOf> {
  const week = { companyId: scope.reader.companyId, weekStart: scope.week };
  const [reports, work] = await Promise.all([
    db
      .select({
        teamId: teamTallies.teamId,
        expected: total(teamTallies.expected),
        submitted: total(teamTallies.submitted),
      })
      .from(teamTallies)
      .where(and(whereTallyOf(teamTallies, week), whereTeamIn(scope, teamTallies.teamId)))
      .groupBy(teamTallies.teamId),
    db
      .select({
        teamId: itemTallies.teamId,
        itemCount: total(itemTallies.itemCount),
        plans: total(itemTallies.plans),
        plansDone: total(itemTallies.plansDone),
        problems: total(itemTallies.problems),
      })
      .from(itemTallies)
      .where(and(whereTallyOf(itemTallies, week), whereWrittenIn(scope, itemTallies)))
      .groupBy(itemTallies.teamId),
  ]);
  const rowsIn = indexByScope<Partial<ReportTotals> & { teamId: TeamId }>([...reports, ...work]);

  return (part) => {
    const rows = rowsIn(part);
    const sum = (name: keyof ReportTotals): number => sumBy(rows, (row) => row[name] ?? 0);
    return {
      expected: sum("expected"),
      submitted: sum("submitted"),
      itemCount: sum("itemCount"),
      plans: sum("plans"),
      plansDone: sum("plansDone"),
      problems: sum("problems"),
    };
  };
}
