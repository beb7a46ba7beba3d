import type { OwedQuestion } from "@quarterbeat/contract/comment";
import type { Destination } from "@quarterbeat/contract/links";
import type { OpenQuestions } from "@quarterbeat/contract/notice";
import { describeSubject, destinationOf } from "@quarterbeat/contract/noticeWording";
import type { Thread } from "@quarterbeat/contract/oneOnOne";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { AnswerButton } from "../feedback/AnswerButton";
import { InboxRow } from "./InboxRow";

function CommentQuestionRow({ question }: { question: OwedQuestion }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <InboxRow
      from={question.author}
      deed={t("inbox.asked")}
      text={question.text}
      subject={describeSubject(question)}
      at={question.createdAt}
      to={destinationOf({ ...question, ownerId: question.userId, userId: user.id })}
      action={<AnswerButton question={question} />}
    />
  );
}

function ThreadQuestionRow({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const destination: Destination = ["OneOnOne", { id: thread.id }];
  return (
    <InboxRow
      from={thread.partner}
      deed={t("inbox.asked")}
      text={t("inbox.privateQuestions", { count: thread.questionCount })}
      subject={null}
      at={thread.activeAt}
      to={destination}
      action={<Button variant="soft" label={t("feedback.answer")} to={destination} />}
    />
  );
}

export function QuestionRows({ questions, oneOnOnes, limit }: OpenQuestions & { limit?: number }): ReactNode {
  return [
    ...questions.map((question) => <CommentQuestionRow key={question.id} question={question} />),
    ...oneOnOnes.map((thread) => <ThreadQuestionRow key={thread.id} thread={thread} />),
  ].slice(0, limit);
}
