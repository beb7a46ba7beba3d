import { type CalendarDate, dateAt } from "@quarterbeat/domain/time/calendar";
import { type Instant, toInstant } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekOf } from "@quarterbeat/domain/time/week";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore } from "react";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSession } from "./useSession";

// Less than this is as likely to be a slow reply as a wrong clock.
const TOLERANCE = 5000;

const skew = createStore(
  persist(() => ({ milliseconds: 0 }), { name: "clock", storage: createJSONStorage(() => AsyncStorage) }),
);

/** The server's time as far as it is known, so that a device with a wrong clock is in the right week. */
export function now(): Instant {
  return toInstant(Date.now() + skew.getState().milliseconds);
}

export function followServerClock(serverTime: Instant): void {
  const milliseconds = Date.parse(serverTime) - Date.now();
  if (Math.abs(milliseconds - skew.getState().milliseconds) > TOLERANCE) skew.setState({ milliseconds });
}

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, 10_000);
  const unsubscribe = skew.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Today and this week, for the signed-in person or in another zone. It turns over at midnight. */
export function useToday(timezone?: string): { today: CalendarDate; currentWeek: WeekStart } {
  const { user } = useSession();
  const today = useSyncExternalStore(watchClock, () => dateAt(now(), timezone ?? user.timezone));
  return { today, currentWeek: weekOf(today) };
}
