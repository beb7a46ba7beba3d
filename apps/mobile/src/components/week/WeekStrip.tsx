import type { Report } from "@quarterbeat/domain/report/report";
import { formatWeek } from "@quarterbeat/i18n/format";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Touchable } from "../common/Touchable";
import { reportStatus } from "./reportStatus";
import { type WeekChoice, WeekSheet } from "./WeekSheet";

const STRIP = "-my-2 h-11 flex-row items-center gap-1 rounded-lg";

/** The quarter's weeks, each coloured by its report. A phone's are too small to tap, so it opens a list. */
export const WeekStrip = memo(function WeekStrip({ week, onChange, reports = [] }: WeekChoice): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currentWeek } = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const getSegmentClasses = (report: Report): string =>
    cn(
      "rounded",
      report.weekStart === week ? "h-4" : "h-2",
      TONES[reportStatus(report, currentWeek, true).tone].fill,
    );

  if (isPhone) {
    return (
      <>
        <Touchable
          aria-label={`${t("week.choose")}: ${formatWeek(week)}`}
          onPress={() => setIsOpen(true)}
          className={STRIP}
        >
          {reports.map((report) => (
            <View key={report.weekStart} className={cn("flex-1", getSegmentClasses(report))} />
          ))}
          {reports.length === 0 && <View className="h-2 flex-1 rounded bg-line" />}
        </Touchable>
        {isOpen && (
          <WeekSheet week={week} onChange={onChange} reports={reports} onClose={() => setIsOpen(false)} />
        )}
      </>
    );
  }
  return (
    <View className={STRIP}>
      {reports.map((report) => (
        <Touchable
          key={report.weekStart}
          aria-label={t("week.stripWeek", {
            week: formatWeek(report.weekStart),
            state: reportStatus(report, currentWeek, true).label,
          })}
          aria-current={report.weekStart === week}
          onPress={() => onChange(report.weekStart)}
          className="h-11 flex-1 justify-center rounded-lg hover:opacity-70"
        >
          <View className={getSegmentClasses(report)} />
        </Touchable>
      ))}
    </View>
  );
});
