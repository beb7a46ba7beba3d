import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Text } from "../common/Text";
import { KpiFigure, KpiStatusChips } from "./KpiFigure";
import { KpiLink, type KpiRowProps } from "./KpiRow";
import { KpiValueButton } from "./KpiValueSheet";
import { useShownKpi } from "./kpiWrites";
import { Sparkline } from "./Sparkline";

const COLUMN_CLASSES = {
  name: "flex-1",
  value: "w-28 xl:w-48",
  status: "w-32",
  target: "w-32",
  trend: "hidden w-28 xl:flex",
  action: "w-24",
};
const HEADER_COLUMNS = ["name", "value", "status", "target", "trend"] as const;
const TREND_WIDTH = 112;

export function KpiTableHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row gap-4 py-3">
      {HEADER_COLUMNS.map((column) => (
        <Text key={column} variant="label" className={COLUMN_CLASSES[column]}>
          {t(`kpi.columns.${column}`)}
        </Text>
      ))}
      <View className={COLUMN_CLASSES.action} />
    </View>
  );
}

export function KpiTableRow({ kpi: savedKpi, readAt, week }: KpiRowProps): ReactNode {
  const { t } = useTranslation();
  const kpi = useShownKpi(savedKpi, readAt);
  const { name, target, threshold, direction, unit } = kpi;
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-4 border-line border-t py-2.5">
      <KpiLink kpi={kpi} week={week} />
      <View className={COLUMN_CLASSES.value}>
        <KpiFigure kpi={kpi} variant="figure" />
      </View>
      <View className={cn(COLUMN_CLASSES.status, "items-start gap-1")}>
        <KpiStatusChips kpi={kpi} />
      </View>
      <View className={COLUMN_CLASSES.target}>
        <Text variant="strong">{formatValue(target, unit)}</Text>
        <Text variant="note">
          {t(`kpi.redBeyond.${direction}`, { threshold: formatValue(threshold, unit) })}
        </Text>
      </View>
      <View className={COLUMN_CLASSES.trend}>
        <Sparkline kpi={kpi} width={TREND_WIDTH} />
      </View>
      <View className={cn(COLUMN_CLASSES.action, "items-end")}>
        <KpiValueButton kpi={kpi} week={week} />
      </View>
    </View>
  );
}
