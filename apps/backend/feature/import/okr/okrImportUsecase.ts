import type { OkrImport, OkrImportOptions } from "@quarterbeat/contract/import";
import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { OKR_HEADINGS } from "@quarterbeat/domain/import/columns";
import { t } from "@quarterbeat/i18n";
import { uniq, uniqBy } from "es-toolkit";

import type { Actor } from "../../../access/actor";
import type { Dependencies } from "../../../dependencies";
import { readTable } from "../../../infra/spreadsheet/readTable";
import { makeKeyResultWriter } from "../../keyResult/keyResultWriter";
import { editable } from "../../objective/objectiveGuards";
import { makeObjectiveRepository } from "../../objective/objectiveRepository";
import { type GoalRecords, makeImportRepository } from "../importRepository";
import { mapInBatches } from "../mapInBatches";
import { makeRunImport } from "../runImport";
import { concatRecords, makeGoalRecordBuilder } from "./goalRecords";
import { makeBuildOkrPlan, type OkrPlan } from "./okrPlan";

export function makeOkrImportUsecase(dependencies: Dependencies) {
  const { db, clock, record } = dependencies;
  const repository = makeImportRepository(db);
  const objectives = makeObjectiveRepository(db);
  const keyResultWriter = makeKeyResultWriter(dependencies);
  const buildOkrPlan = makeBuildOkrPlan(dependencies);
  const runImport = makeRunImport(dependencies);

  /** Updates the existing objectives that gained a key result. */
  async function updateExistingObjectives(actor: Actor, records: GoalRecords): Promise<void> {
    const newIds = new Set(records.objectives.map((objective) => objective.id));
    for (const keyResult of uniqBy(records.keyResults, ({ objectiveId }) => objectiveId)) {
      if (newIds.has(keyResult.objectiveId)) continue;
      const objective = editable(actor, await objectives.lock(keyResult.objectiveId));
      await keyResultWriter.recordAddition(actor, objective, keyResult);
    }
  }

  async function applyPlan({ actor, okrs }: OkrPlan): Promise<void> {
    const parentsFirst = GOAL_LEVELS.flatMap((level) => okrs.filter((okr) => okr.level === level));
    const records = concatRecords(
      await mapInBatches(parentsFirst, makeGoalRecordBuilder(actor, clock.now())),
    );
    if (records.objectives.length + records.keyResults.length === 0) return;
    await repository.addGoals(records);
    await updateExistingObjectives(actor, records);

    for (const quarter of uniq(okrs.map((okr) => okr.quarter)))
      await record("objectivesChanged", { companyId: actor.companyId, quarter });
    const text = t("import.audit.okrs", {
      objectives: t("import.count.objectives", { count: records.objectives.length }),
      keyResults: t("import.count.keyResults", { count: records.keyResults.length }),
    });
    await record("audited", { actor, area: "settings", text });
  }

  return {
    /** Adds the objectives and key results that the company lacks, and overwrites none. */
    async importFile(requester: Actor, file: Buffer, options: OkrImportOptions): Promise<OkrImport> {
      const table = await readTable(file, { headings: OKR_HEADINGS, requiredColumn: "objective" });
      return runImport(requester, options, {
        async buildPlan(actor) {
          // Keeps the planned parents from being deleted before the plan is applied.
          if (!options.preview) await objectives.lockTree(actor.companyId);
          return buildOkrPlan(actor, table, options);
        },
        applyPlan,
      });
    },
  };
}

export type OkrImportUsecase = ReturnType<typeof makeOkrImportUsecase>;
