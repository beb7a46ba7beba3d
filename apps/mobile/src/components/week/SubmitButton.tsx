import { teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now, useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { showToast } from "../common/toast";
import { reportStatus } from "./reportStatus";
import { type ShownWeek, submitWrite } from "./weekWrites";

export function SubmitButton({ week: { weekStart, report, person } }: { week: ShownWeek }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currentWeek } = useToday();
  const queueWrite = useQueueWrite();

  function submit(): void {
    const at = now();
    queueWrite(submitWrite, {
      label: t("outbox.writes.submitWeek", { week: formatWeek(weekStart) }),
      input: { weekStart, at },
      request: { method: "POST", path: `/weeks/${weekStart}/submit`, body: { at } },
      topics: [weekTopic(person.id), ...(person.teamId ? [teamWeekTopic(person.teamId)] : [])],
    });
    confirmByTouch();
    showToast(t("week.submitted"));
  }

  if (report.submittedAt) return <Chip icon={Check} {...reportStatus(report, currentWeek)} />;
  return (
    weekStart <= currentWeek &&
    (report.expected || report.away) && (
      <Button label={t(isPhone ? "week.submit" : "week.submitReport")} onPress={submit} />
    )
  );
}
