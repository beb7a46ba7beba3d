import { instantSchema } from "@quarterbeat/contract/fields";
import { uuidSchema } from "@quarterbeat/domain/ids";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { z } from "zod";

import { readCursor } from "../lib/paging";

const cursorSchema = z.tuple([instantSchema, uuidSchema]);

/** The next page of a list ordered by time and id, whose cursor is those two of its last row. */
export function whereBeyond(
  cursor: string | undefined,
  direction: "earlier" | "later",
  time: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  const last = readCursor(cursor, cursorSchema);
  return last && sql`(${time}, ${id}) ${direction === "later" ? sql`>` : sql`<`} (${last[0]}, ${last[1]})`;
}
