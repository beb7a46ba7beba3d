import { describeRest, type Section } from "@quarterbeat/report/outline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { ReportEntry } from "./ReportEntry";

export function ReportSection({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { id, title, entries, rest } = section;
  const more = describeRest(entries);
  const isProblems = id === "problems";
  return (
    <Card rows title={title} dot={isProblems ? "bad" : undefined} count={entries.total ?? undefined}>
      {entries.shown.map((entry) => (
        <ReportEntry key={entry.id} entry={entry} isItem={isProblems} />
      ))}
      {more && (
        <View className="min-h-12 justify-center border-line border-t">
          {rest[0] === "WeeklyReport" ? (
            <Text variant="note">{t("weeklyReport.chooseTeam", { rest: more })}</Text>
          ) : (
            <Button variant="plain" label={more} aria-label={`${title}: ${more}`} to={rest} />
          )}
        </View>
      )}
    </Card>
  );
}
