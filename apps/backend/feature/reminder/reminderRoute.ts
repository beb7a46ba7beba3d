import { pageOf } from "@quarterbeat/contract/page";
import {
  editReminderSchema,
  ownSlotSchema,
  reminderParamSchema,
  reminderSchema,
} from "@quarterbeat/contract/reminder";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { toSinglePage } from "../../lib/paging";
import { describe, takes } from "../../lib/route";
import type { ReminderUsecase } from "./reminderUsecase";

export function makeReminderRoute(reminders: ReminderUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/reminders",
      describe("When the reminders and the weekly e-mail go out", 200, pageOf(reminderSchema)),
      async (c) => c.json(toSinglePage(await reminders.list(c.var.actor))),
    )
    .patch(
      "/reminders/:kind",
      describe("Set the company's day and time, or switch a mail off for everyone", 200, reminderSchema),
      takes("param", reminderParamSchema),
      takes("json", editReminderSchema),
      async (c) => c.json(await reminders.edit(c.var.actor, c.req.valid("param").kind, c.req.valid("json"))),
    )
    .put(
      "/reminders/:kind/own",
      describe("Choose one's own day and time", 200, reminderSchema),
      takes("param", reminderParamSchema),
      takes("json", ownSlotSchema),
      async (c) =>
        c.json(await reminders.setOwn(c.var.actor, c.req.valid("param").kind, c.req.valid("json"))),
    )
    .delete(
      "/reminders/:kind/own",
      describe("Go back to the company's day and time", 200, reminderSchema),
      takes("param", reminderParamSchema),
      async (c) => c.json(await reminders.setOwn(c.var.actor, c.req.valid("param").kind, null)),
    );
}

export type ReminderRoute = ReturnType<typeof makeReminderRoute>;
