import type { FeedEntry } from "@quarterbeat/contract/feed";
import type { Destination } from "@quarterbeat/contract/links";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import { formatValues } from "@quarterbeat/i18n/formatValue";
import Award from "lucide-react-native/icons/award";
import Heart from "lucide-react-native/icons/heart";
import Target from "lucide-react-native/icons/target";
import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ItemReactions } from "../feedback/ItemReactions";
import { ItemRow } from "../item/ItemRow";

type LinkRowProps = PropsWithChildren<ComponentProps<typeof Icon> & { to: Destination }>;

function LinkRow({ to, children, ...icon }: LinkRowProps): ReactNode {
  return (
    <Touchable to={to} className="flex-row gap-3 border-line border-t py-[11px] hover:opacity-75">
      <Icon size={22} {...icon} />
      <View className="flex-1 items-start gap-1">{children}</View>
    </Touchable>
  );
}

export function FeedRow({ entry, today }: { entry: FeedEntry; today: CalendarDate }): ReactNode {
  const { t } = useTranslation();

  if (entry.kind === "upvote") {
    const { to, note } = entry.upvote;
    return (
      <LinkRow icon={Award} colour="warn" to={["Person", { userId: to.id }]}>
        <Text variant="strong">{t("feed.upvoteFor", { name: to.name })}</Text>
        {note ? <Text numberOfLines={6}>{note}</Text> : null}
      </LinkRow>
    );
  }

  if (entry.kind === "checkIn") {
    const { keyResult, previousValue, value, note } = entry.checkIn;
    return (
      <LinkRow icon={Target} colour="accent" to={["Objective", { id: keyResult.objectiveId }]}>
        <Text>{keyResult.title}</Text>
        <Chip tone="accent" label={formatValues(previousValue, "→", value, keyResult.unit)} />
        {note ? (
          <Text variant="note" numberOfLines={6}>
            {note}
          </Text>
        ) : null}
      </LinkRow>
    );
  }

  const { item } = entry;
  if (entry.kind !== "like")
    return <ItemRow item={item} today={today} trailing={<ItemReactions item={item} />} />;
  return (
    <LinkRow icon={Heart} colour="outline" to={["Item", { id: item.id }]}>
      <Text tone="neutral" numberOfLines={2}>
        {t("feed.likeOf", { name: item.author.name, text: item.text })}
      </Text>
    </LinkRow>
  );
}
