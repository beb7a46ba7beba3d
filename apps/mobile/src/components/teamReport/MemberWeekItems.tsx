import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { CommentSheetProvider } from "../feedback/CommentSheetProvider";
import { ItemReactions } from "../feedback/ItemReactions";
import { isListedUnder } from "../week/sections";
import { WeekSection } from "../week/WeekSection";
import type { ShownWeek } from "../week/weekWrites";

/** Renders the week's non-empty categories, problems first. */
export function MemberWeekItems({ week }: { week: ShownWeek }): ReactNode {
  const { t } = useTranslation();
  const categories = week.categories
    .filter((category) => week.items.some((item) => isListedUnder(category, item)))
    .sort((a, b) => Number(b.kind === "problems") - Number(a.kind === "problems"));

  if (categories.length === 0) {
    return (
      <Card>
        <EmptyState icon={CalendarX} title={t("teamReport.empty.week")} />
      </Card>
    );
  }
  return (
    <CommentSheetProvider items={week.items}>
      {categories.map((category) => (
        <WeekSection
          key={category.id}
          week={week}
          category={category}
          trailing={(item) => <ItemReactions item={item} />}
        />
      ))}
    </CommentSheetProvider>
  );
}
