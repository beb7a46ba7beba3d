import { type Placeholder, type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** Like `inArray` for UUIDs, with one parameter however long the list. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
