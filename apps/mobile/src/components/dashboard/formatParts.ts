import type { Health } from "@quarterbeat/contract/health";
import type { HealthPart } from "@quarterbeat/domain/health/weights";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";
import { formatAverage } from "@quarterbeat/i18n/formatHealth";

/** Each part of the health score in its own unit: 43%, 3.8, 4 of 5. A part without data is a dash. */
export function formatParts({ parts, happiness, reports }: Health): Record<HealthPart, string> {
  const { submitted, expected } = reports;
  return {
    objectives: formatPercent(parts.objectives),
    happiness: formatAverage(happiness),
    submission: expected > 0 ? t("health.outOf", { part: submitted, whole: expected }) : "–",
    overdue: formatPercent(parts.overdue),
  };
}
