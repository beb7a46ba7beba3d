import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "../database/database";

/** A kind of background work. Payloads hold ids, never secrets: they rest in the database as they are. */
export type Job<Payload> = {
  name: string;
  payload: z.ZodType<Payload>;
  maxAttempts?: number;
  /** A person is waiting for it, so it goes ahead of whatever else is queued. */
  urgent?: boolean;
};

export type JobHandler = { name: string; cron?: string; run(payload: unknown): Promise<void> };

export function handleJob<Payload>(job: Job<Payload>, run: (payload: Payload) => Promise<void>): JobHandler {
  return { name: job.name, run: (payload) => run(job.payload.parse(payload)) };
}

type EnqueueOptions = {
  /** A waiting job with the same key is replaced. */
  key?: string;
  delaySeconds?: number;
};

/** Inside a transaction, the job is queued only if that commits. */
export type Enqueue = <Payload>(
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
) => Promise<void>;

export function makeEnqueue(db: Database): Enqueue {
  return async (job, payload, { key, delaySeconds = 0 } = {}) => {
    await db.execute(sql`
      select 1 from graphile_worker.add_job(
        ${job.name},
        ${JSON.stringify(payload)}::json,
        run_at => now() + make_interval(secs => ${delaySeconds}),
        max_attempts => ${job.maxAttempts ?? 15},
        priority => ${job.urgent ? -1 : 0},
        job_key => ${key ?? null}
      )`);
  };
}
