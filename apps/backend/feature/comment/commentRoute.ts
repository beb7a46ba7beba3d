import {
  commentParamSchema,
  commentSchema,
  editCommentSchema,
  postCommentSchema,
} from "@quarterbeat/contract/comment";
import { directoryQuerySchema } from "@quarterbeat/contract/directory";
import { personSchema } from "@quarterbeat/contract/fields";
import { itemParamSchema } from "@quarterbeat/contract/item";
import { pageOf, pageQuerySchema } from "@quarterbeat/contract/page";
import { personWeekParamSchema } from "@quarterbeat/contract/week";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { created, describe, takes } from "../../lib/route";
import type { CommentUsecase } from "./commentUsecase";
import type { Conversations } from "./conversation";

const WEEK_COMMENTS = "/weeks/:weekStart/people/:userId/comments";

export function makeCommentRoute(comments: CommentUsecase, { aboutItem, aboutWeek }: Conversations) {
  const item = takes("param", itemParamSchema);
  const week = takes("param", personWeekParamSchema);
  const id = takes("param", commentParamSchema);
  const page = takes("query", pageQuerySchema);
  const comment = takes("json", postCommentSchema);

  return new Hono<CompanyEnv>()
    .get(
      "/items/:id/comments",
      describe("An item's comments, oldest first", 200, pageOf(commentSchema)),
      item,
      page,
      async (c) => {
        const conversation = await aboutItem(c.var.actor, c.req.valid("param").id);
        return c.json(await comments.list(c.var.actor, conversation, c.req.valid("query")));
      },
    )
    .post(
      "/items/:id/comments",
      describe("Comment on an item", 201, commentSchema),
      item,
      comment,
      async (c) => {
        const conversation = await aboutItem(c.var.actor, c.req.valid("param").id);
        return created(c, await comments.post(c.var.actor, conversation, c.req.valid("json")));
      },
    )
    .get(
      "/items/:id/mentionable",
      describe("The best matches among those who can read an item", 200, pageOf(personSchema)),
      item,
      takes("query", directoryQuerySchema.pick({ q: true })),
      async (c) => {
        const conversation = await aboutItem(c.var.actor, c.req.valid("param").id);
        const data = await comments.suggestMentions(c.var.actor, conversation, c.req.valid("query").q ?? "");
        return c.json(toSinglePage(data));
      },
    )
    .get(
      WEEK_COMMENTS,
      describe("Comments about a whole week, oldest first", 200, pageOf(commentSchema)),
      week,
      page,
      async (c) => {
        const conversation = await aboutWeek(c.var.actor, c.req.valid("param"));
        return c.json(await comments.list(c.var.actor, conversation, c.req.valid("query")));
      },
    )
    .post(
      WEEK_COMMENTS,
      describe("Comment on a whole week", 201, commentSchema),
      week,
      comment,
      async (c) => {
        const conversation = await aboutWeek(c.var.actor, c.req.valid("param"));
        return created(c, await comments.post(c.var.actor, conversation, c.req.valid("json")));
      },
    )
    .patch(
      "/comments/:id",
      describe("Edit your comment", 200, commentSchema),
      id,
      takes("json", editCommentSchema),
      async (c) => c.json(await comments.edit(c.var.actor, c.req.valid("param").id, c.req.valid("json"))),
    )
    .delete("/comments/:id", describe("Delete your comment, or as an admin anyone's", 204), id, async (c) => {
      await comments.remove(c.var.actor, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .post(
      "/comments/:id/restore",
      describe("Undo deleting your comment", 200, commentSchema),
      id,
      async (c) => c.json(await comments.restore(c.var.actor, c.req.valid("param").id)),
    );
}

export type CommentRoute = ReturnType<typeof makeCommentRoute>;
