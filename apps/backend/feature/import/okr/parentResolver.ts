import { isLevelAbove } from "@quarterbeat/domain/goal/alignment";
import { GOAL_LEVELS, type GoalLevel } from "@quarterbeat/domain/goal/levels";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import { t } from "@quarterbeat/i18n";
import { formatQuarter } from "@quarterbeat/i18n/format";
import { compact } from "es-toolkit";

import { toExcerpt } from "../cellSchemas";
import type { ExistingObjective } from "../importRepository";
import { mapInBatches } from "../mapInBatches";
import { appendTo } from "../multiMap";
import { RowError } from "../problemList";
import type { PlannedObjective } from "./objectivePlan";

export type Parent = Pick<ExistingObjective, "id" | "title" | "level" | "quarter" | "goal"> & {
  closedAt?: string | null;
  reference?: string;
};

function toLookupKey(quarter: string, level: string, text: string, qualifier = ""): string {
  return JSON.stringify([quarter, level, toMatchKey(text), toMatchKey(qualifier)]);
}

/**
 * Returns a function that finds an objective's parent, in the file or the company, by title or
 * Objective ID. Among equal titles it prefers the row's Parent ID, and then the row's own team.
 */
export async function makeParentResolver(
  planned: PlannedObjective[],
  existing: ExistingObjective[],
): Promise<(child: PlannedObjective) => Parent | null> {
  const candidates = new Map<string, Parent>(existing.map((objective) => [objective.id, objective]));
  for (const objective of planned)
    candidates.set(objective.id, {
      ...(objective.existing ?? objective),
      reference: objective.block.reference,
    });

  const index = new Map<string, Parent[]>();
  await mapInBatches([...candidates.values()], (candidate) => {
    const { quarter, level, title, reference, goal } = candidate;
    const qualifiers = ["", reference ?? "", goal.teamId ?? ""];
    const keys = [title, reference ?? title].flatMap((text) =>
      qualifiers.map((qualifier) => toLookupKey(quarter, level, text, qualifier)),
    );
    for (const key of new Set(keys)) appendTo(index, key, candidate);
  });

  return ({ quarter, level, goal, block }) => {
    const text = block.parent ?? block.parentReference;
    if (!text) return null;
    const findMatches = (levels: readonly GoalLevel[], qualifier?: string): Parent[] =>
      levels.flatMap((each) => index.get(toLookupKey(quarter, each, text, qualifier))?.slice(0, 2) ?? []);

    const values = { title: toExcerpt(text), quarter: formatQuarter(quarter) };
    const levelsAbove = GOAL_LEVELS.filter((each) => isLevelAbove(each, level));
    if (findMatches(GOAL_LEVELS).length === 0) throw new RowError(t("import.row.parentUnknown", values));
    if (findMatches(levelsAbove).length === 0) throw new RowError(t(`goal.errors.parent.${level}`));
    const [parent] =
      [...compact([block.parentReference, goal.teamId]), ""]
        .map((qualifier) => findMatches(levelsAbove, qualifier))
        .find((matches) => matches.length === 1) ?? [];
    if (!parent) throw new RowError(t("import.row.parentAmbiguous", values));
    if (parent.closedAt) throw new RowError(t("goal.errors.parent.closed"));
    return parent;
  };
}
