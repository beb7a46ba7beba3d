import type { Kpi } from "@quarterbeat/contract/kpi";
import { isBetter, isKpiStale } from "@quarterbeat/domain/goal/kpi";
import { difference } from "@quarterbeat/domain/goal/numbers";
import { t } from "@quarterbeat/i18n";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { StaleChip } from "../goal/PaceChip";
import { UnsentMark } from "../outbox/UnsentMark";
import type { ShownKpi } from "./kpiWrites";

/** For example "Target 15 · red below 10". */
export function formatKpiLimits({ target, threshold, direction, unit }: Kpi): string {
  return t(`kpi.limits.${direction}`, {
    target: formatValue(target, unit),
    threshold: formatValue(threshold, unit),
  });
}

function StatusChip({ latestValue, underperforming, direction, target }: Kpi): ReactNode {
  if (latestValue === null) return <Chip label={t("kpi.noValue")} />;
  if (underperforming)
    return <Chip icon={TriangleAlert} tone="bad" label={t(`kpi.underperforming.${direction}`)} />;
  if (isBetter(direction, target, latestValue)) return <Chip label={t("kpi.withinThreshold")} />;
  return <Chip tone="good" label={t("kpi.onTarget")} />;
}

export function KpiStatusChips({ kpi }: { kpi: Kpi }): ReactNode {
  const { currentWeek } = useToday();
  return (
    <>
      <StatusChip {...kpi} />
      {isKpiStale(kpi.trend.at(-1)?.weekStart, currentWeek) && <StaleChip />}
    </>
  );
}

function ChangeChip({ trend, direction, unit }: Kpi): ReactNode {
  const [before, latest] = trend.slice(-2);
  if (!before || !latest || before.value === latest.value) return null;
  const isIncrease = latest.value > before.value;
  const tone = isBetter(direction, latest.value, before.value) ? "good" : "bad";
  const value = formatValue(Math.abs(difference(before.value, latest.value)), unit);
  const change = t(isIncrease ? "kpi.change.up" : "kpi.change.down", { value });
  return (
    <Chip
      icon={isIncrease ? ArrowUp : ArrowDown}
      tone={tone}
      label={value}
      spoken={t(`kpi.change.${tone}`, { change })}
    />
  );
}

/** The latest value and its change from the previous one. */
export function KpiFigure({ kpi, variant }: { kpi: ShownKpi; variant: "title" | "figure" }): ReactNode {
  const { latestValue, unit, underperforming, isUnsent } = kpi;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <Text variant={variant} tone={underperforming ? "bad" : undefined} className="mr-0.5 min-w-0 shrink">
        {latestValue === null ? "–" : formatValue(latestValue, unit)}
      </Text>
      <ChangeChip {...kpi} />
      {isUnsent && <UnsentMark />}
    </View>
  );
}
