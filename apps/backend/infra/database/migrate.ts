import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";

import { toWorkerLogger } from "../jobs/worker";
import type { Logger } from "../logger";
import { openPool } from "./database";

/** Brings the database up to date. Processes that start together take turns. */
export async function migrateDatabase(url: string, migrationsFolder: string, logger: Logger): Promise<void> {
  const pool = openPool(url, 3, logger);
  try {
    const lockHolder = await pool.connect();
    try {
      await lockHolder.query("select pg_advisory_lock(hashtext('quarterbeat migrations'))");
      await migrate(drizzle(lockHolder), { migrationsFolder });
      await runMigrations({ pgPool: pool, logger: toWorkerLogger(logger) });
    } finally {
      lockHolder.release();
    }
  } finally {
    await pool.end();
  }
}
