import type { PersonAnswers, PulseFilter } from "@quarterbeat/contract/pulseResults";
import { addWeeks, type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { formatDay } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const STAR_TONES: Record<number, Tone> = { 1: "bad", 2: "bad", 3: "warn", 4: "good", 5: "good" };
const WEEK_COUNTS = { phone: 4, tablet: 8, desktop: 13 };
const COLUMN = "w-8 lg:w-9 xl:w-12";

/** The weeks up to `lastWeek` that fit the screen, oldest first. */
function useVisibleWeeks(lastWeek: WeekStart): WeekStart[] {
  const { isPhone, isWide } = useLayout();
  const narrowCount = isPhone ? WEEK_COUNTS.phone : WEEK_COUNTS.tablet;
  const weekCount = isWide ? WEEK_COUNTS.desktop : narrowCount;
  return weekRange(addWeeks(lastWeek, 1 - weekCount), lastWeek);
}

export function HeatmapHeader({ lastWeek }: { lastWeek: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const weeks = useVisibleWeeks(lastWeek);
  return (
    <View aria-hidden className="flex-row items-center py-2.5">
      <Text variant="label" className="flex-1">
        {t("pulseResults.starsByWeek")}
      </Text>
      {weeks.map((week) => (
        <Text
          key={week}
          variant="label"
          className={cn("text-center", COLUMN, week === lastWeek ? "text-ink" : "font-body")}
        >
          {formatDay(week).replace(" ", "\n")}
        </Text>
      ))}
    </View>
  );
}

function HeatmapCell({ stars }: { stars: number | null | undefined }): ReactNode {
  const tone = STAR_TONES[stars ?? 0];
  return (
    <View className={cn("px-0.5", COLUMN)}>
      <View className={cn("min-h-7 items-center justify-center rounded-lg", tone && TONES[tone].tint)}>
        <Text tone={tone ?? "neutral"} className="font-strong text-sm">
          {stars ?? "–"}
        </Text>
      </View>
    </View>
  );
}

type RowProps = PersonAnswers & { filter: PulseFilter & { week: WeekStart } };

/** One person's stars by week. It links to their full history. */
export function HeatmapRow({ person, answers, filter }: RowProps): ReactNode {
  const { t } = useTranslation();
  const weeks = useVisibleWeeks(filter.week);
  const starsByWeek = new Map(answers.map(({ weekStart, stars }) => [weekStart, stars]));
  const latestStars = starsByWeek.get(filter.week);
  const value = latestStars ? t("pulse.stars", { count: latestStars }) : t("pulse.unanswered");
  return (
    <View className="border-line border-t">
      <Touchable
        to={["PulseResults", { ...filter, userId: person.id }]}
        aria-label={t("dashboard.named", { name: person.name, value })}
        className="-mx-4 min-h-12 flex-row items-center px-4 hover:bg-wash"
      >
        <Avatar person={person} />
        <Text variant="strong" numberOfLines={1} className="flex-1 pr-1 pl-3">
          {person.name}
        </Text>
        {weeks.map((week) => (
          <HeatmapCell key={week} stars={starsByWeek.get(week)} />
        ))}
      </Touchable>
    </View>
  );
}
