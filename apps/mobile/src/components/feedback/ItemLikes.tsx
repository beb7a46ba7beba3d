import type { LikeRoute } from "@quarterbeat/backend/feature/like/likeRoute";
import { type Item, itemTopic } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { Text } from "../common/Text";
import { LikeButton } from "./LikeButton";
import { useFeedbackCounts } from "./useFeedbackCounts";

const MOST_NAMED = 8;

export function ItemLikes({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { likeCount, likedByMe } = useFeedbackCounts(item);
  const read = useRead({
    key: ["likes", item.id],
    topics: [itemTopic(item.id)],
    enabled: item.likeCount > 0,
    fetch: (api) => api<LikeRoute>().items[":id"].likes.$get({ param: { id: item.id }, query: {} }),
  });

  function describe(): string {
    if (likeCount === 0) return t("feedback.noLikes");
    const others = read.data?.data.flatMap(({ id, name }) => (id === user.id ? [] : name)) ?? [];
    const names = (likedByMe ? [t("feedback.youAmongOthers"), ...others] : others).slice(
      0,
      Math.min(likeCount, MOST_NAMED),
    );
    const count = likeCount - names.length;
    if (names.length === 0) return t("item.likes", { count });
    return t(count > 0 ? "feedback.likedByMore" : "feedback.likedBy", { names: names.join(", "), count });
  }

  return (
    <View className="min-h-12 flex-row items-center gap-1 border-line border-t py-0.5">
      <LikeButton item={item} className="mr-0 -ml-1.5" />
      <Text variant="note" className="flex-1 py-2">
        {describe()}
      </Text>
    </View>
  );
}
