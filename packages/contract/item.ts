import {
  categoryIdSchema,
  type ItemId,
  itemIdSchema,
  keyResultIdSchema,
  objectiveIdSchema,
  teamIdSchema,
  userIdSchema,
} from "@quarterbeat/domain/ids";
import { CATEGORY_KINDS, ITEM_SOURCES, ITEM_STATUSES } from "@quarterbeat/domain/item/item";
import { LIMITS } from "@quarterbeat/domain/limits";
import { VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { dateSchema, instantSchema, personSchema, requiredText, weekStartSchema } from "./fields";
import type { Topic } from "./topic";

export const itemTopic = (id: ItemId): Topic => `item:${id}`;

export const itemTextSchema = requiredText(LIMITS.itemText);

export const itemSchema = z.object({
  id: itemIdSchema,
  userId: userIdSchema,
  author: personSchema,
  teamId: teamIdSchema,
  audience: z.object({ teamName: z.string(), visibility: z.enum(VISIBILITIES) }),
  weekStart: weekStartSchema.describe("The first week that shows it"),
  lastWeek: weekStartSchema.nullable().describe("The last week that shows it; null while it carries over"),
  categoryId: categoryIdSchema.describe("Where it is listed: a finished plan is under Progress"),
  categoryName: z.string(),
  kind: z.enum(CATEGORY_KINDS).describe("What it was written as"),
  status: z.enum(ITEM_STATUSES),
  text: z.string().describe("Empty once an admin has removed it"),
  tags: z.array(z.string()),
  dueDate: dateSchema.nullable(),
  keyResultId: keyResultIdSchema.nullable(),
  keyResult: z.object({ title: z.string(), objectiveId: objectiveIdSchema }).nullable(),
  source: z.enum(ITEM_SOURCES),
  externalRef: z.string().nullable(),
  externalKey: z.string().nullable(),
  externalUrl: z.string().nullable(),
  unassigned: z.boolean(),
  likeCount: z.number(),
  likedByMe: z.boolean(),
  commentCount: z.number(),
  hasUnansweredQuestion: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  can: z.object({
    edit: z.boolean().describe("Change anything about it, or delete it"),
    move: z.boolean().describe("Finish, drop, reopen or re-date it"),
    removeText: z.boolean(),
  }),
});
export type Item = z.infer<typeof itemSchema>;

export const itemParamSchema = z.object({ id: itemIdSchema });

export const addItemSchema = z.object({
  id: itemIdSchema,
  weekStart: weekStartSchema,
  categoryId: categoryIdSchema,
  text: itemTextSchema,
  dueDate: dateSchema.nullish(),
  keyResultId: keyResultIdSchema.nullish(),
  teamId: teamIdSchema.optional(),
});
export type AddItem = z.infer<typeof addItemSchema>;

export const editItemSchema = addItemSchema.omit({ id: true, weekStart: true }).partial();
export type EditItem = z.infer<typeof editItemSchema>;

export const moveItemSchema = z.object({ weekStart: weekStartSchema });
