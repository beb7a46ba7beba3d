import {
  isStillUseful,
  lastTurn,
  minutesBetween,
  periodOf,
  SLOT_MINUTES,
  wallClockAt,
} from "@quarterbeat/domain/reminder/schedule";
import { addTime, DAY, HOUR, MINUTE } from "@quarterbeat/domain/time/instant";
import dayjs from "dayjs";
import timezonePlugin from "dayjs/plugin/timezone.js";
import utcPlugin from "dayjs/plugin/utc.js";

import type { Dependencies } from "../../dependencies";
import { makePlanRepository, type Turn } from "./planRepository";

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** A new member gets only deadline reminders for this long after joining. */
const GRACE_PERIOD_MS = 4 * HOUR;

/** Iterates over the slots and time zones in use, and queries members only when a slot is due. */
export function makePlanner({ db, clock }: Dependencies) {
  const plans = makePlanRepository(db);

  /** Queues the mail that became due in the last `windowMs`. Returns true if there was any. */
  async function queueDueMail(windowMs: number): Promise<boolean> {
    const now = clock.now();
    const slots = await plans.listSlotsInUse();
    const dueSlots: Turn[] = [];
    for (const timezone of await plans.listZonesInUse()) {
      const wallClock = wallClockAt(now, timezone);
      // Across a daylight saving transition this differs from `windowMs` by an hour.
      const windowMinutes = minutesBetween(wallClockAt(addTime(now, -windowMs), timezone), wallClock);
      for (const slot of slots) {
        const occurrence = lastTurn(slot, wallClock);
        if (minutesBetween(occurrence, wallClock) >= windowMinutes) continue;
        const period = periodOf(slot.kind, occurrence.date);
        if (!isStillUseful(slot.kind, period, wallClock.date)) continue;
        const dueAt = dayjs.tz(`${occurrence.date} ${occurrence.time}`, timezone).toISOString();
        const joinedBefore = slot.kind === "deadline" ? now : addTime(dueAt, -GRACE_PERIOD_MS);
        dueSlots.push({ ...slot, timezone, period, joinedBefore });
      }
    }
    return dueSlots.length > 0 && (await plans.addMails(dueSlots, now)) > 0;
  }

  return {
    planDue: (): Promise<boolean> => queueDueMail(SLOT_MINUTES * MINUTE),
    /** Queues the mail that was skipped by downtime, a new schedule or a change of time zone. */
    planMissed: (): Promise<boolean> => queueDueMail(7 * DAY),
  };
}
