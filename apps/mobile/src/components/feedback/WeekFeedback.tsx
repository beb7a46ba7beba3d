import type { PersonWeek } from "@quarterbeat/contract/week";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { CommentList } from "./CommentList";
import { Composer } from "./Composer";
import { subjectKey } from "./feedbackWrites";
import { Remark } from "./Remark";
import { UpvoteRow } from "./UpvoteRow";
import { useCommentActions } from "./useCommentActions";
import { useComments } from "./useComments";
import { useUpvotes } from "./useUpvotes";
import { useWeekReview } from "./useWeekReview";

/** A week's review and upvotes, and the talk about it as a whole. Nothing until there is any. */
export function WeekFeedback({ week: { person, weekStart } }: { week: PersonWeek }): ReactNode {
  const { t } = useTranslation();
  const { user, can } = useMember();
  const subject = { userId: person.id, itemId: null, weekStart };
  const state = useWeekReview(person.id, weekStart);
  const upvotes = useUpvotes(person.id, weekStart).shown;
  const comments = useComments(subject, state?.can.discuss === true);
  const actions = useCommentActions(subject, { owner: person });
  const review = state?.review;
  const hasComments = comments.shown.length > 0;

  if (!review && upvotes.length === 0 && !hasComments) return null;
  return (
    <Card rows title={t("feedback.week.title")}>
      {review && (
        <Remark
          by={review.reviewer}
          at={review.reviewedAt}
          badge={<Chip icon={Check} tone="good" label={t("teamReport.reviewed")} />}
        />
      )}
      {upvotes.map((upvote) => (
        <UpvoteRow key={upvote.id} upvote={upvote} />
      ))}
      <CommentList {...comments} actions={actions} />
      {hasComments && can.write && (
        <View className="gap-1 border-line border-t py-3">
          <Composer
            label={t("feedback.reply")}
            draftName={`comment:${subjectKey(subject)}`}
            onSend={actions.post}
          />
          <Text variant="note">
            {person.id === user.id ? t("pulse.seenBy") : t("feedback.week.audience", { name: person.name })}
          </Text>
        </View>
      )}
    </Card>
  );
}
