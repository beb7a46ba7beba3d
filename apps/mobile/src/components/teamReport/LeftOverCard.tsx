import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { ExpandRow } from "../common/ExpandRow";
import { SectionHeading } from "../common/SectionHeading";
import { useCollapsedList } from "../common/useCollapsedList";
import { type TeamScope, useReporters } from "./useTeamReport";

const COLLAPSED_COUNT = 3;

type Props = { scope: TeamScope; render(row: TeamReportRow): ReactNode; onOpenWeek(): void };

/** Last week's late reports, and then those that still wait for review. A heading sets this week apart. */
export function LeftOverCard({ scope, render, onOpenWeek }: Props): ReactNode {
  const { t } = useTranslation();
  const { data = [], hasMore } = useReporters(scope, "leftOver");
  const rows = [...data].sort((a, b) => Number(a.awaitsReview) - Number(b.awaitsReview));
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(rows, COLLAPSED_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <Card rows title={t("teamReport.lastWeek")} dot="warn" count={hasMore ? undefined : rows.length}>
        {visibleEntries.map((row) => (
          <View key={row.person.id}>{render(row)}</View>
        ))}
        {isCollapsed && (
          <ExpandRow
            label={hasMore ? t("teamReport.openLastWeek") : t("common.showAll", { count: rows.length })}
            onPress={hasMore ? onOpenWeek : expand}
          />
        )}
      </Card>
      <SectionHeading title={t("week.thisWeek")} />
    </>
  );
}
