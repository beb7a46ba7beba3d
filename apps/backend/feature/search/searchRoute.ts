import { pageOf } from "@quarterbeat/contract/page";
import { hitSchema, searchQuerySchema } from "@quarterbeat/contract/search";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { SearchQuery } from "../../query/searchQuery";

export function makeSearchRoute(query: SearchQuery) {
  return new Hono<CompanyEnv>().get(
    "/search",
    describe("Find people, goals, projects, tags and items", 200, pageOf(hitSchema)),
    takes("query", searchQuerySchema),
    async (c) => c.json(await query.search(c.var.actor, c.req.valid("query"))),
  );
}

export type SearchRoute = ReturnType<typeof makeSearchRoute>;
