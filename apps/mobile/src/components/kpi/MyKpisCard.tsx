import { isWeekLocked, type WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { ListCard } from "../common/ListCard";
import { KpiRow } from "./KpiRow";
import { useKpis } from "./useKpis";

/** The KPIs whose values the person enters, in this week's and last week's report. */
export function MyKpisCard({ week }: { week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const read = useKpis({ userId: useMember().user.id });
  if (week > currentWeek || isWeekLocked(week, currentWeek)) return null;
  return (
    <ListCard title={t("kpi.mine")} read={read}>
      {(kpis) => kpis.map((kpi) => <KpiRow key={kpi.id} kpi={kpi} readAt={read.readAt} week={week} />)}
    </ListCard>
  );
}
