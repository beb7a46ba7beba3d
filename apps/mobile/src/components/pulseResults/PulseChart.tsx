import type { PulseTrend } from "@quarterbeat/contract/dashboard";
import type { PersonAnswers } from "@quarterbeat/contract/pulseResults";
import { MAX_STARS } from "@quarterbeat/domain/pulse/pulse";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatDay, formatWeek } from "@quarterbeat/i18n/format";
import { formatAverage } from "@quarterbeat/i18n/formatHealth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type ChartPoint, LineChart } from "../common/LineChart";

const FEWEST_WEEKS = 4;
const Y_TICKS = Array.from({ length: MAX_STARS }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

type Props = {
  title: string;
  trend: PulseTrend;
  /** Draws one person's stars, with the trend as a guide of this name. */
  person?: { answers: PersonAnswers["answers"]; trendName: string };
  height?: number;
};

type Value = { weekStart: WeekStart; stars: number | null; words: string };

export function PulseChart({ title, trend, person, height }: Props): ReactNode {
  const { t } = useTranslation();
  const averages = trend.map((entry) => ({ ...entry, stars: entry.average, words: formatAverage(entry) }));
  const own = person?.answers.map((entry) => ({
    ...entry,
    words: t("pulse.stars", { count: entry.stars ?? 0 }),
  }));

  // A young company's line would otherwise huddle at the right edge.
  const known = [...averages, ...(own ?? [])].filter(({ stars }) => stars !== null);
  const weeks = trend
    .map(({ weekStart }) => weekStart)
    .filter(
      (week, index) =>
        index >= trend.length - FEWEST_WEEKS || known.some(({ weekStart }) => weekStart <= week),
    );

  function toPoints(values: Value[]): ChartPoint[] {
    return values.flatMap(({ weekStart, stars, words }) => {
      const label = t("pulseResults.point", { week: formatWeek(weekStart), value: words });
      return stars === null ? [] : { x: weeks.indexOf(weekStart), y: stars, label };
    });
  }

  const guide = toPoints(averages);
  return (
    <LineChart
      title={title}
      colour="warn-fill"
      height={height}
      points={own ? toPoints(own) : guide}
      guides={person && guide.length > 0 ? [{ name: person.trendName, colour: "muted", points: guide }] : []}
      xLabels={weeks.map(formatDay)}
      yTicks={Y_TICKS}
    />
  );
}
