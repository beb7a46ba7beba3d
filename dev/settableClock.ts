import type { Clock } from "@quarterbeat/backend/infra/clock";
import { toInstant } from "@quarterbeat/domain/time/instant";

export type SettableClock = Clock & {
  /** Jumps to a moment, and runs on from there. */
  set(moment: string | number): void;
  advance(milliseconds: number): void;
};

export function makeSettableClock(): SettableClock {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    set(moment) {
      offset = new Date(moment).getTime() - Date.now();
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
