import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import { personSchema } from "@quarterbeat/contract/fields";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { DirectoryQuery } from "../../query/directoryQuery";

export function makeDirectoryRoute(directory: DirectoryQuery) {
  return new Hono<CompanyEnv>().get(
    "/directory",
    describe("The active colleagues whom you can see, by name, without observers", 200, pageOf(personSchema)),
    takes("query", directoryQuerySchema),
    async (c) => c.json(await directory.list(c.var.actor, c.req.valid("query"))),
  );
}

export type DirectoryRoute = ReturnType<typeof makeDirectoryRoute>;
