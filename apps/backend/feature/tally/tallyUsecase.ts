import type { CompanyId } from "@quarterbeat/domain/ids";
import { addWeeks, type WeekStart, weekAt, weekRange } from "@quarterbeat/domain/time/week";
import { minBy } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeSharedTurns } from "../../lib/sharedTurns";
import { recountWeek } from "./recountWeek";
import { makeTagTallyRepository } from "./tagTallyRepository";
import { makeTallyRepository } from "./tallyRepository";

const FIRST_TIMEZONE = "Pacific/Kiritimati";

// One for the process, so that readers who wait for a count hold one connection between them.
const inTurn = makeSharedTurns<CompanyId>();

/**
 * Writers only mark a person's weeks as stale. Whoever reads next counts those again first, so the
 * tallies are right without any job, and nothing that a writer touches is shared.
 */
export function makeTallyUsecase({
  db,
  transaction,
  clock,
}: Pick<Dependencies, "db" | "transaction" | "clock">) {
  const tallies = makeTallyRepository(db);

  /** The last week that has begun anywhere. Later ones have no tallies. */
  const newestWeek = (): WeekStart => weekAt(clock.now(), FIRST_TIMEZONE);

  /** Marks the weeks that have begun since the last count, and gives the last week to count. */
  async function openNewWeeks(companyId: CompanyId, counted: WeekStart | undefined): Promise<WeekStart> {
    const newest = newestWeek();
    if (counted && counted >= newest) return counted;
    if (counted) await tallies.markEveryoneStale(companyId, addWeeks(counted, 1));
    else await tallies.markCompanyStale(companyId);
    await tallies.saveLastWeek(companyId, newest);
    return newest;
  }

  async function recount(companyId: CompanyId): Promise<void> {
    const last = await openNewWeeks(companyId, await tallies.lock(companyId));
    const stale = await tallies.takeStale(companyId);
    const first = minBy(stale, ({ firstWeek }) => Date.parse(firstWeek))?.firstWeek ?? last;
    for (const weekStart of weekRange(first, last)) {
      const userIds = stale
        .filter(({ firstWeek, lastWeek }) => firstWeek <= weekStart && weekStart <= (lastWeek ?? last))
        .map(({ userId }) => userId);
      if (userIds.length > 0) await recountWeek(db, { companyId, weekStart }, [...new Set(userIds)]);
    }
  }

  async function catchUp(companyId: CompanyId): Promise<void> {
    if (await tallies.isBehind(companyId, newestWeek()))
      await inTurn(companyId, () => transaction(() => recount(companyId)));
  }

  return {
    /** Afterwards the tallies hold every write that had committed. Call it outside any transaction. */
    catchUp,

    async catchUpEverywhere(): Promise<void> {
      for (const companyId of await tallies.listBehind(newestWeek())) await catchUp(companyId);
    },

    /** Counts a company's whole history again, as after rows were written past the use cases. */
    rebuild(companyId: CompanyId): Promise<void> {
      return transaction(async () => {
        await tallies.lock(companyId);
        await tallies.clear(companyId);
        await recount(companyId);
        await makeTagTallyRepository(db).rebuildRows(companyId);
      });
    },
  };
}
