import type { IntegrationId } from "@quarterbeat/domain/ids";
import { addTime, DAY, HOUR, MINUTE, toInstant } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";

import type { Dependencies } from "../../dependencies";
import { type Tracker, TrackerError } from "../../infra/trackers/tracker";
import { withTracker } from "../../infra/trackers/withTracker";
import {
  firstWeekOf,
  makeIntegrationRepository,
  type StoredIntegration,
  type StoredProject,
} from "./integrationRepository";
import { makeIssueRepository } from "./issueRepository";
import { SYNC_INTERVAL } from "./syncQueue";
import { makeSyncRuns, type SyncRun } from "./syncRun";
import { makeTokenVault } from "./tokenVault";

/** Covers search index lag and clock skew. */
const READ_OVERLAP_MS = 15 * MINUTE;
const FULL_READ_INTERVAL_MS = 6 * HOUR;

function getRetryDelayMs({ fault, retryAfterSeconds }: TrackerError): number {
  // Both trackers lock an account out after repeated tries with a bad token.
  if (fault === "badToken") return 6 * HOUR;
  return retryAfterSeconds ? Math.min(retryAfterSeconds * 1000, DAY) : SYNC_INTERVAL;
}

function isProjectError(error: unknown): error is TrackerError {
  return error instanceof TrackerError && ["noProject", "forbidden", "singleSignOn"].includes(error.fault);
}

/** Every error of a sync is recorded in `lastError`. Errors other than `TrackerError` are also rethrown. */
export function makeSync(dependencies: Dependencies): (id: IntegrationId) => Promise<void> {
  const { db, clock, sign } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const issues = makeIssueRepository(db);
  const runs = makeSyncRuns(dependencies);
  const vault = makeTokenVault(sign);

  // Pagination can skip an issue that changes concurrently, so each is fetched before it is marked gone.
  async function reconcileMissingIssues(run: SyncRun, tracker: Tracker, key: string): Promise<void> {
    for (const missed of await issues.listMissed(run.integration.id, key, run.syncId)) {
      const found = await tracker.findIssue(key, missed);
      if (found) await run.take(tracker.site, key, [found]);
      else await run.step(() => issues.markGone(missed));
    }
  }

  /** Returns the error messages of failed projects. One project's failure does not stop the others. */
  async function readProjects(run: SyncRun, tracker: Tracker, projects: StoredProject[]): Promise<string[]> {
    const { id } = run.integration;
    const startedAt = clock.now();
    const needsFullRead = ({ readWholeAt }: StoredProject): boolean =>
      !readWholeAt || addTime(readWholeAt, FULL_READ_INTERVAL_MS) <= startedAt;
    const projectErrors = new Map<string, string>();

    async function forEachProject(work: (project: StoredProject) => Promise<unknown>): Promise<void> {
      for (const project of projects.filter(({ key }) => !projectErrors.has(key))) {
        await work(project).catch((error: unknown) => {
          if (!isProjectError(error)) throw error;
          projectErrors.set(project.key, `${project.key}: ${error.message}`);
        });
      }
    }

    await forEachProject(async (project) => {
      const { key, readAt } = project;
      // A day early, as Monday begins up to 14 hours before it does in UTC.
      const since = readAt
        ? addTime(readAt, -READ_OVERLAP_MS)
        : addTime(toInstant(firstWeekOf(run.integration)), -DAY);
      for await (const page of tracker.readIssues(key, since, needsFullRead(project)))
        await run.take(tracker.site, key, page);
      await run.step(() => integrations.updateProjects(id, { readAt: startedAt }, key));
    });
    // Only now, as an issue that has left one project may have turned up in another.
    await forEachProject(async (project) => {
      if (!needsFullRead(project)) return;
      await reconcileMissingIssues(run, tracker, project.key);
      await run.step(() => integrations.updateProjects(id, { readWholeAt: startedAt }, project.key));
    });
    return [...projectErrors.values()];
  }

  return async (id) => {
    const run = await runs.begin(id);
    const finishSync = (outcome: Partial<StoredIntegration>, delayMs: number): Promise<void> =>
      run.step(() =>
        integrations.update(id, {
          needsNewToken: false,
          ...outcome,
          syncId: null,
          issuesRead: null,
          nextSyncAt: addTime(clock.now(), delayMs),
        }),
      );

    try {
      const projects = await integrations.listProjects(id);
      const projectErrors = await withTracker(vault.open(run.integration), dependencies, (tracker) =>
        readProjects(run, tracker, projects),
      );
      await runs.placeWaiting(id);
      const hasReadAnyProject = projectErrors.length < projects.length;
      await finishSync(
        {
          lastError: projectErrors.join("\n") || null,
          ...(hasReadAnyProject && { lastSyncAt: clock.now() }),
        },
        SYNC_INTERVAL,
      );
    } catch (error) {
      if (error instanceof TrackerError) {
        const needsNewToken = error.fault === "badToken" || error.fault === "lostToken";
        return finishSync({ lastError: error.message, needsNewToken }, getRetryDelayMs(error));
      }
      await finishSync({ lastError: t("integration.faults.ours") }, SYNC_INTERVAL);
      throw error;
    }
  };
}
