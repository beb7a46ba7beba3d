import type { Item } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Text } from "../common/Text";
import { CommentList } from "./CommentList";
import { Composer } from "./Composer";
import { type CommentChange, type FeedbackCounts, isUnanswered, withCommentWrites } from "./feedbackWrites";
import { ItemLikes } from "./ItemLikes";
import { useCommentActions } from "./useCommentActions";
import { useComments } from "./useComments";
import { useFeedbackCounts } from "./useFeedbackCounts";

/** An item's likes, its comments and the field for the next one. */
export function ItemConversation({ item, autoFocus }: { item: Item; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const subject = { userId: item.userId, itemId: item.id, weekStart: null };
  const { read, shown } = useComments(subject);
  const counts = useFeedbackCounts(item);

  function countsAfter(change: CommentChange): FeedbackCounts {
    const after = withCommentWrites(shown, [{ input: change, isUnsent: true }]);
    const isQuestionUnseen = counts.hasUnansweredQuestion && !shown.some(isUnanswered);
    return {
      ...counts,
      commentCount: counts.commentCount + after.length - shown.length,
      hasUnansweredQuestion: isQuestionUnseen || after.some(isUnanswered),
    };
  }
  const actions = useCommentActions(subject, { owner: item.author, countsAfter });

  return (
    <View>
      <ItemLikes item={item} />
      <CommentList read={read} shown={shown} actions={actions} expectsSome={item.commentCount > 0} />
      {can.write && (
        <View className="border-line border-t py-3">
          <Composer
            autoFocus={autoFocus}
            label={t("feedback.write")}
            draftName={`comment:${item.id}`}
            itemId={item.id}
            onSend={actions.post}
          />
        </View>
      )}
      {!can.write && item.commentCount === 0 && (
        <Text tone="neutral" className="border-line border-t py-3">
          {t("feedback.noComments")}
        </Text>
      )}
    </View>
  );
}
