import type { Dashboard } from "@quarterbeat/contract/dashboard";
import type { Health } from "@quarterbeat/contract/health";
import type { HealthPart } from "@quarterbeat/domain/health/weights";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";

import type { Tone } from "../../theme/theme";
import { formatAverage } from "../pulseResults/formatAverage";

export function formatScore(score: number | null): string {
  return score === null ? "–" : String(Math.round(score));
}

/** Each part in its own unit: 43%, 3.8, 4 of 5. */
export function formatParts({ parts, happiness, reports }: Health): Record<HealthPart, string> {
  return {
    objectives: formatPercent(parts.objectives),
    happiness: formatAverage(happiness),
    submission: t("health.outOf", { part: reports.submitted, whole: reports.expected }),
    overdue: formatPercent(parts.overdue),
  };
}

/** An open week has not had its reports yet, so it stands beside last week and shows no change. */
export function describeChange({ score, soFar, lastWeekScore }: Dashboard["health"]): {
  text: string;
  tone: Tone;
} {
  if (score === null) return { text: t("health.noScore"), tone: "neutral" };
  if (lastWeekScore === null) return { text: soFar ? t("health.soFar") : "", tone: "neutral" };
  if (soFar) return { text: t("health.soFarBeside", { score: formatScore(lastWeekScore) }), tone: "neutral" };
  // Between the scores as shown, so that 61 and 62 are never "the same".
  const change = Math.round(score) - Math.round(lastWeekScore);
  if (change === 0) return { text: t("health.noChange"), tone: "neutral" };
  return change > 0
    ? { text: t("health.change", { change: `+${change}` }), tone: "good" }
    : { text: t("health.change", { change: `−${-change}` }), tone: "bad" };
}
