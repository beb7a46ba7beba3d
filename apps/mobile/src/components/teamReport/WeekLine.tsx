import type { Destination } from "@quarterbeat/contract/links";
import type { WeekFigures } from "@quarterbeat/contract/teamReport";
import { MAX_UNHAPPY_STARS } from "@quarterbeat/domain/pulse/pulse";
import type { Report } from "@quarterbeat/domain/report/report";
import { t } from "@quarterbeat/i18n";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { reportStatus } from "../week/reportStatus";

type Props = {
  to: Destination;
  title: string;
  note?: ReactNode;
  leading?: ReactNode;
  report: Report;
  figures: WeekFigures | null;
  /** Gives each figure a column of its own, where a list has the whole width of a wide screen. */
  inColumns?: boolean;
  isOwn?: boolean;
};

/** What calls for help comes first. */
function chipsOf({
  problems,
  overdue,
  plans,
  plansDone,
  happiness,
}: WeekFigures): Record<string, ComponentProps<typeof Chip> | false> {
  return {
    problems: problems > 0 && {
      icon: CircleAlert,
      tone: "bad",
      label: t("teamReport.problems", { count: problems }),
    },
    overdue: overdue > 0 && {
      icon: Calendar,
      tone: "bad",
      label: t("teamReport.overdue", { count: overdue }),
    },
    plans: plans > 0 && {
      icon: CircleCheck,
      tone: plansDone === plans ? "good" : "neutral",
      label: t("teamReport.plansDone", { done: plansDone, count: plans }),
    },
    happiness: happiness !== null && {
      icon: Star,
      tone: happiness <= MAX_UNHAPPY_STARS ? "bad" : "warn",
      label: String(happiness),
      spoken: t("pulse.stars", { count: happiness }),
    },
  };
}

/** One person's week in a card of rows: its state and how it went. */
export function WeekLine({ to, title, note, leading, report, figures, inColumns, isOwn }: Props): ReactNode {
  const { currentWeek } = useToday();
  const cells = Object.entries(figures ? chipsOf(figures) : {});
  const chips = cells.flatMap(([name, chip]) => (chip ? <Chip key={name} {...chip} /> : []));
  return (
    <View className="border-line border-t">
      <Touchable to={to} className="-mx-4 min-h-14 flex-row items-center gap-3 px-4 py-2.5 hover:bg-wash">
        {leading}
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              {note}
            </View>
            {inColumns &&
              cells.map(([name, chip]) => (
                <View
                  key={name}
                  className={name === "happiness" ? "w-[7%] flex-row" : "w-[14%] min-w-[104px] flex-row"}
                >
                  {chip && <Chip {...chip} />}
                </View>
              ))}
            <View className={inColumns ? "w-28 items-end" : undefined}>
              <Chip {...reportStatus(report, currentWeek, isOwn)} />
            </View>
            <Icon icon={ChevronRight} size={16} />
          </View>
          {!inColumns && chips.length > 0 && <View className="flex-row flex-wrap gap-1.5">{chips}</View>}
        </View>
      </Touchable>
    </View>
  );
}
