import { reviewQueueSchema, reviewSchema, weekReviewSchema } from "@quarterbeat/contract/review";
import { personWeekParamSchema } from "@quarterbeat/contract/week";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { ReviewUsecase } from "./reviewUsecase";

const REVIEW = "/weeks/:weekStart/people/:userId/review";

export function makeReviewRoute(reviews: ReviewUsecase) {
  const week = takes("param", personWeekParamSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/review-queue",
      describe("The weeks that wait for your review", 200, reviewQueueSchema),
      async (c) => c.json(await reviews.readQueue(c.var.actor)),
    )
    .get(
      REVIEW,
      describe("A week's review, and the feedback that you can give", 200, weekReviewSchema),
      week,
      async (c) => c.json(await reviews.read(c.var.actor, c.req.valid("param"))),
    )
    .put(
      REVIEW,
      describe("Mark a week as reviewed, as the person's manager", 200, reviewSchema),
      week,
      async (c) => c.json(await reviews.review(c.var.actor, c.req.valid("param"))),
    );
}

export type ReviewRoute = ReturnType<typeof makeReviewRoute>;
