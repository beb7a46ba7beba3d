import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** The company's first, then teams', then people's. */
export function byLevel({ level }: { level: SQLWrapper }): SQL {
  return sql`case ${level} when 'company' then 0 when 'team' then 1 else 2 end`;
}
