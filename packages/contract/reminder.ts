import { uuidSchema } from "@quarterbeat/domain/ids";
import { REMINDER_KINDS } from "@quarterbeat/domain/reminder/schedule";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { dateSchema, instantSchema, personSchema } from "./fields";
import type { Topic } from "./topic";

export const REMINDERS_TOPIC: Topic = "reminders";
export const DELIVERY_TOPIC: Topic = "mail-delivery";
/** How far back admins see what was sent and what failed. */
export const DELIVERY_DAYS = 14;

const slotSchema = z.object({
  weekday: z.int().min(1).max(7).nullable().describe("1 for Monday to 7 for Sunday; null for every day"),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):(00|15|30|45)$/, t("reminder.errors.time"))
    .describe("On the recipient's own clock"),
});

export const reminderParamSchema = z.object({ kind: z.enum(REMINDER_KINDS) });

export const reminderSchema = slotSchema.extend({
  ...reminderParamSchema.shape,
  id: uuidSchema,
  active: z.boolean(),
  own: slotSchema.nullable().describe("The caller's own day and time, which replace the company's"),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const editReminderSchema = reminderSchema.pick({ weekday: true, time: true, active: true }).partial();
export type EditReminder = z.infer<typeof editReminderSchema>;

export const ownSlotSchema = slotSchema.partial();
export type OwnSlot = z.infer<typeof ownSlotSchema>;

export const deliveryTotalsSchema = z.object({ sent: z.number(), retrying: z.number(), failed: z.number() });
export type DeliveryTotals = z.infer<typeof deliveryTotalsSchema>;

export const mailFailureSchema = reminderParamSchema.extend({
  person: personSchema,
  period: dateSchema.describe("The week or due date that the mail is about"),
  retrying: z.boolean(),
  attempts: z.number(),
  reason: z.string(),
  triedAt: instantSchema,
});
export type MailFailure = z.infer<typeof mailFailureSchema>;
