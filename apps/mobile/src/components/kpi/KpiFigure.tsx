import type { Kpi } from "@quarterbeat/contract/kpi";
import { isBetter } from "@quarterbeat/domain/goal/kpi";
import { difference } from "@quarterbeat/domain/goal/numbers";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { UnsentMark } from "../outbox/UnsentMark";
import type { ShownKpi } from "./kpiWrites";

function StateChip({ latestValue, underperforming, direction, target }: Kpi): ReactNode {
  const { t } = useTranslation();
  if (latestValue === null) return <Chip label={t("kpi.noValue")} />;
  if (underperforming)
    return <Chip icon={TriangleAlert} tone="bad" label={t(`kpi.underperforming.${direction}`)} />;
  return !isBetter(direction, target, latestValue) && <Chip tone="good" label={t("kpi.onTarget")} />;
}

function ChangeChip({ trend, direction, unit }: Kpi): ReactNode {
  const { t } = useTranslation();
  const [before, latest] = trend.slice(-2);
  if (!before || !latest || before.value === latest.value) return null;
  const hasRisen = latest.value > before.value;
  const tone = isBetter(direction, latest.value, before.value) ? "good" : "bad";
  const value = formatValue(Math.abs(difference(before.value, latest.value)), unit);
  const change = t(hasRisen ? "kpi.change.up" : "kpi.change.down", { value });
  return (
    <Chip
      icon={hasRisen ? ArrowUp : ArrowDown}
      tone={tone}
      label={value}
      spoken={t(`kpi.change.${tone}`, { change })}
    />
  );
}

/** The latest value, how it moved, and whether that is a worry. */
export function KpiFigure({ kpi, variant }: { kpi: ShownKpi; variant: "title" | "figure" }): ReactNode {
  const { latestValue, unit, underperforming, isUnsent } = kpi;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      {latestValue !== null && (
        <Text variant={variant} tone={underperforming ? "bad" : undefined} className="mr-0.5 shrink">
          {formatValue(latestValue, unit)}
        </Text>
      )}
      <ChangeChip {...kpi} />
      <StateChip {...kpi} />
      {isUnsent && <UnsentMark />}
    </View>
  );
}
