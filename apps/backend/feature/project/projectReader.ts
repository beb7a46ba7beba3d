import type { Page } from "@quarterbeat/contract/page";
import type { Project, ProjectFilter } from "@quarterbeat/contract/project";
import type { TagWork } from "@quarterbeat/contract/tag";
import { PROJECT_STATUSES } from "@quarterbeat/domain/goal/project";
import type { ProjectId } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, eq, or } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { goalAbilities } from "../../access/goals";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import type { Database } from "../../infra/database/database";
import { mapPage, toPage } from "../../lib/paging";
import { inGroups } from "../../query/goalOrder";
import { describeOwner, selectOwner, whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import { selectObjectiveLink } from "../../query/objectiveQuery";
import { personColumns } from "../../query/personColumns";
import { visibleGoal } from "../goal/goalGuards";
import { makeObjectiveRepository } from "../objective/objectiveRepository";
import { loadTagWork } from "./taggedItems";

const order = inGroups(projects.status, PROJECT_STATUSES, projects);
// Each project on a page has its items counted.
const PROJECTS_A_PAGE = 20;

function selectProjects(db: Database, actor: Actor) {
  const { id, name, tag, status, dueDate, createdAt } = projects;
  return db
    .select({
      id,
      name,
      tag,
      status,
      dueDate,
      createdAt,
      lead: personColumns,
      goal: selectOwner(projects),
      objective: selectObjectiveLink(actor, projects.objectiveId),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.leadId));
}

type ProjectRow = Awaited<ReturnType<typeof selectProjects>>[number];

function toProjectView(actor: Actor, { goal, createdAt, ...fields }: ProjectRow, work: TagWork): Project {
  return {
    ...fields,
    ...describeOwner(actor, goal),
    ...work,
    level: goal.level,
    can: goalAbilities(actor, goal, fields.lead.id),
  };
}

export function makeProjectReader({ db, clock }: Dependencies) {
  const objectives = makeObjectiveRepository(db);

  return {
    async get(actor: Actor, id: ProjectId): Promise<Project> {
      const [row] = await selectProjects(db, actor).where(
        and(eq(projects.id, id), whereGoalVisible(actor, projects)),
      );
      const project = orNotFound(row);
      const getWork = await loadTagWork(db, actor, [project.tag]);
      return toProjectView(actor, project, getWork(project.tag));
    },

    async list(
      actor: Actor,
      { userId, teamId, tag, objectiveId, cursor }: ProjectFilter,
    ): Promise<Page<Project>> {
      const objective = objectiveId && visibleGoal(actor, await objectives.find(objectiveId));
      const rows = await selectProjects(db, actor)
        .where(
          and(
            userId && or(eq(projects.leadId, userId), eq(projects.userId, userId)),
            teamId && whereGoalWithin(actor, projects, teamId, weekAt(clock.now(), actor.timezone)),
            tag ? eq(projects.tag, tag) : undefined,
            objective && eq(projects.objectiveId, objective.id),
            whereGoalVisible(actor, projects),
            order.whereAfter(cursor),
          ),
        )
        .orderBy(order.columns)
        .limit(PROJECTS_A_PAGE + 1);
      const page = toPage(rows, (row) => [row.status, row.createdAt, row.id], PROJECTS_A_PAGE);
      const getWork = await loadTagWork(
        db,
        actor,
        page.data.map((row) => row.tag),
      );
      return mapPage(page, (row) => toProjectView(actor, row, getWork(row.tag)));
    },
  };
}

export type ProjectReader = ReturnType<typeof makeProjectReader>;
