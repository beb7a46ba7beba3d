import type { Item } from "@quarterbeat/contract/item";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { go } from "../../navigation/go";
import { useLayout } from "../../theme/useLayout";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { Touchable } from "../common/Touchable";
import { TaggedText } from "../item/TaggedText";
import { ItemConversation } from "./ItemConversation";

/** An item's conversation over the screen that lists it, so that a reader keeps their place. */
export function ItemFeedbackSheet({ item, onClose }: { item: Item; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();

  function openItem(): void {
    onClose();
    go("Item", { id: item.id });
  }

  return (
    <Sheet title={t("feedback.comments")} onClose={onClose}>
      <Touchable
        role="link"
        onPress={openItem}
        className="flex-row items-center gap-2 rounded-xl bg-page p-3 hover:bg-wash"
      >
        <TaggedText text={item.text} className="flex-1" />
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      <ItemConversation item={item} autoFocus={!isPhone || item.commentCount === 0} />
    </Sheet>
  );
}
