import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { type TeamScope, useReporters } from "./useTeamReport";

const SHOWN_AT_FIRST = 3;

type Props = { scope: TeamScope; render(row: TeamReportRow): ReactNode; onOpenWeek(): void };

/** Last week's late reports, and then those that still wait for review. A heading sets this week apart. */
export function LeftOverCard({ scope, render, onOpenWeek }: Props): ReactNode {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { data = [], hasMore } = useReporters(scope, "leftOver");
  if (data.length === 0) return null;
  const rows = [...data].sort((a, b) => Number(a.awaitsReview) - Number(b.awaitsReview));
  const isFolded = !isUnfolded && rows.length > SHOWN_AT_FIRST + 1;
  return (
    <>
      <Card rows title={t("teamReport.lastWeek")} dot="warn" count={hasMore ? undefined : rows.length}>
        {(isFolded ? rows.slice(0, SHOWN_AT_FIRST) : rows).map((row) => (
          <View key={row.person.id}>{render(row)}</View>
        ))}
        {isFolded && (
          <View className="border-line border-t">
            <Button
              variant="plain"
              label={hasMore ? t("teamReport.openLastWeek") : t("common.showAll", { count: rows.length })}
              onPress={hasMore ? onOpenWeek : () => setIsUnfolded(true)}
            />
          </View>
        )}
      </Card>
      <Text variant="heading" role="heading" aria-level={2} className="-mb-1 px-1 pt-2">
        {t("week.thisWeek")}
      </Text>
    </>
  );
}
