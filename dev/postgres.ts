import { userInfo } from "node:os";
import { join } from "node:path";

import { migrateDatabase } from "@quarterbeat/backend/infra/database/migrate";
import { makeLogger } from "@quarterbeat/backend/infra/logger";
import { SettingsError } from "@quarterbeat/backend/settings";
import pg from "pg";

const MIGRATIONS = join(import.meta.dirname, "../infra/drizzle/migrations");

/** A database on the server that DATABASE_URL names, or else on localhost as the current user. */
export function databaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`,
  );
  url.pathname = name;
  return url.href;
}

async function onServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client(databaseUrl("postgres"));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}).\n` +
        "Start PostgreSQL 15 or later, or set DATABASE_URL to a login that may create databases:\n" +
        "  DATABASE_URL=postgres://user:password@host:5432/quarterbeat_dev",
    );
  });
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and gives its address. */
export async function createDatabase(name: string, template = "template0"): Promise<string> {
  await onServer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
      );
  });
  return databaseUrl(name);
}

export async function createMigratedDatabase(name: string): Promise<string> {
  const url = await createDatabase(name);
  await migrateDatabase(url, MIGRATIONS, makeLogger("error"));
  return url;
}

export function dropDatabase(name: string): Promise<void> {
  return onServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
