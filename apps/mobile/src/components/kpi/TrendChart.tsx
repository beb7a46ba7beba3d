import type { Kpi } from "@quarterbeat/contract/kpi";
import { addWeeks, weekRange, weeksBetween } from "@quarterbeat/domain/time/week";
import { formatDay, formatNumber, formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import type { Colour } from "../../theme/theme";
import { type ChartGuide, LineChart } from "../common/LineChart";

const WEEKS_BACK = 12;

/** Three to six round numbers that take in all the values. */
function roundTicks(values: number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = (high - low || Math.abs(high) || 1) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  return Array.from(
    { length: Math.max(Math.ceil(high / step) - first, 2) + 1 },
    (_, index) => (first + index) * step,
  );
}

export function TrendChart({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const { name, trend, unit, target, threshold } = kpi;
  const lastWeek = trend.at(-1)?.weekStart ?? currentWeek;
  const firstWeek = addWeeks(lastWeek, -WEEKS_BACK);
  const points = trend
    .filter(({ weekStart }) => weekStart >= firstWeek)
    .map(({ weekStart, value }) => ({
      x: weeksBetween(firstWeek, weekStart),
      y: value,
      label: `${formatWeek(weekStart)}: ${formatValue(value, unit)}`,
    }));

  const level = (label: string, y: number, colour: Colour): ChartGuide => ({
    name: `${label} ${formatValue(y, unit)}`,
    colour,
    points: [0, WEEKS_BACK].map((x) => ({ x, y })),
  });
  return (
    <LineChart
      title={t("kpi.trend", { name })}
      points={points}
      guides={[level(t("kpi.target"), target, "good-fill"), level(t("kpi.threshold"), threshold, "bad-fill")]}
      xLabels={weekRange(firstWeek, lastWeek).map(formatDay)}
      yTicks={roundTicks([target, threshold, ...points.map(({ y }) => y)]).map((value) => ({
        value,
        label: formatNumber(value),
      }))}
      height={220}
    />
  );
}
