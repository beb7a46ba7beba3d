import Award from "lucide-react-native/icons/award";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { Remark } from "./Remark";
import type { ShownUpvote } from "./useUpvotes";

export function UpvoteRow({
  upvote: { from, createdAt, note, isUnsent },
}: {
  upvote: ShownUpvote;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Remark
      by={from}
      at={createdAt}
      isUnsent={isUnsent}
      badge={<Chip icon={Award} tone="accent" label={t("feedback.upvote.given")} />}
    >
      {note ? <Text>{note}</Text> : null}
    </Remark>
  );
}
