import type { Objective } from "@quarterbeat/contract/objective";
import { shareGoneBy } from "@quarterbeat/domain/goal/pace";
import { quarterDates, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { sundayOf } from "@quarterbeat/domain/time/week";
import { formatDay, formatPercent, formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { type ChartGuide, LineChart } from "../common/LineChart";
import { Text } from "../common/Text";

const Y_TICKS = [0, 0.5, 1].map((value) => ({ value, label: formatPercent(value) }));

export function HistoryCard({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { isPhone } = useLayout();
  const { quarter, progress, shareGone, history, closedAt } = objective;
  const weeks = weeksOfQuarter(quarter, quarterStartMonth);
  const dates = quarterDates(quarter, quarterStartMonth);
  const isRunning = shareGone > 0 && shareGone < 1 && !closedAt;
  const forecast = isRunning ? objective.forecast : null;

  const points = history.map(({ weekStart, progress: y }) => {
    const x = weeks.indexOf(weekStart);
    return {
      x,
      y,
      label: t("objective.history.point", {
        number: x + 1,
        dates: formatWeek(weekStart),
        percent: formatPercent(y),
      }),
    };
  });
  const expected = weeks.map((week, x) => ({ x, y: shareGoneBy(sundayOf(week), dates) }));
  const guides: ChartGuide[] = [
    { name: t("objective.history.expected"), colour: "outline", dotted: true, points: expected },
  ];
  if (forecast !== null)
    guides.push({
      name: t("objective.history.forecast"),
      colour: "accent-fill",
      points: [...points.slice(-1), { x: weeks.length - 1, y: forecast }],
    });

  const outlook =
    forecast === null
      ? t("objective.history.expectedNow", { percent: formatPercent(shareGone) })
      : t("objective.history.atThisRate", { percent: formatPercent(forecast), date: formatDay(dates.last) });
  return (
    <Card>
      <View
        role="group"
        aria-label={t("objective.columns.progress")}
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Text variant="title">{formatPercent(progress)}</Text>
        {isRunning && <Text variant="note">{outlook}</Text>}
      </View>
      <LineChart
        title={t("objective.history.title")}
        points={points}
        guides={guides}
        xLabels={weeks.map((_, index) => t("objective.history.week", { number: index + 1 }))}
        yTicks={Y_TICKS}
        height={isPhone ? 170 : 220}
      />
    </Card>
  );
}
