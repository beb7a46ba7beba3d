import { type Instant, toInstant } from "@quarterbeat/domain/time/instant";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

/** Takes no database default: the time always comes from the server's clock. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: toInstant,
});

export const week = customType<{ data: WeekStart }>({ dataType: () => "date" });

/** The position of `value` among `constants`, from 1. They are inlined, so that an index can match. */
export function rankAmong(constants: readonly string[], value: SQLWrapper): SQL<number> {
  return sql`array_position(${sql.raw(`'{${constants.join(",")}}'`)}::text[], ${value})`;
}
