import { type Instant, toInstant } from "@quarterbeat/domain/time/instant";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { customType } from "drizzle-orm/pg-core";

/** Takes no database default: the time always comes from the server's clock. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: toInstant,
});

export const week = customType<{ data: WeekStart }>({ dataType: () => "date" });
