import { isSQLWrapper, type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** Like `inArray` for UUIDs, with one parameter however long the list. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[] | SQLWrapper): SQL {
  return sql`${column} = any(${isSQLWrapper(ids) ? ids : sql.param(ids)}::uuid[])`;
}
