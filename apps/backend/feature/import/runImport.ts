import type { ImportOptions, ImportReport } from "@quarterbeat/contract/import";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";
import { Mutex } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeReorganise } from "../company/reorganise";
import { makeImportRepository } from "./importRepository";
import { assertNoProblems } from "./problemList";

/** What an import would do. `actor.tree` includes `newTeams`. */
export type ImportPlan<Report extends ImportReport> = { actor: Actor; newTeams: Team[]; report: Report };

type ImportSteps<Plan> = {
  /** Writes nothing. */
  buildPlan(actor: Actor): Promise<Plan>;
  /** Runs in the import's transaction, after the plan's new teams are inserted. */
  applyPlan(plan: Plan): Promise<void>;
};

// The largest plan needs about half of the heap, so all kinds of import share one mutex in each process.
const importMutex = new Mutex();

/** A preview and an import build the same plan. An import builds and applies it under the company's lock. */
export function makeRunImport(dependencies: Dependencies) {
  const { db, record } = dependencies;
  const repository = makeImportRepository(db);
  const reorganise = makeReorganise(dependencies);

  async function runImport<Plan extends ImportPlan<ImportReport>>(
    requester: Actor,
    { preview }: ImportOptions,
    { buildPlan, applyPlan }: ImportSteps<Plan>,
  ): Promise<Plan["report"]> {
    assertCan(requester, "administer");
    if (preview) return (await buildPlan(requester)).report;
    return reorganise(requester, async (actor) => {
      assertCan(actor, "administer");
      const plan = await buildPlan(actor);
      assertNoProblems(plan.report.problems);
      await repository.addTeams(actor.companyId, plan.newTeams);
      for (const { name, visibility } of plan.newTeams)
        await record("audited", {
          actor,
          area: "teams",
          text: t(`team.audit.created.${visibility}`, { name }),
        });
      await applyPlan(plan);
      return plan.report;
    });
  }

  const runExclusively: typeof runImport = async (requester, options, steps) => {
    await importMutex.acquire();
    return runImport(requester, options, steps).finally(() => importMutex.release());
  };
  return runExclusively;
}
