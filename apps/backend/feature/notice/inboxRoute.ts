import { inboxSchema, markReadSchema, noticeSchema } from "@quarterbeat/contract/notice";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { InboxUsecase } from "./inboxUsecase";

export function makeInboxRoute(inbox: InboxUsecase) {
  return new Hono<CompanyEnv>()
    .get("/inbox", describe("What you owe, and how many notices are unread", 200, inboxSchema), async (c) =>
      c.json(await inbox.read(c.var.actor)),
    )
    .get(
      "/notifications",
      describe("Your notices, newest first", 200, pageOf(noticeSchema)),
      takes("query", pageQuerySchema),
      async (c) => c.json(await inbox.listNotices(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/notifications/read",
      describe("Mark your notices as read", 204),
      takes("json", markReadSchema),
      async (c) => {
        await inbox.markRead(c.var.actor, c.req.valid("json"));
        return c.body(null, 204);
      },
    );
}

export type InboxRoute = ReturnType<typeof makeInboxRoute>;
