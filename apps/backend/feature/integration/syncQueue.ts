import { INTEGRATIONS_TOPIC } from "@quarterbeat/contract/integration";
import { type IntegrationId, integrationIdSchema } from "@quarterbeat/domain/ids";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { Job } from "../../infra/jobs/job";
import { makeIntegrationRepository, type StoredIntegration } from "./integrationRepository";

export const SYNC_INTERVAL = 15 * MINUTE;

type IntegrationJob = Job<{ integrationId: IntegrationId }>;
const payload = z.object({ integrationId: integrationIdSchema });

// The schedule comes round again soon, so neither needs many tries of its own.
export const syncTracker: IntegrationJob = { name: "syncTracker", payload, maxAttempts: 3 };
export const placeIssues: IntegrationJob = { name: "placeIssues", payload, maxAttempts: 3 };

export function makeSyncQueue({ db, clock, enqueue, announce }: Dependencies) {
  const integrations = makeIntegrationRepository(db);

  // A sync announces every page, so only the connections of admins receive these events.
  async function announceChange({ companyId }: StoredIntegration): Promise<void> {
    await announce(companyId, [INTEGRATIONS_TOPIC], { only: await integrations.listAdminIds(companyId) });
  }

  async function queue(job: IntegrationJob, integration: StoredIntegration): Promise<void> {
    await enqueue(job, { integrationId: integration.id }, { key: `${job.name}:${integration.id}` });
    await announceChange(integration);
  }

  return {
    announceChange,

    /** Stops any sync under way, whose settings may be out of date, and queues another. */
    async sync(integration: StoredIntegration): Promise<void> {
      const nextSyncAt = addTime(clock.now(), SYNC_INTERVAL);
      await integrations.update(integration.id, { syncId: null, issuesRead: 0, nextSyncAt });
      await queue(syncTracker, integration);
    },

    /** Writes the waiting issues to reports, with no call to the tracker. */
    place: (integration: StoredIntegration): Promise<void> => queue(placeIssues, integration),
  };
}
