import type { Item } from "@quarterbeat/contract/item";
import type { ItemId } from "@quarterbeat/domain/ids";
import CalendarX from "lucide-react-native/icons/calendar-x";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { ItemFeedbackSheet } from "../feedback/ItemFeedbackSheet";
import { LikeButton } from "../feedback/LikeButton";
import { OpenItemContext } from "../item/ItemRow";
import { isListedUnder } from "../week/sections";
import { WeekSection } from "../week/WeekSection";
import type { ShownWeek } from "../week/weekWrites";

/** The sections that have anything in them, problems first. An item opens its comments in a sheet. */
export function MemberWeekItems({ week }: { week: ShownWeek }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isPhone } = useLayout();
  const [openId, setOpenId] = useState<ItemId>();
  const open = useCallback(({ id }: Item): void => setOpenId(id), []);
  const openItem = week.items.find(({ id }) => id === openId);
  const categories = week.categories
    .filter((category) => week.items.some((item) => isListedUnder(category, item)))
    .sort((a, b) => Number(b.kind === "problems") - Number(a.kind === "problems"));

  const trailing = (item: Item): ReactNode => (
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

  if (categories.length === 0) {
    return (
      <Card>
        <EmptyState icon={CalendarX} title={t("teamReport.empty.week")} />
      </Card>
    );
  }
  return (
    <OpenItemContext value={open}>
      {categories.map((category) => (
        <WeekSection key={category.id} week={week} category={category} trailing={trailing} />
      ))}
      {openItem && <ItemFeedbackSheet item={openItem} onClose={() => setOpenId(undefined)} />}
    </OpenItemContext>
  );
}
