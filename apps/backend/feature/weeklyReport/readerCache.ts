import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { MINUTE } from "@quarterbeat/domain/time/instant";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { LRUCache } from "lru-cache";

import type { Actor } from "../../access/actor";

type Load<Value> = (reader: Actor, week: WeekStart) => Promise<Value>;
type ReaderCache<Value> = { get: Load<Value>; clear(): void };

/** Memoizes `load` by week and by the reader's permissions. A new team tree invalidates an entry. */
export function makeReaderCache<Value>(load: Load<Value>): ReaderCache<Value> {
  const cache = new LRUCache<string, { tree: TeamTree; value: Promise<Value> }>({ max: 40, ttl: MINUTE });
  return {
    get(reader, week) {
      const { companyId, userId, role, homeTeamId, teams, observerTeamIds, timezone, tree } = reader;
      const key = JSON.stringify([
        week,
        companyId,
        userId,
        role,
        homeTeamId,
        teams,
        observerTeamIds,
        timezone,
      ]);
      const cached = cache.get(key);
      if (cached?.tree === tree) return cached.value;
      const value = load(reader, week);
      cache.set(key, { tree, value });
      value.catch(() => cache.delete(key));
      return value;
    },
    clear: () => cache.clear(),
  };
}
