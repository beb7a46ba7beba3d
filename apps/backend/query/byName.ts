import { nameSchema, personSchema } from "@quarterbeat/contract/fields";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { type SQL, sql } from "drizzle-orm";

import { readCursor } from "../lib/paging";

const cursorSchema = personSchema.extend({ name: nameSchema });

export const byName = sql`lower(${users.name}), ${users.id}`;

/** The next page of a list ordered `byName`, whose cursor is its last person. */
export function whereAfterName(cursor: string | undefined): SQL | undefined {
  const last = readCursor(cursor, cursorSchema);
  return last && sql`(${byName}) > (lower(${last.name}), ${last.id})`;
}
