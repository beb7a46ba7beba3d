import type { Item } from "@quarterbeat/contract/item";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { IconButton } from "../common/IconButton";
import { OpenItemContext } from "../item/ItemRow";
import { LikeButton } from "./LikeButton";

/** The trailing controls of an `ItemRow`. On a phone, the row itself is the comment button. */
export function ItemReactions({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isPhone } = useLayout();
  const open = use(OpenItemContext);
  return (
    <>
      {can.write && !isPhone && (
        <IconButton
          icon={MessageCircle}
          size={18}
          label={t("feedback.commentOn", { text: item.text })}
          onPress={() => open(item)}
        />
      )}
      <LikeButton item={item} />
    </>
  );
}
