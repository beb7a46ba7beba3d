import CircleCheck from "lucide-react-native/icons/circle-check";
import Gauge from "lucide-react-native/icons/gauge";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { NewButton, OnlineButton } from "../goal/GoalActions";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { KpiRow } from "./KpiRow";
import { KpiSheet } from "./KpiSheet";
import { useKpis } from "./useKpis";

export function KpisScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isWide } = useLayout();
  const { currentWeek } = useToday();
  const { name, query } = useGoalFilter();
  const read = useKpis(query);
  const [isCreating, setIsCreating] = useState(false);
  const create = (): void => setIsCreating(true);
  const empty =
    name === "attention" ? (
      <EmptyState icon={CircleCheck} title={t("kpi.empty.attention")} />
    ) : (
      <EmptyState
        icon={Gauge}
        title={t("kpi.empty.title")}
        body={t("kpi.empty.body")}
        action={can.write && <OnlineButton label={t("kpi.create")} onPress={create} />}
      />
    );
  return (
    <PagedScreen
      rows
      title={t("navigation.Kpis")}
      actions={can.write && <NewButton label={t("kpi.new")} onPress={create} />}
      read={read}
      keyOf={({ id }) => id}
      render={(kpi) => (
        <KpiRow key={kpi.id} kpi={kpi} readAt={read.readAt} week={currentWeek} onOneLine={isWide} />
      )}
      empty={empty}
    >
      <GoalFilters />
      {isCreating && <KpiSheet onClose={() => setIsCreating(false)} />}
    </PagedScreen>
  );
}
