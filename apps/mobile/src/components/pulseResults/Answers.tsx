import type { PersonAnswers, PulseFilter } from "@quarterbeat/contract/pulseResults";
import { formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { Stars } from "../pulse/Stars";

/** One person's answer to a text question in the selected week. It links to their full history. */
export function TextAnswerRow({
  person,
  answers,
  filter,
}: PersonAnswers & { filter: PulseFilter }): ReactNode {
  const { t } = useTranslation();
  const answer = answers.find(({ weekStart }) => weekStart === filter.week)?.answer;
  return (
    <Row
      to={["PulseResults", { ...filter, userId: person.id }]}
      leading={<Avatar person={person} />}
      title={person.name}
      note={answer ?? undefined}
      trailing={!answer && <Text variant="note">{t("pulse.unanswered")}</Text>}
    />
  );
}

export function AnswerHistoryCard({ person, answers }: PersonAnswers): ReactNode {
  const { t } = useTranslation();
  return (
    <Card rows={answers.length > 0} title={t("pulseResults.history")}>
      {answers.length === 0 && <Text tone="neutral">{t("pulseResults.noAnswers")}</Text>}
      {[...answers].reverse().map(({ weekStart, stars, answer }) => (
        <Row
          key={weekStart}
          to={["MemberWeek", { userId: person.id, week: weekStart }]}
          title={formatWeek(weekStart)}
          note={answer ?? undefined}
          trailing={stars !== null && <Stars value={stars} />}
        />
      ))}
    </Card>
  );
}
