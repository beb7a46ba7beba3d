import { EventEmitter } from "node:events";
import { setInterval } from "node:timers/promises";

import { type Runner, type RunnerOptions, run, type WorkerEvents } from "graphile-worker";
import type pg from "pg";

import type { Logger } from "../logger";

const HEARTBEAT = 5000;
const DEAD_AFTER = "interval '25 seconds'";

const REPORT_ALIVE = `
  with dead as (delete from job_runners where id <> $1 and seen_at < now() - ${DEAD_AFTER})
  insert into job_runners values ($1, now()) on conflict (id) do update set seen_at = now()`;

const RELEASE_ORPHANS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
  where locked_at < now() - ${DEAD_AFTER} and locked_by not in (select id from job_runners)
  having count(*) > 0`;

/**
 * Runs the queue until the result is called. Left alone, graphile-worker stops for good when it cannot
 * record a job's end, and leaves a killed process's jobs locked for four hours.
 */
export async function runSupervised(
  options: RunnerOptions,
  pool: pg.Pool,
  logger: Logger,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let runner: Runner | undefined;
  let runnerId = "";

  async function beat(): Promise<void> {
    if (!runner) {
      const events: WorkerEvents = new EventEmitter();
      events.on("pool:create", ({ workerPool }) => {
        runnerId = workerPool.id;
      });
      events.on("stop", () => {
        runner = undefined;
      });
      // Unless the ends of jobs are batched, failing to record one is an unhandled rejection.
      runner = await run({
        ...options,
        events,
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
    }
    await pool.query(REPORT_ALIVE, [runnerId]);
    await pool.query(RELEASE_ORPHANS);
  }

  async function keepBeating(): Promise<void> {
    for await (const _ of setInterval(HEARTBEAT, undefined, { signal: stopping.signal })) {
      await beat().catch((error: unknown) => logger.warn({ error }, "the job queue is out of reach"));
    }
  }

  await beat();
  const beating = keepBeating().catch(() => undefined);
  return async () => {
    stopping.abort();
    await beating;
    await runner?.stop();
  };
}
