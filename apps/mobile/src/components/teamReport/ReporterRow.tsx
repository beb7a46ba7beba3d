import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { WeekLine } from "./WeekLine";

/** `teamName` is for someone from another team than the rest, such as a sub-team's lead. */
export function ReporterRow({
  row,
  teamName,
}: {
  row: TeamReportRow;
  teamName: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { isExtraWide } = useLayout();
  const { person, report, figures, reviewed, awaitsReview } = row;
  const review = reviewed ? t("teamReport.reviewed") : awaitsReview && t("teamReport.toReview");
  const note = Boolean(review || teamName) && (
    <Text variant="note">
      <NativeText className={awaitsReview ? "font-strong text-accent" : undefined}>{review}</NativeText>
      {review && teamName ? ` · ${teamName}` : teamName}
    </Text>
  );
  return (
    <WeekLine
      to={["MemberWeek", { userId: person.id, week: report.weekStart }]}
      leading={<Avatar person={person} size={36} />}
      title={person.name}
      note={note}
      report={report}
      figures={figures}
      inColumns={isExtraWide}
    />
  );
}
