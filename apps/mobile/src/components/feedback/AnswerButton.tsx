import type { OwedQuestion } from "@quarterbeat/contract/comment";
import { formatWeek } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AutolinkedText } from "../common/AutolinkedText";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { TaggedText } from "../item/TaggedText";
import { type Composed, Composer } from "./Composer";
import { Remark } from "./Remark";
import { useCommentActions } from "./useCommentActions";

/** Answers a question from wherever it is listed. */
export function AnswerButton({ question }: { question: OwedQuestion }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { post } = useCommentActions(question);
  const { author, itemId, itemText, weekStart } = question;
  const title = t("feedback.answerNamed", { name: author.name });

  function sendAnswer(answer: Composed): void {
    setIsOpen(false);
    post(answer);
    showToast(t("feedback.answerSent"));
  }

  return (
    <>
      <Button variant="soft" label={t("feedback.answer")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <TaggedText
            text={weekStart ? t("feedback.aboutWeek", { week: formatWeek(weekStart) }) : (itemText ?? "")}
            className="rounded-xl bg-page p-3"
          />
          <View>
            <Remark by={author} at={question.createdAt}>
              <Text>
                <AutolinkedText text={question.text} />
              </Text>
            </Remark>
            <Composer
              autoFocus
              isQuestion={false}
              label={t("feedback.yourAnswer")}
              draftName={`answer:${question.id}`}
              itemId={itemId ?? undefined}
              onSend={sendAnswer}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
