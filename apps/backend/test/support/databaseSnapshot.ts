import { sql } from "drizzle-orm";

/** Foreign keys are checked at the end of a statement, so a single statement needs no table order. */
function combineStatements(statements) {
  const clauses = statements.map(
    (statement, index) => sql`${sql.identifier(`step${index}`)} as (${statement})`,
  );
  return sql`with ${sql.join(clauses, sql`, `)} select`;
}

/** Copies the rows of the `public` schema, and returns a function that restores them. Call it once a server. */
export async function createDatabaseSnapshot({ db }) {
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const deletes = [];
  const inserts = [];
  await db.execute(sql`create schema snapshot`);
  for (const { tablename } of rows) {
    const table = sql.identifier(tablename);
    const { rowCount } = await db.execute(sql`create table snapshot.${table} as table public.${table}`);
    deletes.push(sql`delete from public.${table}`);
    if (rowCount > 0)
      inserts.push(sql`insert into public.${table} overriding system value table snapshot.${table}`);
  }

  return async function restoreSnapshot() {
    await db.execute(combineStatements(deletes));
    await db.execute(combineStatements(inserts));
  };
}
