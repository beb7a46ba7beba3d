import type { Item } from "@quarterbeat/contract/item";
import { formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { Avatar } from "../common/Avatar";
import { RowGroupHeader } from "../common/RowGroupHeader";
import { Touchable } from "../common/Touchable";
import { LikeButton } from "../feedback/LikeButton";
import { ItemRow } from "../item/ItemRow";

/** An item in a list across people and weeks: with its author, and under its week if it is that week's first. */
export function LinkedItem({ item, among }: { item: Item; among: readonly Item[] }): ReactNode {
  const { t } = useTranslation();
  const { today, currentWeek } = useToday();
  const { author, weekStart } = item;
  const trailing = (
    <View className="flex-row">
      <Touchable
        aria-label={author.name}
        to={["MemberWeek", { userId: author.id, week: weekStart }]}
        className="h-11 w-11 items-center justify-center rounded-xl"
      >
        <Avatar person={author} size={28} />
      </Touchable>
      <LikeButton item={item} />
    </View>
  );
  return (
    <>
      {among[among.indexOf(item) - 1]?.weekStart !== weekStart && (
        <RowGroupHeader>
          {weekStart === currentWeek ? t("goal.thisWeek") : formatWeek(weekStart)}
        </RowGroupHeader>
      )}
      <ItemRow item={item} today={today} trailing={trailing} />
    </>
  );
}
