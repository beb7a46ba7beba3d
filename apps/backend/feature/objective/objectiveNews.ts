import { personGoalsTopic, teamGoalsTopic } from "@quarterbeat/contract/goal";
import { OKRS_TOPIC, objectiveTopic } from "@quarterbeat/contract/objective";
import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { Quarter } from "@quarterbeat/domain/time/quarter";

import type { Dependencies } from "../../dependencies";
import { makeObjectiveRepository, type StoredObjective } from "./objectiveRepository";

declare module "../../activity" {
  interface Activities {
    /** Anything that can change the quarter's progress, check-ins included. */
    objectivesChanged: { companyId: CompanyId; quarter: Quarter };
  }
}

type Changed = Pick<StoredObjective, "id" | "companyId" | "quarter" | "parentId" | "goal">;

/** Tells open apps and other features that an objective changed. `people` own what changed in it. */
export type SpreadNews = (objective: Changed, people?: UserId[]) => Promise<void>;

export function makeSpreadNews({ db, record, announce }: Dependencies): SpreadNews {
  const objectives = makeObjectiveRepository(db);

  // A parent with no key results moves too, also for those who cannot see the child that moved it.
  async function announceAbove({ parentId }: Changed): Promise<void> {
    const parent = parentId && (await objectives.find(parentId));
    if (!parent || parent.keyResultMean !== null) return;
    await announce(parent.companyId, [OKRS_TOPIC, objectiveTopic(parent.id)], parent.goal);
    await announceAbove(parent);
  }

  return async (objective, people = []) => {
    const { id, companyId, quarter, goal } = objective;
    const lists = [
      ...new Set(people.map(personGoalsTopic)),
      ...(goal.teamId ? [teamGoalsTopic(goal.teamId)] : []),
    ];
    await record("objectivesChanged", { companyId, quarter });
    await announce(companyId, [OKRS_TOPIC, objectiveTopic(id), ...lists], goal);
    await announceAbove(objective);
  };
}
