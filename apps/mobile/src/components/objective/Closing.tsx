import type { QuarterEndRoute } from "@quarterbeat/backend/feature/objective/quarterEndRoute";
import { closeObjectiveSchema, type Objective } from "@quarterbeat/contract/objective";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { quarterDates } from "@quarterbeat/domain/time/quarter";
import { formatDate, formatQuarter } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Card } from "../common/Card";
import { FormSheet, FormText } from "../common/Form";
import { OnlineButton } from "../common/OnlineButton";
import { Text } from "../common/Text";
import { useSchemaForm } from "../common/useSchemaForm";
import { topicsOf } from "./useObjectives";

export function CloseSheet({
  objective: { id, closingNote },
  onClose,
}: {
  objective: Objective;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const close = useAction(topicsOf(id), (api, json: { note?: string }) =>
    api<QuarterEndRoute>().objectives[":id"].close.$post({ param: { id }, json }),
  );
  const form = useSchemaForm(closeObjectiveSchema, { note: closingNote ?? "" }, (json) =>
    close.submit(json).then(onClose),
  );
  const action = t("objective.close.action");
  return (
    <FormSheet form={form} title={action} submitLabel={action} onClose={onClose}>
      <FormText
        form={form}
        name="note"
        label={t("objective.close.note")}
        hint={t("objective.close.hint")}
        multiline
        autoFocus
        textAlignVertical="top"
        className="min-h-24"
      />
    </FormSheet>
  );
}

/** Prompts an editor to close an objective that is still open after its quarter's last day. */
export function ClosePrompt({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { today } = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { quarter, can } = objective;
  if (!can.edit || today <= quarterDates(quarter, quarterStartMonth).last) return null;
  return (
    <Card>
      <Text>{t("objective.ended.detail", { quarter: formatQuarter(quarter) })}</Text>
      <OnlineButton
        label={t("objective.close.action")}
        onPress={() => setIsOpen(true)}
        className="self-start"
      />
      {isOpen && <CloseSheet objective={objective} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

/** When a closed objective was closed, and what was learnt. */
export function ClosingCard({
  objective: { id, closedAt, closingNote, can },
}: {
  objective: Objective;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const reopen = useAction(topicsOf(id), (api) =>
    api<QuarterEndRoute>().objectives[":id"].reopen.$post({ param: { id } }),
  );
  if (!closedAt) return null;
  const action = can.manage && (
    <OnlineButton
      variant="plain"
      label={t("objective.close.reopen")}
      busy={reopen.isRunning}
      onPress={() => reopen.run()}
      className="-mr-3"
    />
  );
  return (
    <Card title={t(closingNote ? "objective.close.learnt" : "goal.closed")} action={action}>
      {closingNote ? <Text>{closingNote}</Text> : null}
      <Text variant="note">
        {t("objective.close.done", { date: formatDate(dateAt(closedAt, user.timezone)) })}
      </Text>
    </Card>
  );
}
