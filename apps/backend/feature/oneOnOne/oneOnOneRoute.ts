import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import {
  listedThreadSchema,
  markReadSchema,
  openThreadSchema,
  partnerSchema,
  sendMessageSchema,
  talkingPointSchema,
  threadMessageSchema,
  threadParamSchema,
  threadSchema,
  unreadSchema,
} from "@quarterbeat/contract/oneOnOne";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { created, describe, takes } from "../../lib/route";
import type { MessageUsecase } from "./messageUsecase";
import type { TalkingPointUsecase } from "./talkingPointUsecase";
import type { ThreadUsecase } from "./threadUsecase";

export function makeOneOnOneRoute(
  threads: ThreadUsecase,
  messages: MessageUsecase,
  talkingPoints: TalkingPointUsecase,
) {
  const id = takes("param", threadParamSchema);
  const page = takes("query", pageQuerySchema);

  return new Hono<CompanyEnv>()
    .get(
      "/one-on-ones",
      describe("Your one-on-ones, the latest first", 200, pageOf(listedThreadSchema)),
      page,
      async (c) => c.json(await threads.list(c.var.actor, c.req.valid("query"))),
    )
    .post(
      "/one-on-ones",
      describe("Open a one-on-one, or get the one that you two have", 201, threadSchema),
      takes("json", openThreadSchema),
      async (c) => created(c, await threads.open(c.var.actor, c.req.valid("json"))),
    )
    .get(
      "/one-on-ones/unread",
      describe("How many messages you have not read", 200, unreadSchema),
      async (c) => c.json({ count: await threads.countUnread(c.var.actor) }),
    )
    .get(
      "/one-on-ones/partners",
      describe("Your managers and your own people", 200, pageOf(partnerSchema)),
      takes("query", directoryQuerySchema),
      async (c) => c.json(await threads.listPartners(c.var.actor, c.req.valid("query"))),
    )
    .get("/one-on-ones/:id", describe("One of your one-on-ones", 200, threadSchema), id, async (c) =>
      c.json(await threads.get(c.var.actor, c.req.valid("param").id)),
    )
    .get(
      "/one-on-ones/:id/messages",
      describe("A one-on-one's messages, newest first", 200, pageOf(threadMessageSchema)),
      id,
      page,
      async (c) => c.json(await messages.list(c.var.actor, c.req.valid("param").id, c.req.valid("query"))),
    )
    .post(
      "/one-on-ones/:id/messages",
      describe("Send a message or a question", 201, threadMessageSchema),
      id,
      takes("json", sendMessageSchema),
      async (c) => created(c, await messages.send(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .post(
      "/one-on-ones/:id/read",
      describe("Mark messages as read", 204),
      id,
      takes("json", markReadSchema),
      async (c) => {
        await messages.markRead(c.var.actor, c.req.valid("param").id, c.req.valid("json").upTo);
        return c.body(null, 204);
      },
    )
    .get(
      "/one-on-ones/:id/talking-points",
      describe("What the member's weeks and goals suggest talking about", 200, pageOf(talkingPointSchema)),
      id,
      async (c) => c.json(toSinglePage(await talkingPoints.list(c.var.actor, c.req.valid("param").id))),
    );
}

export type OneOnOneRoute = ReturnType<typeof makeOneOnOneRoute>;
