import Check from "lucide-react-native/icons/check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../common/Chip";

export function QuestionChip({ answered }: { answered: boolean }): ReactNode {
  const { t } = useTranslation();
  return answered ? (
    <Chip icon={Check} tone="good" label={t("feedback.question.answered")} />
  ) : (
    <Chip icon={MessageCircle} tone="warn" label={t("item.unansweredQuestion")} />
  );
}
