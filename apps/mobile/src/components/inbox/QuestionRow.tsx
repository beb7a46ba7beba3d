import type { OwedQuestion } from "@quarterbeat/contract/comment";
import { describeSubject, destinationOf } from "@quarterbeat/contract/noticeWording";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { AnswerButton } from "../feedback/AnswerButton";
import { InboxRow } from "./InboxRow";

export function QuestionRow({ question }: { question: OwedQuestion }): ReactNode {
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
      trailing={<AnswerButton question={question} />}
    />
  );
}
