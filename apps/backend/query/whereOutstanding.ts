import { items } from "@quarterbeat/drizzle/itemSchema";
import { sql } from "drizzle-orm";

/** `isOutstanding` as a condition. A dropped plan is still "open", and has a last week, as every custom item does. */
export const whereOutstanding = sql`(${items.status} = 'open' and (${items.lastWeek} is null or ${items.kind} = 'custom'))`;
