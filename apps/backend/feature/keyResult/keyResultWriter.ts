import type { Target } from "@quarterbeat/domain/goal/progress";
import { keyResultStanding, objectiveStanding } from "@quarterbeat/domain/goal/standing";
import type { UserId } from "@quarterbeat/domain/ids";
import { weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { weekAt } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { makeSpreadNews } from "../objective/objectiveNews";
import { makeObjectiveRepository, type StoredObjective } from "../objective/objectiveRepository";
import { makeCheckInRepository } from "./checkInRepository";
import { makeKeyResultRepository, type StoredKeyResult } from "./keyResultRepository";

type KeyResultDraft = Target &
  Pick<StoredKeyResult, "id" | "title" | "unit" | "ownerId"> &
  Partial<Pick<StoredKeyResult, "pendingOwnerEmail">>;

/**
 * The one way in which key results are written, so that what is stored about their progress, and their
 * objective's, always follows. Call it while holding the objective's lock, after checking the rules.
 */
export function makeKeyResultWriter(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const objectives = makeObjectiveRepository(db);
  const keyResults = makeKeyResultRepository(db);
  const checkIns = makeCheckInRepository(db);
  const spreadNews = makeSpreadNews(dependencies);

  /** A key result has its objective's audience, so its text can stay private only if the objective does. */
  async function markObjectiveIfPrivate(actor: Actor, { id, goal }: StoredObjective): Promise<void> {
    if (isPrivateEdit(actor, goal)) await objectives.update(id, { writtenInPrivate: true });
  }

  async function recountObjective(
    actor: Actor,
    objective: StoredObjective,
    ownerIds: UserId[],
  ): Promise<void> {
    const weeks = weeksOfQuarter(objective.quarter, actor.quarterStartMonth);
    await objectives.saveStanding(
      objective.id,
      objectiveStanding(await keyResults.listOf(objective.id), weeks),
    );
    await spreadNews(objective, [actor.userId, ...ownerIds]);
  }

  async function recordAddition(
    actor: Actor,
    objective: StoredObjective,
    added: StoredKeyResult,
  ): Promise<void> {
    await markObjectiveIfPrivate(actor, objective);
    await recountObjective(actor, objective, [added.ownerId]);
  }

  return {
    /** Updates `objective` for a key result that the caller has inserted itself. */
    recordAddition,

    /** Returns undefined if `draft.id` is taken. */
    async add(
      actor: Actor,
      objective: StoredObjective,
      draft: KeyResultDraft,
    ): Promise<StoredKeyResult | undefined> {
      const { id: objectiveId, companyId, quarter } = objective;
      const createdAt = clock.now();
      const dated = { ...draft, earlierTargets: [], firstWeek: weekAt(createdAt, actor.timezone) };
      const standing = keyResultStanding(dated, [], weeksOfQuarter(quarter, actor.quarterStartMonth));
      const added = await keyResults.add({
        ...dated,
        ...standing,
        objectiveId,
        companyId,
        quarter,
        createdAt,
      });
      if (added) await recordAddition(actor, objective, added);
      return added;
    },

    /** Saves `changes`, and recomputes the key result's progress from its check-ins. */
    async recount(
      actor: Actor,
      objective: StoredObjective,
      keyResult: StoredKeyResult,
      changes?: Partial<StoredKeyResult>,
    ): Promise<void> {
      const changed = { ...keyResult, ...changes };
      const weeks = weeksOfQuarter(objective.quarter, actor.quarterStartMonth);
      const standing = keyResultStanding(changed, await checkIns.listWeekly(keyResult.id), weeks);
      if (changes) await keyResults.update(keyResult.id, changes);
      if (changed.title !== keyResult.title) await markObjectiveIfPrivate(actor, objective);
      await keyResults.saveStanding(keyResult.id, standing);
      await recountObjective(actor, objective, [keyResult.ownerId, changed.ownerId]);
    },

    async remove(actor: Actor, objective: StoredObjective, keyResult: StoredKeyResult): Promise<void> {
      await keyResults.remove(keyResult.id);
      await recountObjective(actor, objective, [keyResult.ownerId]);
    },
  };
}
