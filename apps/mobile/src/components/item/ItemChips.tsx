import { isDropped, isOutstanding, isOverdue, referenceDay } from "@quarterbeat/domain/item/item";
import { type CalendarDate, daysBetween, toDay } from "@quarterbeat/domain/time/calendar";
import { type WeekStart, weekOf, weeksBetween } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatDay } from "@quarterbeat/i18n/format";
import Calendar from "lucide-react-native/icons/calendar";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Heart from "lucide-react-native/icons/heart";
import Link from "lucide-react-native/icons/link";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Target from "lucide-react-native/icons/target";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { useFeedbackCounts } from "../feedback/useFeedbackCounts";
import type { ShownItem } from "./itemWrites";

type ChipProps = ComponentProps<typeof Chip>;

export type ItemInWeek = {
  item: ShownItem;
  /** The week that is showing it. This week, if left out. */
  week?: WeekStart;
  /** Today for the item's author. */
  today: CalendarDate;
};

function dueChip(item: ShownItem, week: WeekStart, today: CalendarDate): ChipProps | false {
  const { dueDate } = item;
  if (!dueDate || !isOutstanding(item)) return false;
  const day = referenceDay(week, today);
  if (isOverdue(item, day))
    return { icon: Calendar, tone: "bad", label: t("item.overdue", { count: daysBetween(dueDate, day) }) };
  const days = daysBetween(today, dueDate);
  if (days === 0) return { icon: Calendar, tone: "warn", label: t("common.today") };
  return { icon: Calendar, label: days > 0 && days < 7 ? toDay(dueDate).format("ddd") : formatDay(dueDate) };
}

export function ItemChips({
  item,
  today,
  week = weekOf(today),
  withoutLikes,
}: ItemInWeek & { withoutLikes: boolean }): ReactNode {
  const { keyResult, externalKey } = item;
  const { likeCount, commentCount, hasUnansweredQuestion } = useFeedbackCounts(item);
  const age = weeksBetween(item.weekStart, week) + 1;
  const candidates: (ChipProps | false)[] = [
    isDropped(item) && { label: t("item.states.dropped") },
    item.kind === "problems" && item.status === "done" && { tone: "good", label: t("item.states.solved") },
    dueChip(item, week, today),
    item.lastWeek === null &&
      age > 1 && { icon: CornerDownRight, label: t("item.age", { count: age, ordinal: true }) },
    keyResult !== null && { icon: Target, tone: "accent", label: keyResult.title },
    externalKey !== null && { icon: Link, label: externalKey },
    item.unassigned && { label: t("item.unassigned") },
    !withoutLikes &&
      likeCount > 0 && {
        icon: Heart,
        label: String(likeCount),
        spoken: t("item.likes", { count: likeCount }),
      },
    hasUnansweredQuestion
      ? { icon: MessageCircle, tone: "warn", label: t("item.unansweredQuestion") }
      : commentCount > 0 && {
          icon: MessageCircle,
          label: String(commentCount),
          spoken: t("item.comments", { count: commentCount }),
        },
  ];
  const chips = candidates.filter((chip) => chip !== false);
  if (chips.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {chips.map((chip) => (
        <Chip key={chip.spoken ?? chip.label} {...chip} />
      ))}
    </View>
  );
}
