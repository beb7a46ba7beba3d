import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import type { ShownWeek } from "../week/weekWrites";
import { PulseReaders } from "./PulseReaders";
import { StarPicker } from "./Stars";
import { useAnswerPulse } from "./useAnswerPulse";

/** This week's unanswered star questions. One tap answers, and the question goes. */
export function PulseCard({ week }: { week: ShownWeek }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const answer = useAnswerPulse(week.weekStart);
  const unanswered = week.pulse.filter(
    (entry) => entry.active && entry.kind === "stars" && entry.stars === null,
  );
  if (week.weekStart !== currentWeek || unanswered.length === 0) return null;
  return (
    <View role="group" aria-label={t("pulse.title")}>
      <Card>
        {unanswered.map(({ questionId, text }) => (
          <View key={questionId}>
            <Text variant="strong">{text}</Text>
            <StarPicker label={text} value={null} onChange={(stars) => answer(questionId, { stars })} />
          </View>
        ))}
        <PulseReaders />
      </Card>
    </View>
  );
}
