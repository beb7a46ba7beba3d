import type { Item } from "@quarterbeat/contract/item";
import { isDropped, isOutstanding } from "@quarterbeat/domain/item/item";
import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import { createContext, memo, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { go } from "../../navigation/go";
import { cn } from "../../theme/cn";
import type { Colour } from "../../theme/theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import { UnsentMark } from "../outbox/UnsentMark";
import { ItemChips, type ItemInWeek } from "./ItemChips";
import { SwipeToFinish } from "./SwipeToFinish";
import { TaggedText } from "./TaggedText";
import { useItemActions } from "./useItemActions";

function markOf(item: Item): { icon: LucideIcon; colour: Colour } {
  if (item.status === "done") return { icon: CircleCheck, colour: "good" };
  if (isDropped(item)) return { icon: CircleSlash, colour: "outline" };
  return item.kind === "problems"
    ? { icon: CircleAlert, colour: "bad" }
    : { icon: Circle, colour: "outline" };
}

type Props = ItemInWeek & {
  /** Lets its author finish it in `week`, by a tap on its circle or a swipe. */
  finishable?: boolean;
  /** Controls at the end of the row. They include a `LikeButton`, which shows the likes in place of a chip. */
  trailing?: ReactNode;
};

/** What a tap on a row does. A screen that keeps its reader in place provides its own. */
export const OpenItemContext = createContext(({ id }: Item): void => go("Item", { id }));

/** An item in a card of rows. */
export const ItemRow = memo(function ItemRow({ item, week, today, finishable, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const { move } = useItemActions();
  const open = use(OpenItemContext);
  const finish =
    finishable && week && item.can.move && isOutstanding(item) ? () => move(item, "finish", week) : undefined;

  const row = (
    <View className="flex-row items-start border-line border-t">
      <View className="-ml-2.5 h-11 w-11 items-center justify-center">
        {finish ? (
          <IconButton
            {...markOf(item)}
            size={22}
            label={t("item.finishNamed", { text: item.text })}
            onPress={finish}
          />
        ) : (
          <Icon {...markOf(item)} size={22} />
        )}
      </View>
      <Touchable
        role="link"
        onPress={() => open(item)}
        className={cn("min-h-11 flex-1 gap-1 rounded-lg py-[11px] hover:opacity-75", !trailing && "pr-4")}
      >
        <TaggedText text={item.text} className={isDropped(item) ? "text-muted line-through" : undefined} />
        <ItemChips item={item} week={week} today={today} withoutLikes={Boolean(trailing)} />
      </Touchable>
      {item.isUnsent && <UnsentMark className={trailing ? "pt-3.5" : "absolute top-3.5 -right-1"} />}
      {trailing}
    </View>
  );
  return finish ? (
    <SwipeToFinish name={item.text} onFinish={finish}>
      {row}
    </SwipeToFinish>
  ) : (
    row
  );
});
