import type { PersonPage } from "@quarterbeat/contract/personPage";
import { ratio } from "@quarterbeat/domain/item/measures";
import { formatNumber } from "@quarterbeat/i18n/format";
import { sum } from "es-toolkit/math";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Figures } from "../common/Figures";
import { happinessFigure, partOf } from "../teamReport/weekFigures";

export function PersonFigures({ page: { weeks, upvoteCount, can } }: { page: PersonPage }): ReactNode {
  const { t } = useTranslation();
  // A week that is still open counts once it is submitted.
  const due = weeks.filter(({ report }) => report.expected && report.state !== "draft");
  const submitted = due.filter(({ report }) => report.submittedAt);
  const stars = weeks.flatMap(({ figures }) => figures?.happiness ?? []);
  const plansDone = sum(weeks.map(({ figures }) => figures?.plansDone ?? 0));
  const measures = [
    { label: t("teamReport.figures.plansDone"), value: formatNumber(plansDone) },
    happinessFigure(ratio(sum(stars), stars.length)),
  ];
  return (
    <Figures
      figures={[
        { label: t("teamReport.figures.submitted"), value: partOf(submitted.length, due.length) },
        ...(can.seeMeasures ? measures : []),
        { label: t("person.upvotes", { count: upvoteCount }), value: formatNumber(upvoteCount) },
      ]}
    />
  );
}
