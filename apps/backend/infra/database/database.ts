import { AsyncLocalStorage } from "node:async_hooks";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

import type { Logger } from "../logger";

/** Its queries join the transaction that they are called within, so repositories are built once. */
export type Database = Omit<NodePgDatabase, "transaction">;

/** Runs `work` in a transaction, or in the one already open. Await its queries one by one. */
export type Transaction = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs `callback` once the open transaction has committed, or at once outside one. It must not reject. */
export type AfterCommit = (callback: () => Promise<void>) => Promise<void>;

export function openPool(url: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    options: "-c jit=off -c timezone=UTC -c datestyle=ISO",
  });
  const onLost = (error: Error): void => logger.warn({ error }, "database connection lost");
  return pool.on("error", onLost).on("connect", (client) => client.on("error", onLost));
}

type OpenTransaction = { connection: pg.PoolClient; commitCallbacks: (() => Promise<void>)[] };

export function makeDatabase(pool: pg.Pool): {
  db: Database;
  transaction: Transaction;
  afterCommit: AfterCommit;
} {
  const openTransaction = new AsyncLocalStorage<OpenTransaction>();

  const client = new Proxy(pool, {
    get(target, property) {
      if (property !== "query") return Reflect.get(target, property);
      const connection = openTransaction.getStore()?.connection ?? target;
      return connection.query.bind(connection);
    },
  });

  const transaction: Transaction = async (work) => {
    if (openTransaction.getStore()) return work();
    const opened: OpenTransaction = { connection: await pool.connect(), commitCallbacks: [] };
    const result = await drizzle(opened.connection)
      .transaction(() => openTransaction.run(opened, async () => await work()))
      .finally(() => opened.connection.release());
    await Promise.all(opened.commitCallbacks.map((callback) => callback()));
    return result;
  };

  const afterCommit: AfterCommit = async (callback) => {
    const opened = openTransaction.getStore();
    if (opened) opened.commitCallbacks.push(callback);
    else await callback();
  };

  return { db: drizzle({ client, casing: "snake_case" }), transaction, afterCommit };
}
