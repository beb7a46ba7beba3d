import type { ItemId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { AnswerButton } from "../feedback/AnswerButton";
import { QuestionChip } from "../feedback/QuestionChip";
import { Remark } from "../feedback/Remark";
import { useInbox } from "./useInbox";

/** Lists the user's open questions on an item. Phones only, where the comments start below the fold. */
export function OpenQuestionsCard({ itemId }: { itemId: ItemId }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const questions = useInbox().data?.questions.filter((question) => question.itemId === itemId) ?? [];
  if (!isPhone || questions.length === 0) return null;
  return (
    <Card rows title={t("inbox.toAnswer")} dot="warn">
      {questions.map((question) => (
        <Remark key={question.id} by={question.author} at={question.createdAt}>
          <Text numberOfLines={6}>{question.text}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <QuestionChip answered={false} />
            <AnswerButton question={question} />
          </View>
        </Remark>
      ))}
    </Card>
  );
}
