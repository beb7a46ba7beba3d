import type { Item } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Card } from "../common/Card";
import { ItemComments, ItemComposer } from "./ItemComments";
import { useFeedbackCounts } from "./useFeedbackCounts";
import { useItemComments } from "./useItemComments";

export function ItemFeedback({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const comments = useItemComments(item);
  return (
    <Card rows title={t("feedback.comments")} count={useFeedbackCounts(item).commentCount}>
      <ItemComments item={item} comments={comments} />
      {can.write && (
        <View className="border-line border-t py-3">
          <ItemComposer item={item} comments={comments} />
        </View>
      )}
    </Card>
  );
}
