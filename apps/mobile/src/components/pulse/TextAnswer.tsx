import { answerPulseSchema, type PulseEntry } from "@quarterbeat/contract/pulse";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { FormSheet, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import { useAnswerPulse } from "./useAnswerPulse";

type Props = { entry: PulseEntry; week: WeekStart };

function AnswerSheet({ entry, week, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerPulse(week);
  const form = useSchemaForm(answerPulseSchema, { answer: entry.answer ?? "" }, (given) => {
    answer(entry.questionId, given);
    onClose();
  });
  return (
    <FormSheet form={form} title={t("pulse.yourAnswer")} onClose={onClose}>
      <FormText
        form={form}
        name="answer"
        label={entry.text}
        hint={t("pulse.seenBy")}
        multiline
        autoFocus
        className="min-h-24"
      />
    </FormSheet>
  );
}

export function TextAnswerButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="soft"
        label={t(props.entry.answer ? "pulse.change" : "pulse.answer")}
        onPress={() => setIsOpen(true)}
        className="self-start"
      />
      {isOpen && <AnswerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
