import { type Column, getTableColumns, type SQL, type SQLWrapper, sql, type Table } from "drizzle-orm";
import { mapValues } from "es-toolkit";

// Drizzle takes longer to build a statement than PostgreSQL takes to run it, so frequent writes are prepared.

/**
 * A placeholder whose value the planner cannot see. PostgreSQL plans a prepared statement again on every
 * execution if a value, such as a recent date or a short list, makes the plan look cheaper than the cached one.
 */
export function makeOpaquePlaceholder(name: string, type: "date" | "uuid" | "uuid[]"): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** For a prepared `update().set()`: a placeholder for each of `columns`, named after its key. */
export function toPlaceholders<Columns extends Record<string, Column>>(
  columns: Columns,
): Record<keyof Columns, SQL> {
  return mapValues(columns, (column, key) => sql`${sql.param(sql.placeholder(String(key)), column)}`);
}

function selectWithDefault(key: string, column: Column): SQLWrapper {
  const value = sql.identifier(key);
  return column.default === undefined ? value : sql`coalesce(${value}, ${sql.param(column.default, column)})`;
}

/**
 * For a prepared `insert().select()` of any number of rows. Execute it with `bindRows`.
 * The defaults of `table` must be constants.
 */
export function selectBoundRows(table: Table): SQL {
  const columns = Object.entries<Column>(getTableColumns(table));
  const values = columns.map(([key, column]) => selectWithDefault(key, column));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${sql.placeholder("rows")}) as bound (${sql.join(definitions, sql`, `)})`;
}

/** PostgreSQL rejects JSON with a lone surrogate, which a plain parameter would turn into U+FFFD. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === "string" ? value.replace(/\p{Surrogate}/gu, "\ufffd") : value;
}

export function bindRows(rows: readonly object[]): { rows: string } {
  return { rows: JSON.stringify(rows, replaceLoneSurrogates) };
}
