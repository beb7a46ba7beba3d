import type { Kpi } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import { addWeeks, weekRange, weeksBetween } from "@quarterbeat/domain/time/week";
import { formatDay, formatNumber, formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import type { Colour } from "../../theme/theme";
import type { Coordinate } from "../common/chartScale";
import { type ChartGuide, type ChartPoint, LineChart } from "../common/LineChart";

const PAST_WEEK_COUNT = 12;

/** Three to six multiples of a round step that cover all `values`, in ascending order. */
function computeTickValues(values: number[]): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const minStep = (max - min || Math.abs(max) || 1) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.max(Math.ceil(max / step) - firstMultiple, 2) + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}

function createHorizontalLine(y: number): Coordinate[] {
  return [0, PAST_WEEK_COUNT].map((x) => ({ x, y }));
}

export function TrendChart({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const { name, trend, unit, target, threshold, direction } = kpi;
  const lastWeek = trend.at(-1)?.weekStart ?? currentWeek;
  const firstWeek = addWeeks(lastWeek, -PAST_WEEK_COUNT);
  const points = trend
    .filter(({ weekStart }) => weekStart >= firstWeek)
    .map(
      ({ weekStart, value }): ChartPoint => ({
        x: weeksBetween(firstWeek, weekStart),
        y: value,
        label: `${formatWeek(weekStart)}: ${formatValue(value, unit)}`,
        ...(isUnderperforming(kpi, value) && {
          colour: "bad-fill",
          detail: t(`kpi.underperforming.${direction}`),
        }),
      }),
    );
  const tickValues = computeTickValues([target, threshold, ...points.map(({ y }) => y)]);
  const worstTick = direction === "up" ? Math.min(...tickValues) : Math.max(...tickValues);
  const underperformingArea = [
    ...createHorizontalLine(threshold),
    ...createHorizontalLine(worstTick).reverse(),
  ];

  const createGuide = (label: string, value: number, colour: Colour): ChartGuide => ({
    name: `${label} ${formatValue(value, unit)}`,
    colour,
    points: createHorizontalLine(value),
  });
  return (
    <LineChart
      title={t("kpi.trend", { name })}
      points={points}
      guides={[
        createGuide(t("kpi.target"), target, "good-fill"),
        createGuide(t("kpi.threshold"), threshold, "bad-fill"),
      ]}
      area={{ colour: "bad-fill", vertices: underperformingArea }}
      xLabels={weekRange(firstWeek, lastWeek).map(formatDay)}
      yTicks={tickValues.map((value) => ({ value, label: formatNumber(value) }))}
      height={220}
    />
  );
}
