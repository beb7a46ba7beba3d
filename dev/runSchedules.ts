import type { Backend } from "@quarterbeat/backend/backend";

/** Runs every cron job once at the backend clock's time, and then the jobs that they enqueued. */
export async function runSchedules({ jobs, worker }: Backend): Promise<void> {
  for (const job of jobs) if (job.cron) await job.run({});
  await worker.drain();
}
