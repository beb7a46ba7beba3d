import { PassThrough, Readable } from "node:stream";

import type { CompanyId } from "@quarterbeat/domain/ids";
import { and, getTableColumns, getTableName, sql } from "drizzle-orm";
import { getTableConfig, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import { ZipFile } from "yazl";

import type { Database } from "../../infra/database/database";
import { EXPORTED_TABLES, type ExportedTable } from "./companyTables";
import { readInBatches } from "./readInBatches";

/** File contents by path. */
type ArchiveEntries = Record<string, AsyncIterable<Buffer>>;

function getPrimaryKey(table: PgTable): PgColumn[] {
  const { primaryKeys, columns } = getTableConfig(table);
  const compositeNames = primaryKeys[0]?.columns.map((column) => column.name);
  return compositeNames
    ? compositeNames.flatMap((name) => columns.filter((column) => column.name === name))
    : columns.filter((column) => column.primary);
}

/** PostgreSQL serializes each row, so that the server only joins the lines. */
async function* encodeJsonLines(
  db: Database,
  companyId: CompanyId,
  { table, whereExported, omittedColumns = [] }: ExportedTable,
): AsyncGenerator<Buffer> {
  const fields = Object.entries(getTableColumns(table))
    .filter(([, column]) => !omittedColumns.includes(column))
    .map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  const json = sql<string>`(select row_to_json(fields)::text from (select ${sql.join(fields, sql`, `)}) fields)`;
  const batches = readInBatches(getPrimaryKey(table), ({ key, whereAfter, order, limit }) =>
    db
      .select({ key, json })
      .from(table)
      .where(and(whereExported(companyId), whereAfter))
      .orderBy(order)
      .limit(limit),
  );
  for await (const rows of batches) yield Buffer.from(rows.map((row) => `${row.json}\n`).join(""));
}

export function listTableEntries(db: Database, companyId: CompanyId): ArchiveEntries {
  return Object.fromEntries(
    EXPORTED_TABLES.map((exported) => [
      `data/${getTableName(exported.table)}.jsonl`,
      encodeJsonLines(db, companyId, exported),
    ]),
  );
}

/** Reads one entry at a time, at the consumer's pace. */
export async function* encodeZip(entries: ArchiveEntries): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  for (const [path, chunks] of Object.entries(entries)) {
    const input = Readable.from(chunks, { objectMode: false }).on("error", (error) => output.destroy(error));
    zip.addReadStream(input, path);
  }
  zip.end();
  yield* output;
}
