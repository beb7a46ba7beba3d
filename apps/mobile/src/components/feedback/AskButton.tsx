import type { Person } from "@quarterbeat/contract/fields";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { type Composed, Composer } from "./Composer";
import { subjectKey } from "./feedbackWrites";
import { useCommentActions } from "./useCommentActions";

/** Asks a person about their whole week. */
export function AskButton({
  person,
  week,
  className,
}: {
  person: Person;
  week: WeekStart;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const subject = { userId: person.id, itemId: null, weekStart: week };
  const { post } = useCommentActions(subject, { owner: person });

  function ask(question: Composed): void {
    setIsOpen(false);
    post(question);
    showToast(t("feedback.week.asked"));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t("feedback.week.ask")}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && (
        <Sheet title={t("feedback.week.askTitle")} onClose={() => setIsOpen(false)}>
          <Composer
            autoFocus
            isQuestion
            label={t("feedback.week.yourQuestion")}
            draftName={`question:${subjectKey(subject)}`}
            onSend={ask}
          />
          <Text variant="note">{t("feedback.week.audience", { name: person.name })}</Text>
        </Sheet>
      )}
    </>
  );
}
