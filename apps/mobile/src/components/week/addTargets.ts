import type { Category } from "@quarterbeat/contract/week";
import { addWeeks, isWeekWritable, type WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

/** A place where quick add can put an item. */
export type AddTarget = {
  key: string;
  name: string;
  prompt: string;
  category: Category;
  weekStart: WeekStart;
};

/** A category's own list, and for Plans also next week's, as far as those weeks can be written in. */
export function addTargets(category: Category, week: WeekStart, currentWeek: WeekStart): AddTarget[] {
  if (!category.active || !isWeekWritable(week, currentWeek)) return [];
  const { id, name, kind } = category;
  const own = { key: id, name, prompt: t(`week.add.${kind}`, { name }), category, weekStart: week };
  const next = {
    key: `${id}:next`,
    name: t("week.next"),
    prompt: t("week.add.nextWeek"),
    category,
    weekStart: addWeeks(week, 1),
  };
  return kind === "plans" && isWeekWritable(next.weekStart, currentWeek) ? [own, next] : [own];
}
