import type { ImportedObjective, OkrImport, OkrImportOptions } from "@quarterbeat/contract/import";
import { MOST_KEY_RESULTS } from "@quarterbeat/contract/keyResult";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import { getQuarterAt } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { pick, uniq, uniqBy } from "es-toolkit";

import type { Actor } from "../../../access/actor";
import type { Dependencies } from "../../../dependencies";
import { makeImportRepository } from "../importRepository";
import { mapInBatches } from "../mapInBatches";
import { makeProblemList, RowError } from "../problemList";
import type { ImportPlan } from "../runImport";
import { makeTeamPlan } from "../teamPlan";
import { inferNumberStyle, type KeyResultCells, makeKeyResultParser } from "./keyResultRows";
import { type PlanContext, type PlannedObjective, planObjectives } from "./objectivePlan";
import { type OkrRow, type OkrTable, parseObjectiveBlocks, usesDefaultQuarter } from "./objectiveRows";
import { assertCanOwn, makeOwnerResolver, type Owner, toMemberOwner } from "./ownerResolver";
import { makeParentResolver, type Parent } from "./parentResolver";

export type PlannedKeyResult = KeyResultCells & { rowNumber: number; owner: Owner; isNew: boolean };
export type PlannedOkr = PlannedObjective & { parent: Parent | null; keyResults: PlannedKeyResult[] };
export type OkrPlan = ImportPlan<OkrImport> & { okrs: PlannedOkr[] };

function planKeyResult(
  { actor, resolveOwner }: PlanContext,
  { block, existing, goal, keyResults, owner: defaultOwner }: PlannedOkr,
  row: OkrRow,
  cells: KeyResultCells,
): PlannedKeyResult {
  const ownerText = cells.ownerText ?? (row.cells.owner === block.owner ? undefined : row.cells.owner);
  const owner = ownerText ? resolveOwner(ownerText) : (defaultOwner ?? toMemberOwner(actor));
  const existingTitles = existing?.keyResultTitles ?? [];
  const countSameTitle = (titles: string[]): number =>
    titles.filter((title) => toMatchKey(title) === toMatchKey(cells.title)).length;
  const isNew = countSameTitle(keyResults.map(({ title }) => title)) >= countSameTitle(existingTitles);

  if (isNew) {
    if (existing?.closedAt) throw new RowError(t("goal.errors.closed"));
    if (existingTitles.length + keyResults.filter((each) => each.isNew).length >= MOST_KEY_RESULTS)
      throw new RowError(t("goal.errors.tooManyKeyResults", { max: MOST_KEY_RESULTS }));
    assertCanOwn(actor, owner, goal);
  }
  return { ...cells, rowNumber: row.rowNumber, owner, isNew };
}

function describeOkr(okr: PlannedOkr): ImportedObjective {
  return {
    ...pick(okr, ["title", "level", "quarter"]),
    row: okr.rowNumber,
    ownerName: okr.scopeName,
    parentTitle: okr.parent?.title ?? null,
    isNew: !okr.existing,
    keyResults: okr.keyResults.map((keyResult) => ({
      ...pick(keyResult, ["title", "startValue", "targetValue", "currentValue", "unit", "isNew"]),
      row: keyResult.rowNumber,
      ownerName: keyResult.owner.name,
    })),
  };
}

function listPendingOwners(okrs: PlannedOkr[]): OkrImport["pendingOwners"] {
  const owners = okrs.flatMap(({ existing, pendingOwnerEmail, owner, keyResults }) => [
    ...(!existing && pendingOwnerEmail && owner ? [owner] : []),
    ...keyResults.filter((keyResult) => keyResult.isNew).map((keyResult) => keyResult.owner),
  ]);
  return uniqBy(owners, (owner) => owner.pendingOwnerEmail).flatMap(({ pendingOwnerEmail: email, person }) =>
    email ? { email, isInvited: person !== null } : [],
  );
}

export function makeBuildOkrPlan({ db, clock }: Dependencies) {
  const repository = makeImportRepository(db);

  return async (actor: Actor, table: OkrTable, options: OkrImportOptions): Promise<OkrPlan> => {
    const problems = makeProblemList();
    const defaultQuarter = options.quarter ?? getQuarterAt(clock.now(), actor);
    const blocks = await parseObjectiveBlocks(
      table,
      { startMonth: actor.quarterStartMonth, defaultQuarter },
      problems,
    );
    const quarters = uniq(blocks.map((block) => block.quarter ?? defaultQuarter));
    const existingObjectives = await repository.listObjectives(actor.companyId, quarters);
    const teamPlan = makeTeamPlan(actor, blocks);
    const ownerResolver = makeOwnerResolver(actor, await repository.readPeople(actor));
    const context = { actor, defaultQuarter, existingObjectives, problems, teamPlan, ...ownerResolver };

    const objectives = await planObjectives(context, blocks);
    const resolveParent = await makeParentResolver(objectives, existingObjectives);
    const okrs = await mapInBatches(
      objectives,
      (objective): PlannedOkr => ({ ...objective, parent: null, keyResults: [] }),
    );
    await problems.mapRows(okrs, (okr) => {
      if (!okr.existing) okr.parent = resolveParent(okr);
    });

    const contextWithNewTeams = { ...context, actor: teamPlan.getActorWithNewTeams() };
    const { separator, hasAmbiguousNumbers } = await inferNumberStyle(table);
    const decimalSeparator = options.decimalSeparator ?? separator;
    const parseKeyResult = makeKeyResultParser(table, decimalSeparator);
    const keyResultRows = okrs.flatMap((okr) =>
      okr.block.rows.map((row) => ({ rowNumber: row.rowNumber, row, okr })),
    );
    await problems.mapRows(keyResultRows, ({ row, okr }) => {
      const cells = parseKeyResult(row);
      if (cells) okr.keyResults.push(planKeyResult(contextWithNewTeams, okr, row, cells));
    });

    return {
      actor: contextWithNewTeams.actor,
      newTeams: teamPlan.listNewTeams(),
      okrs,
      report: {
        objectives: await mapInBatches(okrs, describeOkr),
        problems: problems.listProblems(),
        newTeams: teamPlan.describeNewTeams(),
        ignoredColumns: table.ignoredColumns,
        pendingOwners: listPendingOwners(okrs),
        defaultQuarter: blocks.some(usesDefaultQuarter) ? defaultQuarter : null,
        decimalSeparator: decimalSeparator ?? null,
        hasAmbiguousNumbers,
      },
    };
  };
}
