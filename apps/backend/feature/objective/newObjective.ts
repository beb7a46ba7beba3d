import type { Instant } from "@quarterbeat/domain/time/instant";
import { type Quarter, quarterDates } from "@quarterbeat/domain/time/quarter";
import { weekAt, weekOf } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import type { GoalOwner } from "../../access/goals";
import { toScope } from "../goal/goalChoices";
import type { NewObjective } from "./objectiveRepository";

/** What an objective starts with, whether it is written or copied. */
export function newObjective(
  actor: Actor,
  goal: GoalOwner,
  quarter: Quarter,
  now: Instant,
): Omit<NewObjective, "id" | "title"> {
  return {
    ...toScope(actor, goal),
    quarter,
    alignedSince: weekOf(quarterDates(quarter, actor.quarterStartMonth).first),
    firstWeek: weekAt(now, actor.timezone),
    createdAt: now,
  };
}
