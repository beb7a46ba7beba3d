import type { Kpi } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import { addWeeks, weekRange, weeksBetween } from "@quarterbeat/domain/time/week";
import { formatDay, formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import type { Colour } from "../../theme/theme";
import type { Coordinate } from "../common/chartScale";
import { type ChartGuide, type ChartPoint, LineChart } from "../common/LineChart";
import { computeAxisTicks } from "./axisTicks";

const MIN_WEEK_SPAN = 4;
const MAX_WEEK_SPAN = 12;

export function TrendChart({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const { name, trend, unit, target, threshold, direction } = kpi;
  const lastWeek = trend.at(-1)?.weekStart ?? currentWeek;
  const visibleValues = trend.filter(({ weekStart }) => weeksBetween(weekStart, lastWeek) <= MAX_WEEK_SPAN);
  const weekSpan = Math.max(weeksBetween(visibleValues[0]?.weekStart ?? lastWeek, lastWeek), MIN_WEEK_SPAN);
  const firstWeek = addWeeks(lastWeek, -weekSpan);
  const createHorizontalLine = (y: number): Coordinate[] => [0, weekSpan].map((x) => ({ x, y }));

  const points = visibleValues.map(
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
  const yTicks = computeAxisTicks([target, threshold, ...points.map(({ y }) => y)]);
  const tickValues = yTicks.map(({ value }) => value);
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
      yTicks={yTicks}
      height={220}
    />
  );
}
