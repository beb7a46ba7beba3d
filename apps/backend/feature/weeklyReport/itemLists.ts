import type { PersonsWeek, ReportLine } from "@quarterbeat/contract/weeklyReport";
import type { ItemId } from "@quarterbeat/domain/ids";
import {
  type CategoryKind,
  type ItemLife,
  isDropped,
  isNextWeeksPlan,
  lifeIn,
  sectionOf,
  showsIn,
} from "@quarterbeat/domain/item/item";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { uniq } from "es-toolkit";

export type ReportedItem = ItemLife & { id: ItemId; text: string; categoryName: string };

const MOST_IN_A_LIST = 15;

function toLine(item: ReportedItem): ReportLine {
  const { id, text, weekStart, status } = item;
  return { id, text, weekStart, state: isDropped(item) ? "dropped" : status };
}

function toList(name: string, kind: CategoryKind, items: ReportedItem[]): PersonsWeek["lists"][number] {
  return { name, kind, items: { shown: items.slice(0, MOST_IN_A_LIST).map(toLine), total: items.length } };
}

/** One person's items under their headings, as they stood in `week`. */
export function toLists(written: ReportedItem[], week: WeekStart): PersonsWeek["lists"] {
  const items = written.map((item) => lifeIn(item, week));
  const under = (kind: CategoryKind): ReportedItem[] =>
    items.filter((item) => showsIn(item, week) && sectionOf(item) === kind);
  const custom = under("custom");

  return [
    toList(t("week.sections.progress"), "progress", under("progress")),
    toList(t("week.sections.plans"), "plans", under("plans")),
    toList(
      t("week.next"),
      "plans",
      items.filter((item) => isNextWeeksPlan(item, week)),
    ),
    toList(t("week.sections.problems"), "problems", under("problems")),
    ...uniq(custom.map((item) => item.categoryName)).map((name) =>
      toList(
        name,
        "custom",
        custom.filter((item) => item.categoryName === name),
      ),
    ),
  ].filter((list) => list.items.shown.length > 0);
}
