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

/** A tracker's search lags behind its edits, and its clock is not ours. */
const OVERLAP = 15 * MINUTE;
const READ_WHOLE_EVERY = 6 * HOUR;

function pauseAfter({ fault, retryAfterSeconds }: TrackerError): number {
  // Both trackers lock an account out after repeated tries with a bad token.
  if (fault === "badToken") return 6 * HOUR;
  return retryAfterSeconds ? Math.min(retryAfterSeconds * 1000, DAY) : SYNC_INTERVAL;
}

function concernsOneProject(error: unknown): error is TrackerError {
  return error instanceof TrackerError && ["noProject", "forbidden", "singleSignOn"].includes(error.fault);
}

/** Gives the work of one sync. A fault of the tracker's ends up in `lastError`; any other is thrown too. */
export function makeSync(dependencies: Dependencies): (id: IntegrationId) => Promise<void> {
  const { db, clock, sign } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const issues = makeIssueRepository(db);
  const runs = makeSyncRuns(dependencies);
  const vault = makeTokenVault(sign);

  // Paging can skip an issue that changes meanwhile, so each is looked up before it is given up.
  async function lookForMissed(run: SyncRun, tracker: Tracker, key: string): Promise<void> {
    for (const missed of await issues.listMissed(run.integration.id, key, run.syncId)) {
      const found = await tracker.findIssue(key, missed);
      if (found) await run.take(tracker.site, key, [found]);
      else await run.step(() => issues.markGone(missed));
    }
  }

  /** Gives the faults of single projects, which do not hold up the others. */
  async function read(run: SyncRun, tracker: Tracker, projects: StoredProject[]): Promise<string[]> {
    const { id } = run.integration;
    const startedAt = clock.now();
    const isWhole = ({ readWholeAt }: StoredProject): boolean =>
      !readWholeAt || addTime(readWholeAt, READ_WHOLE_EVERY) <= startedAt;
    const faults = new Map<string, string>();

    async function forEachProject(work: (project: StoredProject) => Promise<unknown>): Promise<void> {
      for (const project of projects.filter(({ key }) => !faults.has(key))) {
        await work(project).catch((error: unknown) => {
          if (!concernsOneProject(error)) throw error;
          faults.set(project.key, `${project.key}: ${error.message}`);
        });
      }
    }

    await forEachProject(async (project) => {
      const { key, readAt } = project;
      // A day early, as Monday begins up to 14 hours before it does in UTC.
      const since = readAt
        ? addTime(readAt, -OVERLAP)
        : addTime(toInstant(firstWeekOf(run.integration)), -DAY);
      for await (const page of tracker.readIssues(key, since, isWhole(project)))
        await run.take(tracker.site, key, page);
      await run.step(() => integrations.updateProjects(id, { readAt: startedAt }, key));
    });
    // Only now, as an issue that has left one project may have turned up in another.
    await forEachProject(async (project) => {
      if (!isWhole(project)) return;
      await lookForMissed(run, tracker, project.key);
      await run.step(() => integrations.updateProjects(id, { readWholeAt: startedAt }, project.key));
    });
    return [...faults.values()];
  }

  return async (id) => {
    const run = await runs.begin(id);
    const end = (outcome: Partial<StoredIntegration>, pause: number): Promise<void> =>
      run.step(() =>
        integrations.update(id, {
          ...outcome,
          syncId: null,
          issuesRead: null,
          nextSyncAt: addTime(clock.now(), pause),
        }),
      );

    try {
      const projects = await integrations.listProjects(id);
      const faults = await withTracker(vault.open(run.integration), dependencies, (tracker) =>
        read(run, tracker, projects),
      );
      await runs.placeWaiting(id);
      const hasRead = faults.length < projects.length;
      await end(
        { lastError: faults.join("\n") || null, ...(hasRead && { lastSyncAt: clock.now() }) },
        SYNC_INTERVAL,
      );
    } catch (error) {
      if (error instanceof TrackerError) return end({ lastError: error.message }, pauseAfter(error));
      await end({ lastError: t("integration.faults.ours") }, SYNC_INTERVAL);
      throw error;
    }
  };
}
