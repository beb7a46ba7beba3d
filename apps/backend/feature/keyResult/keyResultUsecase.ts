import {
  type AddKeyResult,
  type EditKeyResult,
  type KeyResult,
  MOST_KEY_RESULTS,
} from "@quarterbeat/contract/keyResult";
import { retarget } from "@quarterbeat/domain/goal/history";
import type { KeyResultId, ObjectiveId } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeGoalChoices } from "../goal/goalChoices";
import { manageable } from "../goal/goalGuards";
import { assertOpen, editable } from "../objective/objectiveGuards";
import { makeObjectiveRepository, type StoredObjective } from "../objective/objectiveRepository";
import { makeKeyResultReader } from "./keyResultReader";
import { makeKeyResultRepository, type StoredKeyResult } from "./keyResultRepository";
import { makeKeyResultWriter } from "./keyResultWriter";

export function makeKeyResultUsecase(dependencies: Dependencies) {
  const { db, transaction, clock } = dependencies;
  const objectives = makeObjectiveRepository(db);
  const keyResults = makeKeyResultRepository(db);
  const writer = makeKeyResultWriter(dependencies);
  const reader = makeKeyResultReader(dependencies);
  const choose = makeGoalChoices(dependencies);

  async function insertKeyResult(
    actor: Actor,
    objective: StoredObjective,
    input: AddKeyResult,
  ): Promise<StoredKeyResult | undefined> {
    assertOpen(objective);
    if ((await keyResults.listOf(objective.id)).length >= MOST_KEY_RESULTS)
      throw new Refusal("invalid_input", t("goal.errors.tooManyKeyResults", { max: MOST_KEY_RESULTS }));
    const ownerId = await choose.lead(actor, objective.goal, "ownerId", input.ownerId);
    const pendingOwnerEmail = input.ownerId ? null : objective.pendingOwnerEmail;
    return writer.add(actor, objective, { direction: "up", unit: "", ...input, ownerId, pendingOwnerEmail });
  }

  return {
    add(actor: Actor, objectiveId: ObjectiveId, input: AddKeyResult): Promise<Creation<KeyResult>> {
      return transaction(async () => {
        const objective = manageable(actor, await objectives.lock(objectiveId));
        const { isNew } = await createOnce({
          find: () => keyResults.find(input.id),
          isOwn: (keyResult) => keyResult.objectiveId === objectiveId,
          create: () => insertKeyResult(actor, objective, input),
        });
        return { record: await reader.getUnchecked(actor, input.id), isNew };
      });
    },

    edit(actor: Actor, id: KeyResultId, { ownerId, ...edits }: EditKeyResult): Promise<KeyResult> {
      return transaction(async () => {
        const objective = editable(actor, await objectives.lockOf(id));
        const before = orNotFound(await keyResults.find(id));
        const isReassigned = ownerId !== undefined && ownerId !== before.ownerId;
        await writer.recount(actor, objective, before, {
          ...edits,
          earlierTargets: retarget(before, edits, weekAt(clock.now(), actor.timezone)).earlierTargets,
          ...(isReassigned && {
            ownerId: await choose.lead(actor, objective.goal, "ownerId", ownerId),
            pendingOwnerEmail: null,
          }),
        });
        return reader.getUnchecked(actor, id);
      });
    },

    /** Its check-ins go with it. The items that were linked to it stay. */
    remove(actor: Actor, id: KeyResultId): Promise<void> {
      return transaction(async () => {
        const objective = editable(actor, await objectives.lockOf(id));
        await writer.remove(actor, objective, orNotFound(await keyResults.find(id)));
      });
    },
  };
}

export type KeyResultUsecase = ReturnType<typeof makeKeyResultUsecase>;
