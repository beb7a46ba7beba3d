import type { CreateObjective, EditObjective, Objective } from "@quarterbeat/contract/objective";
import { alignmentProblem } from "@quarterbeat/domain/goal/alignment";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import type { GoalOwner } from "../../access/goals";
import type { Dependencies } from "../../dependencies";
import { Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { ownerIdOf } from "../../query/goalOwner";
import { makeGoalChoices, toScope } from "../goal/goalChoices";
import { couldHaveCreated, visibleGoal } from "../goal/goalGuards";
import { makeKeyResultRepository } from "../keyResult/keyResultRepository";
import { newObjective } from "./newObjective";
import { editable } from "./objectiveGuards";
import { makeSpreadNews } from "./objectiveNews";
import { makeObjectiveReader } from "./objectiveReader";
import { makeObjectiveRepository, type StoredObjective } from "./objectiveRepository";

type Child = Pick<StoredObjective, "id" | "level" | "quarter">;

function refuseParent(
  code: "objective_cycle" | "invalid_parent",
  message: string = t(`errors.code.${code}`),
): never {
  throw new Refusal(code, message, { parentId: message });
}

export function makeObjectiveUsecase(dependencies: Dependencies) {
  const { db, transaction, clock } = dependencies;
  const objectives = makeObjectiveRepository(db);
  const keyResults = makeKeyResultRepository(db);
  const reader = makeObjectiveReader(dependencies);
  const choose = makeGoalChoices(dependencies);
  const spreadNews = makeSpreadNews(dependencies);

  async function assertCanSitUnder(actor: Actor, child: Child, parentId: ObjectiveId): Promise<void> {
    if (parentId === child.id) refuseParent("objective_cycle");
    const parent = visibleGoal(actor, await objectives.find(parentId));
    const problem = alignmentProblem(child, parent, await objectives.listAbove(parent));
    if (problem === "cycle") refuseParent("objective_cycle");
    if (problem)
      refuseParent("invalid_parent", t(`goal.errors.parent.${problem === "level" ? child.level : problem}`));
    if (parent.closedAt) refuseParent("invalid_parent", t("goal.errors.parent.closed"));
  }

  async function write(actor: Actor, input: CreateObjective): Promise<StoredObjective | undefined> {
    const { id, title, parentId = null } = input;
    const goal = await choose.owner(actor, input.level, input.ownerId);
    if (parentId) {
      await objectives.lockTree(actor.companyId);
      await assertCanSitUnder(actor, input, parentId);
    }
    const objective = { ...newObjective(actor, goal, input.quarter, clock.now()), id, title, parentId };
    if (!(await objectives.add(objective))) return undefined;
    await spreadNews({ ...objective, goal });
    return objectives.find(id);
  }

  /** The move holds from this week on. The weeks that have ended stay with the former parent. */
  async function moveUnder(
    actor: Actor,
    objective: StoredObjective,
    parentId: ObjectiveId | null,
  ): Promise<void> {
    if (parentId) await assertCanSitUnder(actor, objective, parentId);
    const { id, companyId, parentId: formerId, alignedSince, firstWeek } = objective;
    const week = weekAt(clock.now(), actor.timezone);
    const hasPast = firstWeek < week && alignedSince < week;
    if (hasPast && formerId) {
      const weeks = { firstWeek: alignedSince, lastWeek: addWeeks(week, -1) };
      await objectives.addEarlierParent({ companyId, objectiveId: id, parentId: formerId, ...weeks });
    }
    await objectives.update(id, { parentId, alignedSince: hasPast ? week : alignedSince });
  }

  /** Key results follow a personal objective to its new owner, and leave anyone who can no longer see it. */
  async function reassignKeyResults(actor: Actor, before: StoredObjective, goal: GoalOwner): Promise<void> {
    for (const keyResult of await keyResults.listOf(before.id)) {
      const preferredId =
        goal.userId && keyResult.ownerId === before.userId ? goal.userId : keyResult.ownerId;
      const ownerId = await choose.retainLead(actor, goal, preferredId);
      if (ownerId !== keyResult.ownerId)
        await keyResults.update(keyResult.id, { ownerId, pendingOwnerEmail: null });
    }
  }

  /** Moving an objective to another team gives it that team's audience. Within a team, it stays private. */
  async function resolveNewOwner(actor: Actor, before: StoredObjective, ownerId: string): Promise<GoalOwner> {
    const owner = await choose.owner(actor, before.level, ownerId);
    const staysPrivate = before.writtenInPrivate && owner.teamId === before.goal.teamId;
    return staysPrivate ? { ...owner, writtenInPrivate: true } : owner;
  }

  async function lockInTree(actor: Actor, id: ObjectiveId): Promise<StoredObjective> {
    await objectives.lockTree(actor.companyId);
    return editable(actor, await objectives.lock(id));
  }

  return {
    create(actor: Actor, input: CreateObjective): Promise<Creation<Objective>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => objectives.find(input.id),
          isOwn: (objective) => couldHaveCreated(actor, objective),
          create: () => write(actor, input),
        });
        return { record: await reader.get(actor, input.id), isNew };
      });
    },

    edit(actor: Actor, id: ObjectiveId, edits: EditObjective): Promise<Objective> {
      return transaction(async () => {
        const before = await lockInTree(actor, id);
        const { title = before.title, parentId = before.parentId, ownerId } = edits;
        const isReassigned = ownerId !== undefined && ownerId !== ownerIdOf(actor, before.goal);
        const goal = isReassigned ? await resolveNewOwner(actor, before, ownerId) : before.goal;
        if (parentId !== before.parentId) await moveUnder(actor, before, parentId);
        await objectives.update(id, {
          title,
          ...(isReassigned && { ...toScope(actor, goal), pendingOwnerEmail: null }),
          ...(title !== before.title && { writtenInPrivate: isPrivateEdit(actor, goal) }),
        });
        if (isReassigned || parentId !== before.parentId)
          await spreadNews(before, await keyResults.listOwnerIds(id));
        if (isReassigned) await reassignKeyResults(actor, before, goal);
        await spreadNews({ ...before, parentId, goal }, await keyResults.listOwnerIds(id));
        return reader.get(actor, id);
      });
    },

    /** Its key results and check-ins go with it. Its children stay, with no parent. */
    remove(actor: Actor, id: ObjectiveId): Promise<void> {
      return transaction(async () => {
        const objective = await lockInTree(actor, id);
        const ownerIds = await keyResults.listOwnerIds(id);
        await objectives.remove(id);
        await spreadNews(objective, ownerIds);
      });
    },
  };
}

export type ObjectiveUsecase = ReturnType<typeof makeObjectiveUsecase>;
