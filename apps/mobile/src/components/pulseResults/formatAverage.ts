import type { PulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { t } from "@quarterbeat/i18n";

/** 3.8, about 4.5, or a dash while it is hidden. */
export function formatAverage({ average, approximate }: PulseAverage): string {
  if (average === null) return "–";
  return approximate ? t("pulseResults.about", { average: average.toFixed(1) }) : average.toFixed(1);
}
