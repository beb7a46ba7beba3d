import type { Category } from "@quarterbeat/contract/week";
import { addWeeks, isWeekWritable, type WeekStart } from "@quarterbeat/domain/time/week";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { EmptyRow } from "../common/EmptyRow";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { addTargets } from "./addTargets";
import { ItemList, type ItemListProps } from "./ItemList";
import { QuickAdd } from "./QuickAdd";
import { isListedUnder, SECTION_TONES } from "./sections";
import type { ShownWeek } from "./weekWrites";

type Props = Pick<ItemListProps, "trailing"> & {
  week: ShownWeek;
  category: Category;
  /** One's own week, in which items can be added and finished while it is open. */
  editable?: boolean;
};

export function WeekSection({
  week: { weekStart, items, person },
  category,
  editable,
  trailing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { today, currentWeek } = useToday(person.timezone);
  const isOpen = editable && isWeekWritable(weekStart, currentWeek);
  const targets = editable && !isPhone ? addTargets(category, weekStart, currentWeek) : [];
  const listed = items.filter((item) => isListedUnder(category, item));
  const current = listed.filter((item) => item.weekStart <= weekStart);
  const ahead = listed.filter((item) => item.weekStart > weekStart);
  const wantsFirstPlan = isOpen && category.kind === "plans" && !items.some((item) => item.kind === "plans");

  function addRow(forWeek: WeekStart): ReactNode {
    const target = targets.find((each) => each.weekStart === forWeek);
    if (!target) return null;
    const plus = (
      <View className="w-[26px] pl-0.5">
        <Icon icon={Plus} size={20} />
      </View>
    );
    return (
      <View className="border-line border-t">
        <QuickAdd target={target} draftName={target.key} leading={plus} />
      </View>
    );
  }

  return (
    <Card rows title={category.name} dot={SECTION_TONES[category.kind]} count={current.length}>
      {listed.length === 0 && (wantsFirstPlan || targets.length === 0) && (
        <EmptyRow text={t(wantsFirstPlan ? "week.empty" : "week.nothing")} />
      )}
      <ItemList items={current} week={weekStart} today={today} finishable={isOpen} trailing={trailing} />
      {addRow(weekStart)}
      {(ahead.length > 0 || targets.length > 1) && (
        <View role="group" aria-label={t("week.next")}>
          <Text variant="label" className="-mx-4 border-line border-t bg-page px-4 py-1.5">
            {t("week.next")}
          </Text>
          <ItemList items={ahead} week={weekStart} today={today} trailing={trailing} />
          {addRow(addWeeks(weekStart, 1))}
        </View>
      )}
    </Card>
  );
}
