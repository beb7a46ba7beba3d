import type { Item } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { ItemConversation } from "./ItemConversation";
import { useFeedbackCounts } from "./useFeedbackCounts";

export function ItemFeedback({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card rows title={t("feedback.comments")} count={useFeedbackCounts(item).commentCount}>
      <ItemConversation item={item} />
    </Card>
  );
}
