import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { canEditGoal, type GoalOwner, goalAbilities } from "../../access/goals";
import { orNotFound, Refusal } from "../../error";

type Owned = { companyId: CompanyId; goal: GoalOwner };

export function isGoalVisible(actor: Actor, { companyId, goal }: Owned): boolean {
  return companyId === actor.companyId && canSee(actor, goal);
}

export function visibleGoal<Goal extends Owned>(actor: Actor, found: Goal | undefined): Goal {
  return orNotFound(found && isGoalVisible(actor, found) && found);
}

/** Whether a request to create this goal again can be a replay of the actor's own. */
export function couldHaveCreated(actor: Actor, existing: Owned): boolean {
  return isGoalVisible(actor, existing) && canEditGoal(actor, existing.goal);
}

export function assertCanEdit(actor: Actor, goal: GoalOwner): void {
  assertCan(actor, "write");
  if (!canEditGoal(actor, goal)) throw new Refusal("forbidden", t(`goal.errors.cannotEdit.${goal.level}`));
}

/** The goal, if the actor is one of those who edit it. */
export function manageable<Goal extends Owned>(actor: Actor, found: Goal | undefined): Goal {
  const visible = visibleGoal(actor, found);
  assertCanEdit(actor, visible.goal);
  return visible;
}

export function assertCanUpdate(actor: Actor, goal: GoalOwner, leadId: UserId): void {
  assertCan(actor, "write");
  if (!goalAbilities(actor, goal, leadId).update)
    throw new Refusal("forbidden", t("goal.errors.cannotUpdate"));
}
