import { feedEntrySchema, feedQuerySchema } from "@quarterbeat/contract/feed";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { FeedUsecase } from "./feedUsecase";

export function makeFeedRoute(feed: FeedUsecase) {
  return new Hono<CompanyEnv>().get(
    "/feed",
    describe("Items, likes, upvotes and check-ins, newest first", 200, pageOf(feedEntrySchema)),
    takes("query", feedQuerySchema),
    async (c) => c.json(await feed.list(c.var.actor, c.req.valid("query"))),
  );
}

export type FeedRoute = ReturnType<typeof makeFeedRoute>;
