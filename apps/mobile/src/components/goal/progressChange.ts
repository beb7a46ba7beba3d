import { t } from "@quarterbeat/i18n";

import type { Tone } from "../../theme/theme";

/** Describes a difference of two progress ratios in whole percentage points; null if it rounds to 0. */
export function describeProgressChange(change: number): { label: string; tone: Tone } | null {
  const points = Math.round(change * 100);
  if (points === 0) return null;
  return {
    label: t("keyResult.moved", { sign: points > 0 ? "+" : "−", count: Math.abs(points) }),
    tone: points > 0 ? "good" : "bad",
  };
}
