import { Refusal } from "@quarterbeat/backend/error";
import type { User } from "@quarterbeat/contract/account";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { z } from "zod";

/** Who asks, and when. */
export type Caller = { user: User; now: Instant; today: CalendarDate; currentWeek: WeekStart };
export type FakeEnv = { Variables: { caller: Caller; token: string } };

export function valid<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal("invalid_input", result.error.issues[0]?.message);
  return result.data;
}
