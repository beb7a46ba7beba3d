import { addCheckInSchema } from "@quarterbeat/contract/keyResult";
import { PACES } from "@quarterbeat/domain/goal/pace";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../common/ChoiceField";
import { FormField, FormSheet, FormText } from "../common/Form";
import { FormNumber } from "../common/FormNumber";
import { formatNumberInput, parseNumberInput, typedNumberSchema } from "../common/numberInput";
import { useSchemaForm } from "../common/useSchemaForm";
import type { CheckInFields } from "./checkInWrites";

const formSchema = addCheckInSchema.pick({ note: true, call: true }).extend({ value: typedNumberSchema });

type Props = PropsWithChildren<{
  title: string;
  submitLabel?: string;
  unit: string;
  initial: CheckInFields;
  /** Says what the typed value would mean. */
  explain?(value: number | null): string;
  onSave(fields: CheckInFields): unknown;
  onClose(): void;
}>;

/** It opens with the value selected, so that a number and Enter are all that it takes. */
export function CheckInSheet({ unit, initial, explain, onSave, children, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    formSchema,
    { value: formatNumberInput(initial.value), note: initial.note ?? "", call: initial.call ?? null },
    async (fields) => {
      await onSave(fields);
      sheet.onClose();
    },
  );
  const calls = [null, ...PACES].map((call) => ({
    value: call,
    label: t(call ? `goal.pace.${call}` : "checkIn.byNumbers"),
  }));
  return (
    <FormSheet form={form} {...sheet}>
      <FormNumber
        form={form}
        name="value"
        label={t("checkIn.value")}
        hint={explain?.(parseNumberInput(form.watch("value")))}
        unit={unit}
        autoFocus
      />
      <FormText
        form={form}
        name="note"
        label={t("checkIn.note")}
        placeholder={t("checkIn.notePlaceholder")}
        multiline
        onEnter={form.submit}
      />
      <FormField form={form} name="call">
        {(field) => <ChoiceField {...field} label={t("checkIn.call")} options={calls} />}
      </FormField>
      {children}
    </FormSheet>
  );
}
