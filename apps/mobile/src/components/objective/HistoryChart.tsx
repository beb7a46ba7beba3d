import type { Objective } from "@quarterbeat/contract/objective";
import { shareGoneBy } from "@quarterbeat/domain/goal/pace";
import { addDays, type CalendarDate, daysBetween } from "@quarterbeat/domain/time/calendar";
import { quarterDates, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { sundayOf, weekOf } from "@quarterbeat/domain/time/week";
import { formatPercent, formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { type ChartGuide, type ChartPoint, LineChart } from "../common/LineChart";

const DAYS_PER_WEEK = 7;
const Y_TICKS = [0, 0.25, 0.5, 0.75, 1].map((value) => ({ value, label: formatPercent(value) }));

type Props = Pick<Objective, "quarter" | "progress" | "history" | "forecast">;

/** The x axis is time in weeks, with each week's label at its Sunday. */
export function HistoryChart({ quarter, progress, history, forecast }: Props): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { today, currentWeek } = useToday();
  const { isPhone } = useLayout();
  const weeks = weeksOfQuarter(quarter, quarterStartMonth);
  const dates = quarterDates(quarter, quarterStartMonth);
  const firstSunday = sundayOf(weeks[0] ?? weekOf(dates.first));
  const convertDateToX = (date: CalendarDate): number => daysBetween(firstSunday, date) / DAYS_PER_WEEK;
  const startX = convertDateToX(addDays(dates.first, -1));
  const endX = convertDateToX(dates.last);

  const weekPoints = history.map(({ weekStart, progress: weekProgress }): ChartPoint => {
    // The open week is plotted at today, so its distance from the expected line matches the status.
    const date = weekStart === currentWeek ? today : sundayOf(weekStart);
    return {
      x: Math.min(convertDateToX(date), endX),
      y: weekProgress,
      label: t("objective.history.point", {
        number: weeks.indexOf(weekStart) + 1,
        dates: formatWeek(weekStart),
        percent: formatPercent(weekProgress),
      }),
      detail: t("objective.history.expectedThen", { percent: formatPercent(shareGoneBy(date, dates)) }),
    };
  });
  // Check-ins made after the quarter's last week count in `progress` but not in `history`.
  const finalPoint = {
    x: endX,
    y: progress,
    label: t("objective.history.final", { percent: formatPercent(progress) }),
  };
  const points = currentWeek > dates.last ? [...weekPoints.slice(0, -1), finalPoint] : weekPoints;
  const baseline = points.map(({ x }) => ({ x, y: 0 })).reverse();

  const guides: ChartGuide[] = [
    {
      name: t("objective.history.expected"),
      colour: "outline",
      dotted: true,
      points: [
        { x: startX, y: 0 },
        { x: endX, y: 1 },
      ],
    },
  ];
  if (forecast !== null)
    guides.push({
      name: t("objective.history.forecast"),
      colour: "accent-fill",
      points: [...points.slice(-1), { x: endX, y: forecast }],
    });

  return (
    <LineChart
      title={t("objective.history.title")}
      points={points}
      guides={guides}
      area={points.length > 1 ? { colour: "accent-fill", vertices: [...points, ...baseline] } : undefined}
      xMin={startX}
      xLabels={weeks.map((_, index) => t("objective.history.week", { number: index + 1 }))}
      yTicks={Y_TICKS}
      height={isPhone ? 180 : 240}
    />
  );
}
