import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { PROJECT_STATUSES } from "@quarterbeat/domain/goal/project";
import { objectiveIdSchema, projectIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { dateSchema, nameSchema, personSchema } from "./fields";
import { goalFilterSchema, goalOwnerIdSchema } from "./goal";
import { objectiveLinkSchema } from "./objective";
import { tagSchema, tagWorkSchema } from "./tag";
import type { Topic } from "./topic";

export const PROJECTS_TOPIC: Topic = "projects";

export const projectSchema = tagWorkSchema.extend({
  id: projectIdSchema,
  level: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  ownerName: z.string(),
  lead: personSchema,
  name: z.string(),
  status: z.enum(PROJECT_STATUSES),
  dueDate: dateSchema.nullable(),
  objective: objectiveLinkSchema.nullable(),
  can: z.object({ edit: z.boolean(), update: z.boolean().describe("Set its status") }),
});
export type Project = z.infer<typeof projectSchema>;

export const projectParamSchema = z.object({ id: projectIdSchema });

export const projectFilterSchema = goalFilterSchema.extend({
  tag: tagSchema.optional(),
  objectiveId: objectiveIdSchema.optional(),
});
export type ProjectFilter = z.infer<typeof projectFilterSchema>;

export const createProjectSchema = z.object({
  id: projectIdSchema,
  level: z.enum(GOAL_LEVELS),
  ownerId: goalOwnerIdSchema,
  leadId: userIdSchema.optional(),
  name: nameSchema,
  tag: tagSchema,
  status: z.enum(PROJECT_STATUSES).optional(),
  dueDate: dateSchema.nullish(),
  objectiveId: objectiveIdSchema.nullish(),
});
export type CreateProject = z.infer<typeof createProjectSchema>;

export const editProjectSchema = createProjectSchema.omit({ id: true, level: true, ownerId: true }).partial();
export type EditProject = z.infer<typeof editProjectSchema>;
