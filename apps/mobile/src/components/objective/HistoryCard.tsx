import type { Objective } from "@quarterbeat/contract/objective";
import { quarterDates } from "@quarterbeat/domain/time/quarter";
import { addWeeks } from "@quarterbeat/domain/time/week";
import { formatDay, formatPercent } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { describeProgressChange } from "../goal/progressChange";
import { HistoryChart } from "./HistoryChart";

function WeekChangeChip({ progress, history }: Pick<Objective, "progress" | "history">): ReactNode {
  const { t } = useTranslation();
  const previousWeek = addWeeks(useToday().currentWeek, -1);
  const previous = history.find(({ weekStart }) => weekStart === previousWeek);
  const change = previous && describeProgressChange(progress - previous.progress);
  return (
    change && <Chip tone={change.tone} label={t("objective.history.thisWeek", { change: change.label })} />
  );
}

export function HistoryCard({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { quarter, progress, shareGone, history, closedAt } = objective;
  const isRunning = shareGone > 0 && shareGone < 1 && !closedAt;
  const forecast = isRunning ? objective.forecast : null;
  const endDate = formatDay(quarterDates(quarter, quarterStartMonth).last);

  return (
    <Card>
      <View role="group" aria-label={t("objective.columns.progress")}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title">{formatPercent(progress)}</Text>
          {isRunning && <WeekChangeChip progress={progress} history={history} />}
        </View>
        {isRunning && (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="note">
              {t("objective.history.expectedNow", { percent: formatPercent(shareGone) })}
            </Text>
            {forecast !== null && (
              <Text variant="note">
                {t("objective.history.atThisRate", { percent: formatPercent(forecast), date: endDate })}
              </Text>
            )}
          </View>
        )}
      </View>
      <HistoryChart quarter={quarter} progress={progress} history={history} forecast={forecast} />
    </Card>
  );
}
