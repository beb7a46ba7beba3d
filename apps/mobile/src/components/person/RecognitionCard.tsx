import type { Period, PersonPage } from "@quarterbeat/contract/personPage";
import Heart from "lucide-react-native/icons/heart";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { UpvoteRow } from "../feedback/UpvoteRow";
import { useUpvotes } from "../feedback/useUpvotes";

const SHOWN_AT_FIRST = 3;

export function RecognitionCard({
  page: { person, upvoteCount, likeCount },
  period,
}: {
  page: PersonPage;
  period: Period;
}): ReactNode {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { read, shown } = useUpvotes(person.id, period.first, period.last);
  const isFolded = !isUnfolded && shown.length > SHOWN_AT_FIRST;
  return (
    <Card
      rows
      title={t("person.recognition")}
      count={upvoteCount}
      action={likeCount > 0 && <Chip icon={Heart} label={t("item.likes", { count: likeCount })} />}
    >
      {shown.length === 0 && (
        <Text tone="neutral" className="border-line border-t py-3">
          {upvoteCount === 0 ? t("person.noUpvotes") : (read.error?.message ?? t("common.loading"))}
        </Text>
      )}
      {(isFolded ? shown.slice(0, SHOWN_AT_FIRST) : shown).map((upvote) => (
        <UpvoteRow key={upvote.id} upvote={upvote} />
      ))}
      {isFolded ? (
        <Button
          variant="plain"
          label={t("common.showMore")}
          onPress={() => setIsUnfolded(true)}
          className="my-1"
        />
      ) : (
        <ShowMore read={read} />
      )}
    </Card>
  );
}
