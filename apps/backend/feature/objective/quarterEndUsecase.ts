import type { Objective } from "@quarterbeat/contract/objective";
import { keyResultIdSchema, newId, type ObjectiveId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import { addQuarters } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { pick } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { ownerIdOf } from "../../query/goalOwner";
import { makeGoalChoices } from "../goal/goalChoices";
import { manageable } from "../goal/goalGuards";
import { makeKeyResultRepository } from "../keyResult/keyResultRepository";
import { makeKeyResultWriter } from "../keyResult/keyResultWriter";
import { newObjective } from "./newObjective";
import { editable } from "./objectiveGuards";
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

  async function updateObjective(
    actor: Actor,
    objective: StoredObjective,
    changes: Partial<NewObjective>,
  ): Promise<Objective> {
    await objectives.update(objective.id, changes);
    await spreadNews(objective, await keyResults.listOwnerIds(objective.id));
    return reader.get(actor, objective.id);
  }

  async function copyKeyResults(actor: Actor, originalId: ObjectiveId, copy: StoredObjective): Promise<void> {
    for (const original of await keyResults.listOf(originalId)) {
      await keyResultWriter.add(actor, copy, {
        ...pick(original, ["title", "startValue", "targetValue", "direction", "unit", "pendingOwnerEmail"]),
        id: newId(keyResultIdSchema),
        ownerId: await choose.retainLead(actor, copy.goal, original.ownerId),
      });
    }
  }

  async function isOwnerActive(actor: Actor, { userId, teamId }: StoredObjective): Promise<boolean> {
    if (userId) return (await actors.find(actor.companyId, userId))?.active === true;
    return !teamId || !actor.tree.get(teamId)?.archivedAt;
  }

  /** Returns the copy's id, or null if the objective already has a copy. */
  async function copyObjective(actor: Actor, originalId: ObjectiveId): Promise<ObjectiveId | null> {
    const original = manageable(actor, await objectives.find(originalId));
    const { level, title, quarter, teamId, pendingOwnerEmail, goal } = original;
    if (!(await isOwnerActive(actor, original)))
      throw new Refusal("conflict", t("objective.copy.ownerGone", { title }));
    const owner = await choose.owner(actor, level, ownerIdOf(actor, goal));
    const id = newId(objectiveIdSchema);
    const isFirstCopy = await objectives.add({
      ...newObjective(actor, owner, addQuarters(quarter, 1), clock.now()),
      id,
      title,
      teamId,
      pendingOwnerEmail,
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
    /** Locks the objective, with a note on what was learnt. */
    close(actor: Actor, id: ObjectiveId, note: string | undefined): Promise<Objective> {
      return transaction(async () => {
        const objective = editable(actor, await objectives.lock(id));
        return updateObjective(actor, objective, {
          closedAt: clock.now(),
          closingNote: note || null,
          ...(note && { writtenInPrivate: isPrivateEdit(actor, objective.goal) }),
        });
      });
    },

    /** Keeps `closingNote`, as the initial value for the next close. */
    reopen(actor: Actor, id: ObjectiveId): Promise<Objective> {
      return transaction(async () => {
        const objective = manageable(actor, await objectives.lock(id));
        return updateObjective(actor, objective, { closedAt: null });
      });
    },

    /** Copies each to its next quarter, once, with its targets, owners and alignment but no check-ins. */
    copy(actor: Actor, originalIds: ObjectiveId[]): Promise<{ objectiveIds: ObjectiveId[] }> {
      return transaction(async () => {
        await objectives.lockTree(actor.companyId);
        const objectiveIds: ObjectiveId[] = [];
        for (const originalId of originalIds) {
          const id = await copyObjective(actor, originalId);
          if (id) objectiveIds.push(id);
        }
        await objectives.alignCopies(objectiveIds);
        return { objectiveIds };
      });
    },
  };
}

export type QuarterEndUsecase = ReturnType<typeof makeQuarterEndUsecase>;
