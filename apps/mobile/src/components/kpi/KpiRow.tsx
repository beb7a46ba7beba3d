import type { Kpi } from "@quarterbeat/contract/kpi";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ownerLabel } from "../goal/owners";
import { KpiFigure } from "./KpiFigure";
import { KpiValueButton } from "./KpiValueSheet";
import { useShownKpi } from "./kpiWrites";
import { Sparkline } from "./Sparkline";

type Props = {
  kpi: Kpi;
  /** When the read that it is from began. */
  readAt: number;
  /** The week whose value its button enters. */
  week: WeekStart;
  onOneLine?: boolean;
};

export function KpiRow({ kpi: read, readAt, week, onOneLine }: Props): ReactNode {
  const { t } = useTranslation();
  const kpi = useShownKpi(read, readAt);
  const { id, name, ownerLevel, ownerName, target, unit, trend } = kpi;
  const latestWeek = trend.at(-1)?.weekStart ?? week;
  const facts = [
    ownerLabel(ownerLevel, ownerName),
    t("kpi.targetOf", { value: formatValue(target, unit) }),
    ...(latestWeek === week ? [] : [t("kpi.asOf", { week: formatWeek(latestWeek) })]),
  ];
  const button = <KpiValueButton kpi={kpi} week={week} />;
  return (
    <View
      role="group"
      aria-label={name}
      className={cn("border-line border-t py-3", onOneLine ? "flex-row items-center gap-6" : "gap-1")}
    >
      <View className={cn("flex-row items-center gap-2", onOneLine && "flex-1")}>
        <Touchable
          to={["Kpi", { id }]}
          className="min-h-11 flex-1 justify-center rounded-lg hover:opacity-75"
        >
          <Text variant="strong">{name}</Text>
          <Text variant="note">{facts.join(" · ")}</Text>
        </Touchable>
        {!onOneLine && button}
      </View>
      <View className={cn("flex-row items-center gap-2", onOneLine && "flex-1")}>
        <View className="flex-1">
          <KpiFigure kpi={kpi} variant="figure" />
        </View>
        <Sparkline kpi={kpi} width={onOneLine ? 140 : 84} />
      </View>
      {onOneLine && <View className="w-28 items-end">{button}</View>}
    </View>
  );
}
