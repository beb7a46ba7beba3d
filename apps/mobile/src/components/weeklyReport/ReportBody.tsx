import type { WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { isWeekWritable } from "@quarterbeat/domain/time/week";
import type { Section } from "@quarterbeat/report/outline";
import { outlineReport } from "@quarterbeat/report/outlineReport";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { EmptyState } from "../common/EmptyState";
import { ReportSection } from "./ReportSection";
import { SummaryCard } from "./SummaryCard";

const isAboutWork = ({ id }: Section): boolean => id === "problems" || id === "teams" || id === "people";
const toCard = (section: Section): ReactNode => <ReportSection key={section.id} section={section} />;

export function ReportBody({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isWide } = useLayout();
  const outline = useMemo(() => outlineReport(report), [report]);
  const { weekStart: week, currentWeek } = report;
  const side = isWide ? outline.sections.filter((section) => !isAboutWork(section)) : [];

  const main = (
    <>
      {!outline.sections.some(isAboutWork) && (
        <Card>
          <EmptyState
            icon={FileText}
            title={t("weeklyReport.empty.title")}
            body={t("weeklyReport.empty.body")}
            action={
              can.write &&
              isWeekWritable(week, currentWeek) && (
                <Button label={t("weeklyReport.empty.action")} to={["MyWeek", { week }]} />
              )
            }
          />
        </Card>
      )}
      {outline.sections.filter((section) => !side.includes(section)).map(toCard)}
    </>
  );
  return (
    <>
      {outline.sections.length > 0 && (
        <SummaryCard
          outline={outline}
          exportFilter={{ teamId: report.teamId ?? undefined, firstWeek: week, lastWeek: week }}
        />
      )}
      {side.length > 0 ? <Columns side={side.map(toCard)}>{main}</Columns> : main}
    </>
  );
}
