import { sql } from "drizzle-orm";

/** Returns the names of the tables in which any column contains `text`, ignoring case. */
export async function findTablesContaining(server, text) {
  const { rows } = await server.db.execute(sql`
    select tablename from pg_tables where schemaname = 'public'
    and query_to_xml(format('table %I', tablename), true, false, '')::text ilike ${`%${text}%`}`);
  return rows.map(({ tablename }) => tablename);
}
