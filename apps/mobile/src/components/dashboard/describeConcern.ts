import type { Concern } from "@quarterbeat/contract/dashboard";
import type { Kpi } from "@quarterbeat/contract/kpi";
import type { Destination } from "@quarterbeat/contract/links";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Gauge from "lucide-react-native/icons/gauge";
import Target from "lucide-react-native/icons/target";
import TrendingDown from "lucide-react-native/icons/trending-down";

import type { Tone } from "../../theme/theme";

export const CONCERN_MARKS: Record<Concern["reason"], { icon: LucideIcon; tone: Tone }> = {
  redKpi: { icon: Gauge, tone: "bad" },
  offTrack: { icon: Target, tone: "bad" },
  happinessFell: { icon: TrendingDown, tone: "warn" },
  oldProblem: { icon: CircleAlert, tone: "warn" },
  missedReports: { icon: CalendarX, tone: "warn" },
  stale: { icon: Clock, tone: "neutral" },
};

function describeRedKpi({ direction, threshold, unit }: Kpi): string {
  return t(`dashboard.kpis.${direction}`, { threshold: formatValue(threshold, unit) });
}

type Description = { id: string; title: string; note: string; to: Destination };

export function describeConcern(concern: Concern, week: WeekStart): Description {
  switch (concern.reason) {
    case "redKpi": {
      const { id, name, latestValue, unit } = concern.kpi;
      const title = t("dashboard.named", { name, value: formatValue(latestValue ?? 0, unit) });
      return { id, title, note: describeRedKpi(concern.kpi), to: ["Kpi", { id }] };
    }
    case "offTrack":
    case "stale": {
      const { id, title, objectiveId, progress, shareGone } = concern.keyResult;
      const note = t(`dashboard.attention.${concern.reason}`, {
        progress: formatPercent(progress),
        shareGone: formatPercent(shareGone),
      });
      return { id, title, note, to: ["Objective", { id: objectiveId }] };
    }
    case "happinessFell": {
      const { person, from, to } = concern;
      const note = t("dashboard.attention.happinessFell", { from, to });
      return { id: person.id, title: person.name, note, to: ["PulseResults", { userId: person.id, week }] };
    }
    case "missedReports": {
      const { id, name } = concern.person;
      const note = t("dashboard.attention.missedReports");
      return { id, title: name, note, to: ["MemberWeek", { userId: id, week: concern.weekStart }] };
    }
    case "oldProblem": {
      const { id, text } = concern.item;
      // `weeks` counts completed weeks, while the age names the running one.
      const age = t("item.age", { count: concern.weeks + 1, ordinal: true });
      const note = t("dashboard.attention.oldProblem", { age, name: concern.person.name });
      return { id, title: text || t("item.textRemoved"), note, to: ["Item", { id }] };
    }
  }
}
