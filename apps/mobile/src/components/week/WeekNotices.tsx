import { isWeekLocked, isWeekWritable, type WeekStart } from "@quarterbeat/domain/time/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import type { ShownWeek } from "./weekWrites";

/** Leads from this week to an unfinished last one, and from any other week back to this one. */
export function WeekNotices({
  week: { weekStart, lastWeekReport },
  onOpen,
}: {
  week: ShownWeek;
  onOpen(week: WeekStart): void;
}): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();

  if (weekStart === currentWeek) {
    if (lastWeekReport.state !== "late" || lastWeekReport.submittedAt) return null;
    const finish = (
      <Button
        variant="secondary"
        label={t("week.finishLastWeek")}
        onPress={() => onOpen(lastWeekReport.weekStart)}
      />
    );
    return (
      <Notice
        tone="warn"
        icon={Clock}
        text={t("week.finishLastWeekBody", { week: formatWeek(lastWeekReport.weekStart) })}
        action={finish}
      />
    );
  }

  const back = <Button variant="secondary" label={t("week.thisWeek")} onPress={() => onOpen(currentWeek)} />;
  if (isWeekLocked(weekStart, currentWeek))
    return <Notice icon={Lock} text={t("week.locked")} action={back} />;
  if (!isWeekWritable(weekStart, currentWeek)) return <Notice text={t("week.tooFar")} action={back} />;
  return <Notice text={t(weekStart < currentWeek ? "week.viewingLast" : "week.viewingNext")} action={back} />;
}
