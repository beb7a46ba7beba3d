import { type CalendarDate, dateAt, daysBetween, toDay } from "@quarterbeat/domain/time/calendar";
import { HOUR, type Instant, MINUTE } from "@quarterbeat/domain/time/instant";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { sundayOf, type WeekStart } from "@quarterbeat/domain/time/week";

import { t } from "./index";

/** 15 Feb */
export function formatDay(date: CalendarDate): string {
  return toDay(date).format("D MMM");
}

/** Mon 15 Feb 2027 */
export function formatDate(date: CalendarDate): string {
  return toDay(date).format("ddd D MMM YYYY");
}

/** 15–21 Feb, or 29 Mar – 4 Apr */
export function formatDays(first: CalendarDate, last: CalendarDate): string {
  return toDay(first).isSame(toDay(last), "month")
    ? `${toDay(first).date()}–${formatDay(last)}`
    : `${formatDay(first)} – ${formatDay(last)}`;
}

export function formatWeek(week: WeekStart): string {
  return formatDays(week, sundayOf(week));
}

/** January, for 1 */
export function formatMonth(month: number): string {
  return toDay("2000-01-01")
    .month(month - 1)
    .format("MMMM");
}

/** 2027 Q1 */
export function formatQuarter(quarter: Quarter): string {
  return quarter.replace("-", " ");
}

/** just now, 5 min ago, 3 h ago, yesterday, 9 days ago, 15 Feb 2027 */
export function formatAgo(instant: Instant, now: Instant, timezone: string): string {
  const elapsed = Date.parse(now) - Date.parse(instant);
  if (elapsed < MINUTE) return t("common.justNow");
  if (elapsed < HOUR) return t("common.minutesAgo", { count: Math.floor(elapsed / MINUTE) });
  const date = dateAt(instant, timezone);
  const days = daysBetween(date, dateAt(now, timezone));
  if (days === 0) return t("common.hoursAgo", { count: Math.floor(elapsed / HOUR) });
  return days < 30 ? t("common.daysAgo", { count: days }) : toDay(date).format("D MMM YYYY");
}

// 15 digits keep all that a person can type, and drop the noise of binary fractions.
const numberFormat = new Intl.NumberFormat("en", { maximumSignificantDigits: 15 });

export function formatNumber(value: number): string {
  return numberFormat.format(value === 0 ? 0 : value);
}

/** A ratio from 0 to 1 as a whole percentage, or a dash where there is none. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? "–" : `${Math.round(ratio * 100)}%`;
}
