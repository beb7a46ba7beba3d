import type { UserId } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, personSchema, weekStartSchema } from "./fields";
import { pairSchema } from "./oneOnOne";
import type { Topic } from "./topic";

/** What is said of a person's whole weeks: reviews, comments and upvotes. */
export const feedbackTopic = (userId: UserId): Topic => `feedback:${userId}`;

export const reviewSchema = z.object({ reviewer: personSchema, reviewedAt: instantSchema });
export type Review = z.infer<typeof reviewSchema>;

export const weekReviewSchema = z.object({
  review: reviewSchema.nullable().describe("Null until it is reviewed, and for those who cannot discuss it"),
  oneOnOne: pairSchema.nullable().describe("Null unless one of you manages the other"),
  can: z.object({
    review: z.boolean(),
    discuss: z.boolean().describe("Read and write comments about the whole week"),
    upvote: z.boolean(),
  }),
});
export type WeekReview = z.infer<typeof weekReviewSchema>;

export const weekToReviewSchema = z.object({
  person: personSchema,
  weekStart: weekStartSchema,
  submittedAt: instantSchema,
});
export type WeekToReview = z.infer<typeof weekToReviewSchema>;

export const reviewQueueSchema = z.object({
  count: z.number(),
  weeks: z.array(weekToReviewSchema).describe("The first 50: last week's before this week's, then by name"),
});
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;
