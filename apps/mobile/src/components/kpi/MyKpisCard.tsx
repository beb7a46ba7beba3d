import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";

export function MyKpisCard(_props: { week: WeekStart }): ReactNode {
  return null;
}
