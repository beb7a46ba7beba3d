import type { ItemRoute } from "@quarterbeat/backend/feature/item/itemRoute";
import { type Item, itemTopic } from "@quarterbeat/contract/item";
import { weekTopic } from "@quarterbeat/contract/week";
import { carriesOver, isOutstanding } from "@quarterbeat/domain/item/item";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { goBack } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { Button } from "../common/Button";
import { confirm } from "../common/confirm";
import { EditItemSheet } from "./EditItemSheet";
import { useItemActions } from "./useItemActions";

export function ItemButtons({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const { move, remove } = useItemActions();
  const [isEditing, setIsEditing] = useState(false);
  const { id, can, kind } = item;
  const removeText = useAction([itemTopic(id), weekTopic(item.userId)], (api) =>
    api<ItemRoute>().items[":id"]["remove-text"].$post({ param: { id } }),
  );
  const isOpen = isOutstanding(item);

  async function askToRemoveText(): Promise<void> {
    if (
      await confirm({
        title: t("item.removeTextTitle"),
        body: t("item.removeTextBody"),
        action: t("item.removeText"),
      })
    )
      removeText.run();
  }

  function removeAndLeave(): void {
    goBack();
    remove(item);
  }

  if (!can.edit && !can.move && !can.removeText) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {can.move && isOpen && (
        <Button
          icon={Check}
          label={t(kind === "problems" ? "item.solve" : "item.finish")}
          onPress={() => move(item, "finish", currentWeek)}
        />
      )}
      {can.move && !isOpen && kind !== "progress" && (
        <Button
          variant="secondary"
          label={t("item.reopen")}
          onPress={() => move(item, "reopen", currentWeek)}
        />
      )}
      {can.edit && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t("common.edit")}
          onPress={() => setIsEditing(true)}
        />
      )}
      {can.move && isOpen && carriesOver(kind) && (
        <Button variant="secondary" label={t("item.drop")} onPress={() => move(item, "drop", currentWeek)} />
      )}
      {can.edit && <Button variant="danger" label={t("common.delete")} onPress={removeAndLeave} />}
      {can.removeText && !can.edit && (
        <Button
          variant="secondary"
          label={t("item.removeText")}
          busy={removeText.isRunning}
          onPress={askToRemoveText}
        />
      )}
      {isEditing && <EditItemSheet item={item} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
