import type { ObjectiveId } from "../ids";
import type { Quarter } from "../time/quarter";
import { GOAL_LEVELS, type GoalLevel } from "./levels";

type Aligned = { id: ObjectiveId; level: GoalLevel; quarter: Quarter };

export type AlignmentProblem = "cycle" | "quarter" | "level";

export function isLevelAbove(upper: GoalLevel, lower: GoalLevel): boolean {
  return GOAL_LEVELS.indexOf(upper) < GOAL_LEVELS.indexOf(lower);
}

/** Why `objective` cannot sit under `parent`, if it cannot. A cycle is named before anything else. */
export function alignmentProblem(
  objective: Aligned,
  parent: Aligned,
  aboveParent: readonly Pick<Aligned, "id">[],
): AlignmentProblem | null {
  if ([parent, ...aboveParent].some(({ id }) => id === objective.id)) return "cycle";
  if (parent.quarter !== objective.quarter) return "quarter";
  return isLevelAbove(parent.level, objective.level) ? null : "level";
}
