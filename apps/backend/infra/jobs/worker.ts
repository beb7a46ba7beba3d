import { HOUR } from "@quarterbeat/domain/time/instant";
import { DrizzleQueryError } from "drizzle-orm";
import {
  parseCronItems,
  type RunnerOptions,
  runOnce,
  type Task,
  Logger as WorkerLogger,
} from "graphile-worker";
import type pg from "pg";

import type { Logger } from "../logger";
import type { JobHandler } from "./job";
import { runSupervised } from "./supervisor";

export type Worker = {
  /** Works through jobs and schedules until the function that it gives is called. */
  start(): Promise<() => Promise<void>>;
  /** Works through the jobs that are due, and returns. */
  drain(): Promise<void>;
};

export function toWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === "error") logger.error(message);
    else logger.debug(message);
  });
}

// The queue stores and logs a failure's message, and Drizzle's lists the query's parameters.
function toTask(handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.run(payload);
    } catch (error) {
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  };
}

export function makeWorker(pool: pg.Pool, handlers: JobHandler[], logger: Logger): Worker {
  const options: RunnerOptions = {
    pgPool: pool,
    logger: toWorkerLogger(logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, toTask(handler)])),
  };
  // A schedule that was missed in the last hour runs on start-up, and by its key only once.
  const parsedCronItems = parseCronItems(
    handlers.flatMap(({ name, cron }) =>
      cron
        ? [{ task: name, match: cron, options: { backfillPeriod: HOUR, maxAttempts: 3, jobKey: name } }]
        : [],
    ),
  );
  return {
    start: () => runSupervised({ ...options, concurrency: 4, parsedCronItems }, pool, logger),
    drain: () => runOnce(options),
  };
}
