import {
  isStillUseful,
  lastTurn,
  minutesBetween,
  periodOf,
  SLOT_MINUTES,
  wallClockAt,
} from "@quarterbeat/domain/reminder/schedule";
import { addTime, DAY, HOUR, MINUTE } from "@quarterbeat/domain/time/instant";

import type { Dependencies } from "../../dependencies";
import { makePlanRepository, type Turn } from "./planRepository";

/** A newcomer is left in peace for this long, except about the due dates that they have set. */
const SETTLING_IN = 4 * HOUR;

/** It looks at the few slots and zones in use, and at people only when one of those has come round. */
export function makePlanner({ db, clock }: Dependencies) {
  const plans = makePlanRepository(db);

  /** Queues the mail whose time came in the last so many milliseconds. True if there was any. */
  async function plan(lookBack: number): Promise<boolean> {
    const now = clock.now();
    const slots = await plans.listSlotsInUse();
    const turns: Turn[] = [];
    for (const timezone of await plans.listZonesInUse()) {
      const wallClock = wallClockAt(now, timezone);
      // Across a clock change this is an hour more or less than the time that has passed.
      const minutesBack = minutesBetween(wallClockAt(addTime(now, -lookBack), timezone), wallClock);
      for (const slot of slots) {
        const turn = lastTurn(slot, wallClock);
        const minutesAgo = minutesBetween(turn, wallClock);
        if (minutesAgo >= minutesBack) continue;
        const period = periodOf(slot.kind, turn.date);
        if (!isStillUseful(slot.kind, period, wallClock.date)) continue;
        const joinedBefore =
          slot.kind === "deadline" ? now : addTime(now, -minutesAgo * MINUTE - SETTLING_IN);
        turns.push({ ...slot, timezone, period, joinedBefore });
      }
    }
    return turns.length > 0 && (await plans.addMails(turns, now)) > 0;
  }

  return {
    planDue: (): Promise<boolean> => plan(SLOT_MINUTES * MINUTE),
    /** Finds what downtime, a new schedule or a move to another time zone has passed over. */
    planMissed: (): Promise<boolean> => plan(7 * DAY),
  };
}
