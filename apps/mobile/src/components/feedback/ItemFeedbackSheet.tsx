import type { Item } from "@quarterbeat/contract/item";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { go } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { Touchable } from "../common/Touchable";
import { TaggedText } from "../item/TaggedText";
import { ItemComments, ItemComposer } from "./ItemComments";
import { useItemComments } from "./useItemComments";

export function ItemFeedbackSheet({ item, onClose }: { item: Item; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { can } = useMember();
  const comments = useItemComments(item);
  // On a phone, the keyboard would cover existing comments.
  const autoFocus = !isPhone || item.commentCount === 0;

  function openItem(): void {
    onClose();
    go("Item", { id: item.id });
  }

  return (
    <Sheet
      title={t("feedback.comments")}
      onClose={onClose}
      scrollToEndKey={comments.shown.at(-1)?.id}
      footer={can.write && <ItemComposer item={item} comments={comments} autoFocus={autoFocus} />}
    >
      <Touchable
        role="link"
        onPress={openItem}
        className="flex-row items-center gap-2 rounded-xl bg-page p-3 hover:bg-wash"
      >
        <TaggedText text={item.text} className="flex-1" />
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      <ItemComments item={item} comments={comments} />
    </Sheet>
  );
}
