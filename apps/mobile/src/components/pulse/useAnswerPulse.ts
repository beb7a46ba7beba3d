import { type AnswerPulse, teamPulseTopic } from "@quarterbeat/contract/pulse";
import { weekTopic } from "@quarterbeat/contract/week";
import type { QuestionId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { showToast } from "../common/toast";
import { pulseWrite } from "../week/weekWrites";

export function useAnswerPulse(weekStart: WeekStart): (questionId: QuestionId, given: AnswerPulse) => void {
  const { user, teamId } = useMember();
  const queueWrite = useQueueWrite();
  return (questionId, given) => {
    queueWrite(pulseWrite, {
      label: t("outbox.writes.answerPulse"),
      typedText: given.answer,
      input: { weekStart, questionId, stars: given.stars ?? null, answer: given.answer || null },
      request: {
        method: "PUT",
        path: `/weeks/${weekStart}/pulse/${questionId}`,
        body: { ...given, at: now() },
      },
      topics: [weekTopic(user.id), ...(teamId ? [teamPulseTopic(teamId)] : [])],
    });
    confirmByTouch();
    showToast(t("pulse.saved"));
  };
}
