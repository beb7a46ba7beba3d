import type { Slot } from "@quarterbeat/domain/reminder/schedule";
import { toDay } from "@quarterbeat/domain/time/calendar";

import { t } from "./index";

/** Monday, for 1 */
export function formatWeekday(weekday: number): string {
  return toDay("2000-01-01").day(weekday).format("dddd");
}

/** every Friday at 15:00, or every day at 09:00 */
export function formatSlot({ weekday, time }: Slot): string {
  return weekday === null
    ? t("reminder.dailyAt", { time })
    : t("reminder.weeklyAt", { day: formatWeekday(weekday), time });
}
