import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const BATCH_SIZE = 1000;

/** The query selects `key`, adds `whereAfter` to its conditions, and applies `order` and `limit`. */
type Keyset = { key: SQL<string[]>; whereAfter: SQL | undefined; order: SQL; limit: number };

/**
 * Reads every row of a query by keyset pagination over `keyColumns`, which must be unique together.
 * Unlike a database cursor, it holds no connection while a slow client consumes a batch.
 */
export async function* readInBatches<Row extends { key: string[] }>(
  keyColumns: SQLWrapper[],
  selectBatch: (keyset: Keyset) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  const joinWithCommas = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);
  const order = joinWithCommas(keyColumns);
  // As text, because a timestamp loses its microseconds in JavaScript.
  const key = sql<string[]>`array[${joinWithCommas(keyColumns.map((column) => sql`${column}::text`))}]`;
  let whereAfter: SQL | undefined;

  while (true) {
    const rows = await selectBatch({ key, whereAfter, order, limit: BATCH_SIZE });
    if (rows.length > 0) yield rows;
    const lastRow = rows[BATCH_SIZE - 1];
    if (!lastRow) return;
    whereAfter = sql`(${order}) > (${joinWithCommas(lastRow.key.map((value) => sql`${value}`))})`;
  }
}
