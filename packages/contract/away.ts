import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { personSchema, weekStartSchema } from "./fields";

const periodSchema = z.object({ firstWeek: weekStartSchema, lastWeek: weekStartSchema });

export const awaySchema = z.object({
  person: personSchema,
  currentWeek: weekStartSchema.describe("In the person's time zone"),
  periods: z.array(periodSchema).describe("From last week on"),
});
export type Away = z.infer<typeof awaySchema>;

export const markAwaySchema = periodSchema
  .extend({ away: z.boolean() })
  .refine(({ firstWeek, lastWeek }) => firstWeek <= lastWeek, {
    path: ["lastWeek"],
    error: t("away.errors.order"),
  });
export type MarkAway = z.infer<typeof markAwaySchema>;
