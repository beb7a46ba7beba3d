import type { Instant } from "@quarterbeat/domain/time/instant";

export type Clock = { now(): Instant };

export const systemClock: Clock = { now: () => new Date().toISOString() };
