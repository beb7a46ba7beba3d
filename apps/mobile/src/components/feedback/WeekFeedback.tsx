import type { PersonWeek } from "@quarterbeat/contract/week";
import type { ReactNode } from "react";

export function WeekFeedback(_props: { week: PersonWeek }): ReactNode {
  return null;
}
