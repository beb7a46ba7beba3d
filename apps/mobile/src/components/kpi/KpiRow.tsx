import type { Kpi } from "@quarterbeat/contract/kpi";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatDay } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { NoChangeButton } from "../goal/NoChangeButton";
import { ownerLabel } from "../goal/owners";
import { formatKpiLimits, KpiFigure, KpiStatusChips } from "./KpiFigure";
import { KpiValueButton } from "./KpiValueSheet";
import { useSetKpiValue, useShownKpi } from "./kpiWrites";
import { Sparkline } from "./Sparkline";

type WeekProps = {
  kpi: Kpi;
  /** The week whose value the row's buttons enter. */
  week: WeekStart;
};

export type KpiRowProps = WeekProps & {
  /** When the request that returned `kpi` started. */
  readAt: number;
};

/** The KPI's name and owner, and the week of its latest value if that is not `week`. */
export function KpiLink({ kpi: { id, name, ownerLevel, ownerName, trend }, week }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const latestWeek = trend.at(-1)?.weekStart ?? week;
  const owner = ownerLabel(ownerLevel, ownerName);
  return (
    <Touchable to={["Kpi", { id }]} className="min-h-11 flex-1 justify-center rounded-lg hover:opacity-75">
      <Text variant="strong">{name}</Text>
      <Text variant="note">
        {latestWeek === week ? owner : `${owner} · ${t("kpi.asOf", { week: formatDay(latestWeek) })}`}
      </Text>
    </Touchable>
  );
}

/** Lets the KPI's lead copy its latest value to `week`, while `week` has none. */
function RepeatValueButton({ kpi, week }: WeekProps): ReactNode {
  const { user } = useMember();
  const setValue = useSetKpiValue(kpi);
  const latest = kpi.trend.at(-1);
  if (!kpi.can.update || kpi.lead.id !== user.id || !latest || latest.weekStart >= week) return null;
  return (
    <NoChangeButton
      name={kpi.name}
      onPress={() => setValue({ weekStart: week, value: latest.value, previousValue: null })}
    />
  );
}

export function KpiRow({ kpi: savedKpi, readAt, week }: KpiRowProps): ReactNode {
  const kpi = useShownKpi(savedKpi, readAt);
  return (
    <View role="group" aria-label={kpi.name} className="gap-2 border-line border-t py-3">
      <View className="flex-row items-center gap-2">
        <KpiLink kpi={kpi} week={week} />
        <KpiValueButton kpi={kpi} week={week} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <KpiFigure kpi={kpi} variant="figure" />
        </View>
        <Sparkline kpi={kpi} width={92} />
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <KpiStatusChips kpi={kpi} />
        <Text variant="note" className="min-w-0 shrink">
          {formatKpiLimits(kpi)}
        </Text>
        <RepeatValueButton kpi={kpi} week={week} />
      </View>
    </View>
  );
}
