import type { Person } from "@quarterbeat/contract/fields";
import { feedbackTopic } from "@quarterbeat/contract/review";
import { giveUpvoteSchema } from "@quarterbeat/contract/upvote";
import { takesUpvotes } from "@quarterbeat/domain/feedback/upvote";
import { newId, upvoteIdSchema } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import Award from "lucide-react-native/icons/award";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now, useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { FormSheet, FormText } from "../common/Form";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { upvoteWrite } from "./feedbackWrites";
import { useUpvotes } from "./useUpvotes";

function UpvoteSheet({
  person: { id: toId, name },
  weekStart,
  onClose,
}: {
  person: Person;
  weekStart: WeekStart;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const queueWrite = useQueueWrite();
  const form = useSchemaForm(giveUpvoteSchema.pick({ note: true }), { note: "" }, ({ note }) => {
    const body = { id: newId(upvoteIdSchema), toId, weekStart, note: note || null };
    queueWrite(upvoteWrite, {
      label: t("feedback.writes.upvote", { name }),
      input: { ...body, fromId: user.id, from: { id: user.id, name: user.name }, createdAt: now() },
      request: { method: "POST", path: "/upvotes", body },
      topics: [feedbackTopic(toId)],
      typedText: note || undefined,
    });
    confirmByTouch();
    onClose();
    showToast(t("feedback.upvote.done", { name }));
  });
  return (
    <FormSheet
      form={form}
      title={t("feedback.upvote.title", { name })}
      submitLabel={t("feedback.upvote.give")}
      onClose={onClose}
    >
      <FormText
        autoFocus
        multiline
        form={form}
        name="note"
        label={t("feedback.upvote.note")}
        hint={t("feedback.upvote.hint")}
        onEnter={form.submit}
      />
    </FormSheet>
  );
}

/** Upvotes for the `week` on screen, or once that has locked, for this one. */
export function UpvoteButton({
  person,
  week,
  className,
}: {
  person: Person;
  week?: WeekStart;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { currentWeek } = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const weekStart = week && takesUpvotes(week, currentWeek) ? week : currentWeek;
  const isGiven = useUpvotes(person.id, weekStart).shown.some(({ fromId }) => fromId === user.id);
  return (
    <>
      <Button
        variant={isGiven ? "soft" : "secondary"}
        icon={Award}
        label={t(isGiven ? "feedback.upvote.given" : "feedback.upvote.give")}
        onPress={() => (isGiven ? showToast(t("feedback.upvote.onceAWeek")) : setIsOpen(true))}
        className={className}
      />
      {isOpen && <UpvoteSheet person={person} weekStart={weekStart} onClose={() => setIsOpen(false)} />}
    </>
  );
}
