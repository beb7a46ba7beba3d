import type { Objective } from "@quarterbeat/contract/objective";
import { keyResultIdSchema, newId, type ObjectiveId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import { addQuarters } from "@quarterbeat/domain/time/quarter";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { ownerIdOf } from "../../query/goalOwner";
import { canKeepUp, makeGoalChoices } from "../goal/goalChoices";
import { manageable } from "../goal/goalGuards";
import { makeKeyResultRepository } from "../keyResult/keyResultRepository";
import { makeKeyResultWriter } from "../keyResult/keyResultWriter";
import { newObjective } from "./newObjective";
import { makeSpreadNews } from "./objectiveNews";
import { makeObjectiveReader } from "./objectiveReader";
import { makeObjectiveRepository, type NewObjective, type StoredObjective } from "./objectiveRepository";

export function makeQuarterEndUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors } = dependencies;
  const objectives = makeObjectiveRepository(db);
  const keyResults = makeKeyResultRepository(db);
  const keyResultWriter = makeKeyResultWriter(dependencies);
  const reader = makeObjectiveReader(dependencies);
  const choose = makeGoalChoices(dependencies);
  const spreadNews = makeSpreadNews(dependencies);

  function change(actor: Actor, id: ObjectiveId, changes: Partial<NewObjective>): Promise<Objective> {
    return transaction(async () => {
      const objective = manageable(actor, await objectives.lock(id));
      await objectives.update(id, changes);
      await spreadNews(
        objective,
        (await keyResults.listOf(id)).map(({ ownerId }) => ownerId),
      );
      return reader.get(actor, id);
    });
  }

  async function copyKeyResults(actor: Actor, originalId: ObjectiveId, copy: StoredObjective): Promise<void> {
    for (const { title, startValue, targetValue, direction, unit, ownerId } of await keyResults.listOf(
      originalId,
    )) {
      const owner = await actors.find(actor.companyId, ownerId);
      await keyResultWriter.add(actor, copy, {
        id: newId(keyResultIdSchema),
        title,
        startValue,
        targetValue,
        direction,
        unit,
        ownerId: owner && canKeepUp(owner, copy.goal) ? ownerId : actor.userId,
      });
    }
  }

  /** Null if it was copied before. */
  async function copyOne(actor: Actor, originalId: ObjectiveId): Promise<ObjectiveId | null> {
    const { level, title, quarter, goal } = manageable(actor, await objectives.find(originalId));
    const owner = await choose.owner(actor, level, ownerIdOf(actor, goal));
    const id = newId(objectiveIdSchema);
    const isFirstCopy = await objectives.add({
      ...newObjective(actor, owner, addQuarters(quarter, 1), clock.now()),
      id,
      title,
      copiedFromId: originalId,
      writtenInPrivate: goal.writtenInPrivate || owner.writtenInPrivate,
    });
    if (!isFirstCopy) return null;
    const copy = orNotFound(await objectives.find(id));
    await copyKeyResults(actor, originalId, copy);
    await spreadNews(copy);
    return id;
  }

  return {
    /** Locks it, with a note on what was learnt. */
    close(actor: Actor, id: ObjectiveId, note: string | undefined): Promise<Objective> {
      return change(actor, id, { closedAt: clock.now(), closingNote: note || null });
    },

    /** The note is kept, to start from when it is closed again. */
    reopen(actor: Actor, id: ObjectiveId): Promise<Objective> {
      return change(actor, id, { closedAt: null });
    },

    /** Copies each to its next quarter, once, with its targets, owners and alignment but no check-ins. */
    copy(actor: Actor, originalIds: ObjectiveId[]): Promise<{ objectiveIds: ObjectiveId[] }> {
      return transaction(async () => {
        await objectives.lockTree(actor.companyId);
        const objectiveIds: ObjectiveId[] = [];
        for (const originalId of originalIds) {
          const id = await copyOne(actor, originalId);
          if (id) objectiveIds.push(id);
        }
        await objectives.alignCopies(objectiveIds);
        return { objectiveIds };
      });
    },
  };
}

export type QuarterEndUsecase = ReturnType<typeof makeQuarterEndUsecase>;
