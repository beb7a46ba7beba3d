import { dateSchema } from "@quarterbeat/contract/fields";
import { quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { type WeekStart, weekOf } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";

/** The week that a screen's address names, or else this one, with its place in the quarter in words. */
export function useChosenWeek(named: string | undefined): { week: WeekStart; position: string } {
  const { currentWeek } = useToday();
  const { quarterStartMonth } = useMember();
  const week = weekOf(dateSchema.safeParse(named).data ?? currentWeek);
  const weeks = weeksOfQuarter(quarterOf(week, quarterStartMonth), quarterStartMonth);
  return { week, position: t("week.position", { number: weeks.indexOf(week) + 1, count: weeks.length }) };
}
