import { ITEM_ENTRY_KINDS } from "@quarterbeat/domain/feed/kinds";
import { teamIdSchema, uuidSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, personSchema } from "./fields";
import { type Item, itemSchema, itemTopic } from "./item";
import { checkInSchema } from "./keyResult";
import { pageQuerySchema } from "./page";
import { tagSchema } from "./tag";
import type { Topic } from "./topic";
import { teamWeekTopic, weekTopic } from "./week";

export const FEED_TOPIC: Topic = "feed";

/** The topics of every read that includes the item's like and comment counts. */
export function getReactionTopics({ id, userId, teamId }: Pick<Item, "id" | "userId" | "teamId">): Topic[] {
  return [itemTopic(id), weekTopic(userId), teamWeekTopic(teamId), FEED_TOPIC];
}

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
