import type { Dashboard } from "@quarterbeat/contract/dashboard";
import { HEALTH_PARTS, type HealthPart } from "@quarterbeat/domain/health/weights";
import type { TeamId } from "@quarterbeat/domain/ids";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { addWeeks } from "@quarterbeat/domain/time/week";
import { formatScoreChange } from "@quarterbeat/i18n/formatHealth";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable, type TouchableProps } from "../common/Touchable";
import type { ItemsBehind } from "./CountedItemsSheet";
import { formatParts } from "./formatParts";
import { Gauge } from "./Gauge";

type Props = { dashboard: Dashboard; teamId: TeamId | undefined; onOpen(items: ItemsBehind): void };

export function HealthCard({ dashboard, teamId, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { can, quarterStartMonth } = useMember();
  const { isWide } = useLayout();
  const { health, weekStart: week } = dashboard;
  const change = formatScoreChange(health);
  const quarter = quarterOf(week, quarterStartMonth);
  const isFirstWeekOfQuarter = quarter !== quarterOf(addWeeks(week, -1), quarterStartMonth);
  const figures = formatParts({ ...dashboard, ...health });
  const leftOut = HEALTH_PARTS.filter((part) => health.parts[part] === null && health.weights[part] > 0);
  const records: Record<HealthPart, TouchableProps> = {
    objectives: { to: ["Okrs", { quarter, teamId }] },
    happiness: { to: ["PulseResults", { week, teamId }] },
    submission: { to: ["WeeklyReport", { week, teamId }] },
    overdue: { onPress: () => onOpen({ measure: "overdue" }) },
  };

  return (
    <Card
      title={t("health.title")}
      className={isWide ? "min-w-[416px] flex-1" : undefined}
      action={
        can.administer && (
          <IconButton
            icon={SlidersHorizontal}
            size={16}
            label={t("health.weights.open")}
            to={["HealthWeights"]}
            className="-my-1 -mr-3"
          />
        )
      }
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-7 gap-y-2">
        <View className="items-center gap-1">
          <Gauge score={health.score} />
          <Text tone={change.tone} className="font-strong text-sm">
            {change.text}
          </Text>
        </View>
        <View className="min-w-44 flex-1">
          {HEALTH_PARTS.map((part) => (
            <Touchable
              key={part}
              aria-label={t("dashboard.named", { name: t(`health.parts.${part}`), value: figures[part] })}
              className="-mx-2 min-h-11 justify-center gap-0.5 rounded-lg px-2 hover:bg-wash"
              {...records[part]}
            >
              <View className="flex-row justify-between gap-2">
                <Text variant="note">{t(`health.parts.${part}`)}</Text>
                <Text className="font-strong text-sm">{figures[part]}</Text>
              </View>
              <ProgressBar label={t(`health.parts.${part}`)} value={health.parts[part] ?? 0} />
            </Touchable>
          ))}
        </View>
      </View>
      {health.score === null && <Text variant="note">{t("health.noScoreBody")}</Text>}
      {health.score !== null && leftOut.length > 0 && (
        <Text variant="note">
          {t("health.leftOut", { parts: leftOut.map((part) => t(`health.parts.${part}`)).join(", ") })}
        </Text>
      )}
      {isFirstWeekOfQuarter && health.lastWeekScore !== null && health.parts.objectives !== null && (
        <Text variant="note">{t("health.newQuarter")}</Text>
      )}
    </Card>
  );
}
