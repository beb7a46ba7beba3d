import { countOpenQuestions, type Inbox } from "@quarterbeat/contract/notice";
import type { ReviewQueue } from "@quarterbeat/contract/review";
import { formatAgo, formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { KeyResultRows } from "../goal/KeyResultRows";
import { QuestionRows } from "./QuestionRows";

const WEEKS_SHOWN = 5;

function ReviewCard({ count, weeks }: ReviewQueue): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMember().user;
  const seeAll = <Button variant="plain" label={t("inbox.seeAll")} to={["TeamReport"]} className="-mr-3" />;
  return (
    <Card rows title={t("inbox.toReview")} dot="accent" count={count} action={count > WEEKS_SHOWN && seeAll}>
      {weeks.slice(0, WEEKS_SHOWN).map(({ person, weekStart, submittedAt }) => (
        <Row
          key={person.id + weekStart}
          to={["MemberWeek", { userId: person.id, week: weekStart }]}
          leading={<Avatar person={person} />}
          title={person.name}
          note={t("inbox.submitted", {
            week: formatWeek(weekStart),
            ago: formatAgo(submittedAt, now(), timezone),
          })}
        />
      ))}
    </Card>
  );
}

export function OwedCards({ inbox, readAt }: { inbox: Inbox; readAt: number }): ReactNode {
  const { t } = useTranslation();
  const { questions, oneOnOnes, reviews, keyResults } = inbox;
  const questionCount = countOpenQuestions(inbox);
  return (
    <>
      {questionCount > 0 && (
        <Card rows title={t("inbox.toAnswer")} dot="warn" count={questionCount}>
          <QuestionRows questions={questions} oneOnOnes={oneOnOnes} />
        </Card>
      )}
      {reviews.count > 0 && <ReviewCard {...reviews} />}
      {keyResults.length > 0 && (
        <Card rows title={t("inbox.toUpdate")} dot="good" count={keyResults.length}>
          <KeyResultRows keyResults={keyResults} readAt={readAt} />
        </Card>
      )}
    </>
  );
}
