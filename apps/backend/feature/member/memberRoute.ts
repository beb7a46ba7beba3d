import {
  editMemberSchema,
  handOverSchema,
  memberFilterSchema,
  memberParamSchema,
  memberSchema,
  restoreMemberSchema,
} from "@quarterbeat/contract/member";
import { pageOf } from "@quarterbeat/contract/page";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { MemberReader } from "./memberReader";
import type { MemberUsecase } from "./memberUsecase";

export function makeMemberRoute(members: MemberUsecase, reader: MemberReader) {
  const person = takes("param", memberParamSchema);
  return new Hono<CompanyEnv>()
    .get(
      "/members",
      describe("The company's people, by name", 200, pageOf(memberSchema)),
      takes("query", memberFilterSchema),
      async (c) => c.json(await reader.list(c.var.actor, c.req.valid("query"))),
    )
    .get("/members/:userId", describe("A person's role and teams", 200, memberSchema), person, async (c) =>
      c.json(await reader.get(c.var.actor, c.req.valid("param").userId)),
    )
    .patch(
      "/members/:userId",
      describe("Change a person's role or teams", 200, memberSchema),
      person,
      takes("json", editMemberSchema),
      async (c) => c.json(await members.edit(c.var.actor, c.req.valid("param").userId, c.req.valid("json"))),
    )
    .post(
      "/members/:userId/deactivate",
      describe("End a person's access, and hand over their goals", 200, memberSchema),
      person,
      takes("json", handOverSchema),
      async (c) =>
        c.json(await members.deactivate(c.var.actor, c.req.valid("param").userId, c.req.valid("json"))),
    )
    .post(
      "/members/:userId/restore",
      describe("Give a leaver their role and teams back", 200, memberSchema),
      person,
      takes("json", restoreMemberSchema),
      async (c) =>
        c.json(await members.restore(c.var.actor, c.req.valid("param").userId, c.req.valid("json"))),
    )
    .post(
      "/leave",
      describe("Leave the company. Your manager takes over your goals.", 204),
      requireSession,
      async (c) => {
        await members.leave(c.var.actor);
        return c.body(null, 204);
      },
    );
}

export type MemberRoute = ReturnType<typeof makeMemberRoute>;
