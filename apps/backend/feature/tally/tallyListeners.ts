import { isDeepStrictEqual } from "node:util";

import { TALLIES_TOPIC } from "@quarterbeat/contract/health";
import { dueDateIn, isOutstanding, lifeIn, showsIn } from "@quarterbeat/domain/item/item";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { weekPlacement } from "../../access/weeks";
import type { ActivityListeners } from "../../activity";
import type { Dependencies } from "../../dependencies";
import type { StoredItem } from "../item/itemRepository";
import type { ItemChange } from "../item/itemWriter";
import { makeTagTallyRepository } from "./tagTallyRepository";
import { makeTallyRepository, type StaleWeeks } from "./tallyRepository";

/** All that a week's tallies take from an item. */
function countedIn(item: StoredItem | null, week: WeekStart): unknown[] {
  if (!item || item.deletedAt || item.unassigned || !showsIn(item, week)) return [];
  const shown = lifeIn(item, week);
  const { userId, teamId, writtenInPrivate, kind, status } = shown;
  return [userId, teamId, writtenInPrivate, kind, status, isOutstanding(shown), dueDateIn(item, week)];
}

/** Finishing a plan that is a year old leaves that year as it was, and a new text changes no week. */
function staleAfter({ before, after }: ItemChange): StaleWeeks[] {
  const versions = before ? [before, after] : [after];
  const firstWeek = versions
    .flatMap((item) => [item.weekStart, item.lastWeek, ...item.earlierDueDates.map((due) => due.changedIn)])
    .filter((week) => week !== null)
    .sort()
    .find((week) => !isDeepStrictEqual(countedIn(before, week), countedIn(after, week)));
  const userIds = new Set(versions.map((item) => item.userId));
  return firstWeek ? [...userIds].map((userId) => ({ companyId: after.companyId, userId, firstWeek })) : [];
}

export function makeTallyListeners({ db, announce }: Dependencies): ActivityListeners {
  const tallies = makeTallyRepository(db);
  const tagTallies = makeTagTallyRepository(db);

  function mark({ companyId, userId }: Actor, firstWeek: WeekStart, lastWeek: WeekStart): Promise<void> {
    return tallies.markStale([{ companyId, userId, firstWeek, lastWeek }]);
  }

  return {
    async itemsChanged(changes) {
      await tagTallies.recordChanges(changes);
      const stale = changes.flatMap(staleAfter);
      if (stale.length === 0) return;
      await tallies.markStale(stale);
      const onePerTeam = new Map(changes.map(({ after }) => [after.teamId, after]));
      for (const item of onePerTeam.values()) await announce(item.companyId, [TALLIES_TOPIC], item);
    },

    async weekSubmitted({ actor, week }) {
      await mark(actor, week, week);
      await announce(actor.companyId, [TALLIES_TOPIC], weekPlacement(actor, null));
    },

    // The week after holds the answer too, to compare with its own.
    pulseAnswered: ({ actor, week }) => mark(actor, week, addWeeks(week, 1)),

    async reportingChanged({ companyId, userIds, fromWeek }) {
      await tallies.markStale(userIds.map((userId) => ({ companyId, userId, firstWeek: fromWeek })));
      await tallies.markNewcomersStale(companyId, userIds, fromWeek);
    },

    accountDeleted: ({ userId }) => tallies.markPersonStale(userId),
  };
}
