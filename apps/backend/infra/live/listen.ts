import { readJson } from "@quarterbeat/contract/json";
import pg from "pg";

import type { Logger } from "../logger";
import { SIGNAL_CHANNEL, type Signal, signalSchema } from "./signal";

export type SignalListener = {
  onSignal(signal: Signal): void;
  onListening(): void;
  /** Signals are lost from now until the next `onListening`. */
  onDeaf(): void;
};

const RETRY_AFTER = 1000;
const PROBE_EVERY = 15_000;

/** Hears every process's signals over a connection of its own, until the result is called. */
export async function listenForSignals(
  databaseUrl: string,
  listener: SignalListener,
  logger: Logger,
): Promise<() => Promise<void>> {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  async function hangUp(): Promise<void> {
    const client = current;
    current = undefined;
    clearTimeout(timer);
    listener.onDeaf();
    await client?.end();
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: SIGNAL_CHANNEL,
      connectionTimeoutMillis: 10_000,
      query_timeout: 10_000,
    });
    current = client;

    function onLost(error: unknown): void {
      if (current !== client) return;
      logger.warn({ error }, "live connection to the database lost");
      hangUp();
      timer = setTimeout(connect, RETRY_AFTER);
    }

    client.on("error", onLost).on("notification", ({ payload }) => {
      // During an upgrade, a newer process may send a kind that this one does not know.
      const signal = readJson(signalSchema, payload);
      if (signal) listener.onSignal(signal);
    });
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      if (current !== client) return;
      // A connection that only listens would never learn that the network has dropped it.
      timer = setInterval(() => client.query("select 1").catch(onLost), PROBE_EVERY);
      listener.onListening();
    } catch (error) {
      onLost(error);
    }
  }

  await connect();
  return hangUp;
}
