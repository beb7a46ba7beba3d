import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { Refusal } from "../../error";
import { manageable } from "../goal/goalGuards";
import type { StoredObjective } from "./objectiveRepository";

export function assertOpen(objective: StoredObjective): void {
  if (objective.closedAt) throw new Refusal("conflict", t("goal.errors.closed"));
}

/** The objective, if the actor may change it or its key results. */
export function editable(actor: Actor, found: StoredObjective | undefined): StoredObjective {
  const objective = manageable(actor, found);
  assertOpen(objective);
  return objective;
}
