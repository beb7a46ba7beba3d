import {
  type CreateProject,
  type EditProject,
  PROJECTS_TOPIC,
  type Project,
} from "@quarterbeat/contract/project";
import type { ProjectId } from "@quarterbeat/domain/ids";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeGoalChoices, toScope } from "../goal/goalChoices";
import {
  assertCanEdit,
  assertCanUpdate,
  couldHaveCreated,
  manageable,
  visibleGoal,
} from "../goal/goalGuards";
import { makeObjectiveRepository } from "../objective/objectiveRepository";
import { makeProjectReader } from "./projectReader";
import { makeProjectRepository, type StoredProject } from "./projectRepository";

export function makeProjectUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, announce } = dependencies;
  const projects = makeProjectRepository(db);
  const objectives = makeObjectiveRepository(db);
  const reader = makeProjectReader(dependencies);
  const choose = makeGoalChoices(dependencies);

  async function write(
    actor: Actor,
    { level, ownerId, ...input }: CreateProject,
  ): Promise<StoredProject | undefined> {
    const goal = await choose.owner(actor, level, ownerId);
    if (input.objectiveId) visibleGoal(actor, await objectives.lock(input.objectiveId));
    const project: StoredProject = {
      status: "active",
      dueDate: null,
      objectiveId: null,
      ...input,
      ...toScope(actor, goal),
      goal,
      leadId: await choose.lead(actor, goal, "leadId", input.leadId),
      createdAt: clock.now(),
    };
    if (!(await projects.add(project))) return undefined;
    await announce(actor.companyId, [PROJECTS_TOPIC], goal);
    return project;
  }

  return {
    create(actor: Actor, input: CreateProject): Promise<Creation<Project>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => projects.lock(input.id),
          isOwn: (project) => couldHaveCreated(actor, project),
          create: () => write(actor, input),
        });
        return { record: await reader.get(actor, input.id), isNew };
      });
    },

    /** Its lead can set its status. The rest is for those who may edit it. */
    edit(actor: Actor, id: ProjectId, edits: EditProject): Promise<Project> {
      return transaction(async () => {
        const before = visibleGoal(actor, await projects.lock(id));
        const after = { ...before, ...edits };
        if (Object.keys(edits).every((field) => field === "status"))
          assertCanUpdate(actor, before.goal, before.leadId);
        else assertCanEdit(actor, before.goal);
        if (after.leadId !== before.leadId) await choose.lead(actor, before.goal, "leadId", after.leadId);
        if (after.objectiveId && after.objectiveId !== before.objectiveId)
          visibleGoal(actor, await objectives.lock(after.objectiveId));
        if (after.name !== before.name || after.tag !== before.tag)
          after.writtenInPrivate = isPrivateEdit(actor, before.goal);
        await projects.save(after);
        await announce(actor.companyId, [PROJECTS_TOPIC], after.goal);
        return reader.get(actor, id);
      });
    },

    /** Its items keep their hashtag. */
    remove(actor: Actor, id: ProjectId): Promise<void> {
      return transaction(async () => {
        const { goal } = manageable(actor, await projects.lock(id));
        await projects.remove(id);
        await announce(actor.companyId, [PROJECTS_TOPIC], goal);
      });
    },
  };
}

export type ProjectUsecase = ReturnType<typeof makeProjectUsecase>;
