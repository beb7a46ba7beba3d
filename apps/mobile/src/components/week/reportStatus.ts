import type { Report } from "@quarterbeat/domain/report/report";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import type { Tone } from "../../theme/theme";

/** A report's state as a word and a colour. One's own draft is someone else's missing report. */
export function reportStatus(
  report: Report,
  currentWeek: WeekStart,
  isOwn = false,
): { label: string; tone: Tone } {
  if (report.state === "submitted") return { label: t("week.states.submitted"), tone: "good" };
  if (report.state === "late")
    return { label: t(report.submittedAt ? "week.states.submittedLate" : "week.states.late"), tone: "warn" };
  if (report.away) return { label: t("week.states.away"), tone: "neutral" };
  if (report.weekStart > currentWeek) return { label: t("week.states.upcoming"), tone: "neutral" };
  if (!report.expected) return { label: t("week.states.notExpected"), tone: "neutral" };
  return isOwn
    ? { label: t("week.states.draft"), tone: "accent" }
    : { label: t("week.states.missing"), tone: "neutral" };
}
