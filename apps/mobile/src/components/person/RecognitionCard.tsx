import type { Period, PersonPage } from "@quarterbeat/contract/personPage";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { EmptyRow } from "../common/EmptyRow";
import { ExpandRow } from "../common/ExpandRow";
import { ShowMore } from "../common/ShowMore";
import { useCollapsedList } from "../common/useCollapsedList";
import { UpvoteRow } from "../feedback/UpvoteRow";
import { useUpvotes } from "../feedback/useUpvotes";

const COLLAPSED_COUNT = 3;

export function RecognitionCard({
  page: { person, upvoteCount, likeCount },
  period,
}: {
  page: PersonPage;
  period: Period;
}): ReactNode {
  const { t } = useTranslation();
  const { read, shown } = useUpvotes(person.id, period.first, period.last);
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(shown, COLLAPSED_COUNT);
  return (
    <Card
      rows
      title={t("person.recognition")}
      count={upvoteCount}
      action={likeCount > 0 && <Chip icon={Heart} label={t("item.likes", { count: likeCount })} />}
    >
      {shown.length === 0 && (
        <EmptyRow
          text={upvoteCount === 0 ? t("person.noUpvotes") : (read.error?.message ?? t("common.loading"))}
        />
      )}
      {visibleEntries.map((upvote) => (
        <UpvoteRow key={upvote.id} upvote={upvote} />
      ))}
      {isCollapsed ? <ExpandRow label={t("common.showMore")} onPress={expand} /> : <ShowMore read={read} />}
    </Card>
  );
}
