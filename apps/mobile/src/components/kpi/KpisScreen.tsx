import type { Kpi } from "@quarterbeat/contract/kpi";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gauge from "lucide-react-native/icons/gauge";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { EmptyState } from "../common/EmptyState";
import { NewButton, OnlineButton } from "../common/OnlineButton";
import { PagedScreen } from "../common/PagedScreen";
import { ExportButton } from "../export/ExportButton";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { KpiRow } from "./KpiRow";
import { KpiSheet } from "./KpiSheet";
import { KpiTableHeader, KpiTableRow } from "./KpiTable";
import { useKpis } from "./useKpis";

export function KpisScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isWide } = useLayout();
  const { currentWeek } = useToday();
  const { name, query } = useGoalFilter();
  const read = useKpis(query);
  const [isCreating, setIsCreating] = useState(false);
  const openCreateSheet = (): void => setIsCreating(true);
  const empty =
    name === "attention" ? (
      <EmptyState icon={CircleCheck} title={t("kpi.empty.attention")} />
    ) : (
      <EmptyState
        icon={Gauge}
        title={t("kpi.empty.title")}
        body={t("kpi.empty.body")}
        action={can.write && <OnlineButton label={t("kpi.create")} onPress={openCreateSheet} />}
      />
    );

  function renderRow(kpi: Kpi): ReactNode {
    const Row = isWide ? KpiTableRow : KpiRow;
    return (
      <>
        {isWide && kpi === read.data?.[0] && <KpiTableHeader />}
        <Row kpi={kpi} readAt={read.readAt} week={currentWeek} />
      </>
    );
  }

  return (
    <PagedScreen
      rows
      title={t("navigation.Kpis")}
      actions={can.write && <NewButton label={t("kpi.new")} onPress={openCreateSheet} />}
      read={read}
      keyOf={({ id }) => id}
      render={renderRow}
      empty={empty}
      after={
        Boolean(read.data?.length) && (
          <ExportButton kind="kpis" filter={{ teamId: query.teamId }} className="self-start" />
        )
      }
    >
      <GoalFilters />
      {isCreating && <KpiSheet onClose={() => setIsCreating(false)} />}
    </PagedScreen>
  );
}
