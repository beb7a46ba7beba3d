import type { ReactNode } from "react";

import { useScheme } from "../../theme/theme";
import type { CalendarProps } from "./Calendar";

export function Calendar({ label, value, onChange }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      onChange={(event) => onChange(event.target.value)}
      className="h-11 rounded-xl border border-outline bg-card px-3 font-body text-ink text-lg"
      style={{ colorScheme: useScheme() }}
    />
  );
}
