import { ITEM_ENTRY_KINDS } from "@quarterbeat/domain/feed/kinds";
import { teamIdSchema, uuidSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, personSchema } from "./fields";
import { itemSchema } from "./item";
import { checkInSchema } from "./keyResult";
import { pageQuerySchema } from "./page";
import { tagSchema } from "./tag";
import type { Topic } from "./topic";

export const FEED_TOPIC: Topic = "feed";

export const feedQuerySchema = pageQuerySchema.extend({
  teamId: teamIdSchema.optional().describe("A team with its sub-teams"),
  tag: tagSchema.optional(),
});
export type FeedFilter = z.infer<typeof feedQuerySchema>;

const entrySchema = z.object({
  id: uuidSchema,
  at: instantSchema,
  person: personSchema.describe("Who did it"),
});

export const feedEntrySchema = z.discriminatedUnion("kind", [
  entrySchema.extend({ kind: z.enum(ITEM_ENTRY_KINDS), item: itemSchema }),
  entrySchema.extend({
    kind: z.literal("upvote"),
    upvote: z.object({ id: uuidSchema, to: personSchema, note: z.string().nullable() }),
  }),
  entrySchema.extend({ kind: z.literal("checkIn"), checkIn: checkInSchema }),
]);
export type FeedEntry = z.infer<typeof feedEntrySchema>;
