import type { Dependencies } from "../../dependencies";
import { handleJob, type JobHandler } from "../../infra/jobs/job";
import { makeIntegrationRepository } from "./integrationRepository";
import { makeSync } from "./sync";
import { makeSyncQueue, placeIssues, syncTracker } from "./syncQueue";
import { makeSyncRuns, Superseded } from "./syncRun";

function unlessSuperseded(error: unknown): void {
  if (!(error instanceof Superseded)) throw error;
}

export function makeIntegrationJobs(dependencies: Dependencies): JobHandler[] {
  const { db, transaction, clock } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const queue = makeSyncQueue(dependencies);
  const sync = makeSync(dependencies);
  const { placeWaiting } = makeSyncRuns(dependencies);

  async function queueDueSyncs(): Promise<void> {
    for (const due of await integrations.listDue(clock.now())) await transaction(() => queue.sync(due));
  }

  return [
    handleJob(syncTracker, ({ integrationId }) => sync(integrationId).catch(unlessSuperseded)),
    handleJob(placeIssues, ({ integrationId }) => placeWaiting(integrationId).catch(unlessSuperseded)),
    { name: "queueDueSyncs", cron: "* * * * *", run: queueDueSyncs },
  ];
}
