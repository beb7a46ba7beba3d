import type { PulseEntry } from "@quarterbeat/contract/pulse";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatAverage } from "@quarterbeat/i18n/formatHealth";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import type { ShownWeek } from "../week/weekWrites";
import { PulseReaders } from "./PulseReaders";
import { StarPicker, Stars } from "./Stars";
import { TextAnswerButton } from "./TextAnswer";
import { useAnswerPulse } from "./useAnswerPulse";

function describeAverage(team: PulseEntry["team"]): string {
  return team.average === null
    ? t("pulse.teamHidden")
    : t("pulse.teamAverage", { average: formatAverage(team) });
}

function GivenAnswer({ entry: { stars, answer } }: { entry: PulseEntry }): ReactNode {
  if (stars !== null) return <Stars value={stars} size={20} />;
  return <Text tone={answer ? undefined : "neutral"}>{answer ?? t("pulse.unanswered")}</Text>;
}

function OpenAnswer({ entry, week }: { entry: PulseEntry; week: WeekStart }): ReactNode {
  const answer = useAnswerPulse(week);
  if (entry.kind === "stars")
    return (
      <StarPicker
        label={entry.text}
        value={entry.stars}
        onChange={(stars) => answer(entry.questionId, { stars })}
      />
    );
  return (
    <>
      {entry.answer ? <Text>{entry.answer}</Text> : null}
      <TextAnswerButton entry={entry} week={week} />
    </>
  );
}

/** A week's answers with the team's averages. One's own can be changed until the week closes. */
export function PulseAnswers({ week, editable }: { week: ShownWeek; editable?: boolean }): ReactNode {
  const { currentWeek } = useToday(week.person.timezone);
  const isOpen = editable && week.weekStart === currentWeek;
  // Until it is answered, a star question is on the pulse card.
  const entries = week.pulse.filter((entry) => !isOpen || entry.kind === "text" || entry.stars !== null);
  if (entries.length === 0 || week.weekStart > currentWeek) return null;
  return (
    <Card
      title={t(editable ? "pulse.yours" : "pulse.answers")}
      action={
        <Button
          variant="plain"
          label={t("pulse.overTime")}
          to={["PulseResults", { userId: week.person.id, week: week.weekStart }]}
          className="-mr-3"
        />
      }
    >
      {entries.map((entry) => (
        <View key={entry.questionId} className="gap-1">
          <Text variant="strong">{entry.text}</Text>
          {isOpen && entry.active ? (
            <OpenAnswer entry={entry} week={week.weekStart} />
          ) : (
            <GivenAnswer entry={entry} />
          )}
          {entry.kind === "stars" && <Text variant="note">{describeAverage(entry.team)}</Text>}
        </View>
      ))}
      {editable && <PulseReaders />}
    </Card>
  );
}
