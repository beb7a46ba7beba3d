import type { KpiRoute } from "@quarterbeat/backend/feature/kpi/kpiRoute";
import { KPIS_TOPIC, type Kpi } from "@quarterbeat/contract/kpi";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { goBack, useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { ActionMenu } from "../common/ActionMenu";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { ownerLabel } from "../goal/owners";
import { useDeleteAction } from "../goal/useDeleteAction";
import { KpiFigure, KpiStatusChips } from "./KpiFigure";
import { KpiSheet } from "./KpiSheet";
import { KpiValueButton } from "./KpiValueSheet";
import { KpiValuesCard } from "./KpiValuesCard";
import { useShownKpi } from "./kpiWrites";
import { TrendChart } from "./TrendChart";

function KpiMenu({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useDeleteAction({
    kind: "kpi",
    name: kpi.name,
    topics: [],
    send: (api) => api<KpiRoute>().kpis[":id"].$delete({ param: { id: kpi.id } }),
    onDeleted: goBack,
  });
  return (
    <>
      <ActionMenu
        title={t("kpi.title")}
        actions={[{ label: t("kpi.edit"), icon: Pencil, run: () => setIsEditing(true) }, deletion]}
      />
      {isEditing && <KpiSheet kpi={kpi} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function KpiDetail({ kpi: read, readAt }: { kpi: Kpi; readAt: number }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const kpi = useShownKpi(read, readAt);
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <KpiFigure kpi={kpi} variant="title" />
          </View>
          <KpiValueButton kpi={kpi} week={currentWeek} />
        </View>
        <View className="-mt-2 flex-row flex-wrap items-center gap-1.5">
          <KpiStatusChips kpi={kpi} />
          <Text variant="note">{t(`kpi.direction.${kpi.direction}`)}</Text>
        </View>
        <TrendChart kpi={kpi} />
      </Card>
      <KpiValuesCard kpi={kpi} />
    </>
  );
}

export function KpiScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"Kpi">();
  const read = useRead({
    key: ["kpi", id],
    topics: [KPIS_TOPIC],
    keepOffline: true,
    fetch: (api) => api<KpiRoute>().kpis[":id"].$get({ param: { id } }),
  });
  const kpi = read.data;
  return (
    <Screen
      narrow
      title={kpi?.name ?? t("kpi.title")}
      subtitle={
        kpi && t("kpi.byline", { owner: ownerLabel(kpi.ownerLevel, kpi.ownerName), lead: kpi.lead.name })
      }
      actions={kpi?.can.edit && <KpiMenu kpi={kpi} />}
    >
      <Loaded read={read}>{(loaded) => <KpiDetail kpi={loaded} readAt={read.readAt} />}</Loaded>
    </Screen>
  );
}
