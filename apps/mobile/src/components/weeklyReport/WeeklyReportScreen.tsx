import type { WeeklyReportRoute } from "@quarterbeat/backend/feature/weeklyReport/weeklyReportRoute";
import { TALLIES_TOPIC } from "@quarterbeat/contract/health";
import { KPIS_TOPIC } from "@quarterbeat/contract/kpi";
import { OKRS_TOPIC } from "@quarterbeat/contract/objective";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { TeamWeekFilter } from "../team/TeamWeekFilter";
import { useChosenWeek } from "../week/useChosenWeek";
import { ReportBody } from "./ReportBody";

export function WeeklyReportScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ teamId, week: named }, setParams] = useParams<"WeeklyReport">();
  const { week, position } = useChosenWeek(named);
  const read = useRead({
    key: ["weekly-report", teamId, week],
    topics: [TALLIES_TOPIC, OKRS_TOPIC, KPIS_TOPIC],
    keepOffline: true,
    fetch: (api) =>
      api<WeeklyReportRoute>()["weekly-reports"][":weekStart"].$get({
        param: { weekStart: week },
        query: { teamId },
      }),
  });

  return (
    <Screen
      title={t("navigation.WeeklyReport")}
      subtitle={position}
      filters={
        <TeamWeekFilter
          teamId={teamId}
          week={week}
          onTeamChange={(value) => setParams({ teamId: value })}
          onWeekChange={(value) => setParams({ week: value })}
        />
      }
    >
      <Loaded read={read}>{(report) => <ReportBody report={report} />}</Loaded>
    </Screen>
  );
}
