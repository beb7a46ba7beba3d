import { owedTopic } from "@quarterbeat/contract/comment";
import { feedbackTopic, type WeekToReview } from "@quarterbeat/contract/review";
import { type PersonWeek, teamWeekTopic } from "@quarterbeat/contract/week";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { reviewWrite } from "../feedback/useWeekReview";

type Props = {
  /** The week on screen, while it is the viewer's to review. */
  week: PersonWeek | undefined;
  next: WeekToReview | undefined;
  disabled: boolean;
  onAdvance(hasReviewed: boolean): void;
};

export function ReviewBar({ week, next, disabled, onAdvance }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { isPhone } = useLayout();
  const queueWrite = useQueueWrite();
  const nextLabel = next && t("teamReport.next", { name: next.person.name });

  function submitReview({ person, weekStart }: PersonWeek): void {
    queueWrite(reviewWrite, {
      label: t("feedback.writes.review", { name: person.name }),
      input: { userId: person.id, weekStart, reviewer: { id: user.id, name: user.name }, reviewedAt: now() },
      request: { method: "PUT", path: `/weeks/${weekStart}/people/${person.id}/review` },
      topics: [
        owedTopic(user.id),
        feedbackTopic(person.id),
        ...(person.teamId ? [teamWeekTopic(person.teamId)] : []),
      ],
    });
    confirmByTouch();
    onAdvance(true);
  }

  return (
    <View className="flex-row items-center justify-end gap-3">
      {week && next && !isPhone && (
        <>
          <Text variant="note" numberOfLines={1} className="shrink">
            {nextLabel}
          </Text>
          <Button variant="secondary" label={t("teamReport.skip")} onPress={() => onAdvance(false)} />
        </>
      )}
      <Button
        variant={week ? "primary" : "soft"}
        label={week ? t(next ? "teamReport.reviewedNext" : "teamReport.reviewedLast") : (nextLabel ?? "")}
        disabled={disabled}
        trailingIcon={next ? ArrowRight : Check}
        onPress={() => (week ? submitReview(week) : onAdvance(false))}
        className={isPhone ? "flex-1" : "min-w-56 shrink"}
      />
    </View>
  );
}
