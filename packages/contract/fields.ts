import { userIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { isTimezone, toDay } from "@quarterbeat/domain/time/calendar";
import { toInstant } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

/** Trimmed text that PostgreSQL can store: no NUL, and no half of a surrogate pair. It may be empty. */
export function optionalText(max: number): z.ZodString {
  return z
    .string({ error: t("errors.field.required") })
    .trim()
    .refine((value) => value.length <= max || [...value].length <= max, t("errors.field.tooLong", { max }))
    .refine((value) => !/[\0\p{Cs}]/u.test(value), t("errors.field.unreadable"))
    .meta({ maxLength: max });
}

export function requiredText(max: number): z.ZodString {
  return optionalText(max).min(1, t("errors.field.required")).meta({ maxLength: max });
}

export const nameSchema = requiredText(LIMITS.name);
export const messageSchema = requiredText(LIMITS.message);

export const emailSchema = z
  .string({ error: t("errors.field.email") })
  .trim()
  .toLowerCase()
  .max(254, { error: t("errors.field.email"), abort: true })
  .regex(z.regexes.email, t("errors.field.email"));

export const timezoneSchema = z.string().max(64).refine(isTimezone, t("errors.field.timezone"));

const isInOurEra = (date: string): boolean => date >= "1970" && date < "2200";
const dateError = { error: t("errors.field.date"), abort: true };

export const dateSchema = z.iso.date(dateError).refine(isInOurEra, dateError);

export const weekStartSchema = dateSchema
  .refine((date) => toDay(date).day() === 1, t("errors.field.monday"))
  .brand<"WeekStart">();

export const instantSchema = z.iso
  .datetime({ offset: true, ...dateError })
  .refine(isInOurEra, dateError)
  .overwrite(toInstant);

export const quarterSchema = z.string().regex(/^2[01]\d\d-Q[1-4]$/, t("errors.field.quarter"));

/** A person, as far as a name on screen needs. */
export const personSchema = z.object({ id: userIdSchema, name: z.string() });
export type Person = z.infer<typeof personSchema>;
