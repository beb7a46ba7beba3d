import { upvoteIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { z } from "zod";

import { instantSchema, optionalText, personSchema, weekStartSchema } from "./fields";
import { pageQuerySchema } from "./page";

export const giveUpvoteSchema = z.object({
  id: upvoteIdSchema,
  toId: userIdSchema,
  weekStart: weekStartSchema,
  note: optionalText(LIMITS.message).nullish(),
});
export type GiveUpvote = z.infer<typeof giveUpvoteSchema>;

export const upvoteSchema = giveUpvoteSchema.extend({
  fromId: userIdSchema,
  from: personSchema,
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type Upvote = z.infer<typeof upvoteSchema>;

export const upvoteQuerySchema = pageQuerySchema.extend({
  toId: userIdSchema,
  first: weekStartSchema,
  last: weekStartSchema,
});
export type UpvoteFilter = z.infer<typeof upvoteQuerySchema>;
