import { randomUUID } from "node:crypto";

import type { IntegrationId } from "@quarterbeat/domain/ids";
import { addTime } from "@quarterbeat/domain/time/instant";
import type { Issue } from "@quarterbeat/domain/tracker/issue";
import { sortBy, uniqBy } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeAccountRepository } from "./accountRepository";
import { makeIntegrationRepository, type StoredIntegration } from "./integrationRepository";
import { makeIssuePlacer } from "./issuePlacer";
import { makeIssueRepository } from "./issueRepository";
import { makeSyncQueue, SYNC_INTERVAL } from "./syncQueue";

/** Another sync has begun, or the tracker was disconnected. */
export class Superseded extends Error {}

/** One sync's hold on the database. Each step commits alone, so a sync that dies loses and repeats nothing. */
export type SyncRun = {
  syncId: string;
  integration: StoredIntegration;
  /** Runs `work` in a transaction, or throws `Superseded`. */
  step<Result>(work: (integration: StoredIntegration) => Promise<Result>): Promise<Result>;
  /** Stores a page of issues, and writes their items. */
  take(site: string, projectKey: string, page: Issue[]): Promise<void>;
};

export function makeSyncRuns(dependencies: Dependencies) {
  const { db, transaction, clock } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const issues = makeIssueRepository(db);
  const accounts = makeAccountRepository(db);
  const placer = makeIssuePlacer(dependencies);
  const { announceChange } = makeSyncQueue(dependencies);

  function holding<Result>(
    id: IntegrationId,
    work: (integration: StoredIntegration) => Promise<Result>,
  ): Promise<Result> {
    return transaction(async () => {
      const integration = await integrations.lock(id);
      if (!integration) throw new Superseded();
      const result = await work(integration);
      await announceChange(integration);
      return result;
    });
  }

  async function placeWaiting(id: IntegrationId): Promise<void> {
    let hasMore = true;
    while (hasMore) hasMore = await holding(id, placer.placeBatch);
  }

  async function begin(id: IntegrationId): Promise<SyncRun> {
    const syncId = randomUUID();
    const integration = await holding(id, async (found) => {
      if (!found.sealedToken) throw new Superseded();
      await integrations.update(id, { syncId, issuesRead: 0 });
      return found;
    });

    const step: SyncRun["step"] = (work) =>
      holding(id, async (current) => {
        if (current.syncId !== syncId) throw new Superseded();
        // The schedule replaces only a sync that has stopped taking steps.
        await integrations.update(id, { nextSyncAt: addTime(clock.now(), SYNC_INTERVAL) });
        return work(current);
      });

    const take: SyncRun["take"] = async (site, projectKey, page) => {
      const rows = uniqBy(page, (issue) => issue.id).map(({ assignees, ...issue }) => ({
        ...issue,
        title: issue.title || issue.key,
        assigneeIds: assignees.map((assignee) => assignee.id),
        externalRef: `${integration.provider}:${site.replace(/^https?:\/\//, "")}:${issue.id}`,
        companyId: integration.companyId,
        integrationId: id,
        syncId,
        projectKey,
      }));
      const assignees = page.flatMap((issue) => issue.assignees);
      await step(async (current) => {
        await issues.save(sortBy(rows, ["externalRef"]));
        await accounts.save(
          id,
          uniqBy(assignees, (assignee) => assignee.id),
        );
        await issues.placeAgain(id, await accounts.matchByAddress(current));
        await integrations.update(id, { issuesRead: (current.issuesRead ?? 0) + page.length });
      });
      await placeWaiting(id);
    };

    return { syncId, integration, step, take };
  }

  return { begin, placeWaiting };
}
