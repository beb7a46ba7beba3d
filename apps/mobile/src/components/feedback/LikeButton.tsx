import { getReactionTopics } from "@quarterbeat/contract/feed";
import type { Item } from "@quarterbeat/contract/item";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { useMember } from "../../session/useSession";
import { cn } from "../../theme/cn";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { likeWrite } from "./feedbackWrites";
import { useFeedbackCounts } from "./useFeedbackCounts";

/** The heart and its count. An observer gets the count alone. */
export function LikeButton({ item, className }: { item: Item; className?: string }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const queueWrite = useQueueWrite();
  const counts = useFeedbackCounts(item);
  const { likedByMe, likeCount } = counts;

  function toggleLike(): void {
    queueWrite(likeWrite, {
      label: t(likedByMe ? "feedback.writes.unlike" : "feedback.writes.like"),
      input: { counts: { ...counts, likedByMe: !likedByMe, likeCount: likeCount + (likedByMe ? -1 : 1) } },
      request: { method: likedByMe ? "DELETE" : "PUT", path: `/items/${item.id}/like` },
      topics: getReactionTopics(item),
    });
    if (!likedByMe) confirmByTouch();
  }

  const frame = cn(
    "-mr-2 h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-xl px-2",
    className,
  );
  const likes = t("item.likes", { count: likeCount });
  const heart = (
    <>
      <Icon icon={Heart} colour={likedByMe ? "accent" : "muted"} filled={likedByMe} />
      {likeCount > 0 && (
        <Text variant="label" tone={likedByMe ? "accent" : "neutral"}>
          {likeCount}
        </Text>
      )}
    </>
  );
  if (!can.write) {
    return (
      likeCount > 0 && (
        <View accessible role="img" aria-label={likes} className={frame}>
          {heart}
        </View>
      )
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={likedByMe}
      aria-label={t("feedback.likeNamed", { text: item.text, likes })}
      onPress={toggleLike}
      className={cn(frame, "hover:bg-wash")}
    >
      {heart}
    </Touchable>
  );
}
