import type { TeamSummary } from "@quarterbeat/domain/feedback/teamReport";
import { ratio } from "@quarterbeat/domain/item/measures";
import { formatNumber, formatPercent } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "../../theme/useLayout";
import { Figures } from "../common/Figures";
import { happinessFigure, partOf } from "./weekFigures";

export function TeamFigures({
  summary: { counts, expected, submitted, figures },
}: {
  summary: TeamSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const reports = { label: t("teamReport.figures.submitted"), value: partOf(submitted, expected) };
  if (!figures) {
    const missing = { label: t("teamReport.figures.missing"), value: formatNumber(counts.missing) };
    const away = { label: t("teamReport.figures.away"), value: formatNumber(counts.all - expected) };
    return <Figures figures={[reports, missing, away]} />;
  }
  return (
    <Figures
      figures={[
        reports,
        {
          label: t("teamReport.figures.plansDone"),
          value: formatPercent(ratio(figures.plansDone, figures.plans)),
        },
        ...(isPhone
          ? []
          : [{ label: t("teamReport.figures.overdue"), value: formatNumber(figures.overdue) }]),
        {
          label: t("teamReport.figures.problems", { count: figures.problems }),
          value: formatNumber(figures.problems),
        },
        happinessFigure(figures.happiness),
      ]}
      note={figures.people < counts.all ? t("teamReport.coversOnly", { count: figures.people }) : undefined}
    />
  );
}
