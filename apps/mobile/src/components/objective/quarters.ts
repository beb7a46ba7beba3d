import { type Quarter, quarterDates, quarterOf } from "@quarterbeat/domain/time/quarter";
import { formatDays } from "@quarterbeat/i18n/format";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";

export function formatQuarterDays(quarter: Quarter, startMonth: number): string {
  const { first, last } = quarterDates(quarter, startMonth);
  return formatDays(first, last);
}

export function useCurrentQuarter(): Quarter {
  return quarterOf(useToday().currentWeek, useMember().quarterStartMonth);
}
