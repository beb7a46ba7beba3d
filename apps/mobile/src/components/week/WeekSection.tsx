import type { Category } from "@quarterbeat/contract/week";
import { addWeeks, isWeekWritable, type WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { EmptyRow } from "../common/EmptyRow";
import { RowGroupHeader } from "../common/RowGroupHeader";
import { type AddTarget, addTargets } from "./addTargets";
import { ItemList, type ItemListProps } from "./ItemList";
import { SectionAddRow } from "./SectionAddRow";
import { isListedUnder, SECTION_TONES } from "./sections";
import type { ShownWeek } from "./weekWrites";

type Props = Pick<ItemListProps, "trailing"> & {
  week: ShownWeek;
  category: Category;
  /** One's own week, in which items can be added and finished while it is open. */
  editable?: boolean;
  onSelectTarget?(target: AddTarget): void;
};

export function WeekSection({
  week: { weekStart, items, person },
  category,
  editable,
  onSelectTarget,
  trailing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { today, currentWeek } = useToday(person.timezone);
  const isOpen = editable && isWeekWritable(weekStart, currentWeek);
  const targets = editable ? addTargets(category, weekStart, currentWeek) : [];
  const listed = items.filter((item) => isListedUnder(category, item));
  const current = listed.filter((item) => item.weekStart <= weekStart);
  const ahead = listed.filter((item) => item.weekStart > weekStart);
  const needsFirstPlan = isOpen && category.kind === "plans" && !items.some((item) => item.kind === "plans");

  function renderAddRow(week: WeekStart, itemCount: number, buttonLabel?: string): ReactNode {
    const target = targets.find((each) => each.weekStart === week);
    // A phone also has `QuickAddBar`, so only an empty list needs the row.
    if (!target || (isPhone && itemCount > 0)) return null;
    return <SectionAddRow target={target} buttonLabel={buttonLabel} onSelectTarget={onSelectTarget} />;
  }

  return (
    <Card rows title={category.name} dot={SECTION_TONES[category.kind]} count={current.length}>
      {listed.length === 0 && targets.length === 0 && <EmptyRow text={t("week.nothing")} />}
      {needsFirstPlan && !isPhone && <EmptyRow text={t("week.empty")} />}
      <ItemList items={current} week={weekStart} today={today} finishable={isOpen} trailing={trailing} />
      {renderAddRow(weekStart, current.length, needsFirstPlan ? t("week.empty") : undefined)}
      {(ahead.length > 0 || targets.length > 1) && (
        <View role="group" aria-label={t("week.next")}>
          <RowGroupHeader>{t("week.next")}</RowGroupHeader>
          <ItemList items={ahead} week={weekStart} today={today} trailing={trailing} />
          {renderAddRow(addWeeks(weekStart, 1), ahead.length)}
        </View>
      )}
    </Card>
  );
}
