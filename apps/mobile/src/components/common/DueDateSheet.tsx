import { dateSchema } from "@quarterbeat/contract/fields";
import { addDays, type CalendarDate } from "@quarterbeat/domain/time/calendar";
import { weekOf } from "@quarterbeat/domain/time/week";
import { formatDate } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { Button } from "./Button";
import { Calendar } from "./Calendar";
import { Field } from "./Field";
import { OptionList } from "./PickerSheet";
import { SheetField } from "./Select";
import { Sheet } from "./Sheet";

type Props = { value: CalendarDate | null | undefined; onChange(date: CalendarDate | null): void };

export function DueDateSheet({ value, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { today } = useToday();
  const [picked, setPicked] = useState(value ?? today);
  // The first Friday after tomorrow, so that no two shortcuts name the same day.
  const friday = addDays(weekOf(addDays(today, 4)), 4);
  const shortcuts = [
    { value: today, label: t("common.today") },
    { value: addDays(today, 1), label: t("common.tomorrow") },
    { value: friday, label: t("item.friday") },
  ];

  function choose(date: CalendarDate | null): void {
    onClose();
    onChange(date);
  }

  const footer = (
    <>
      {value ? <Button variant="secondary" label={t("item.noDueDate")} onPress={() => choose(null)} /> : null}
      <Button
        label={t("item.setDate")}
        disabled={!dateSchema.safeParse(picked).success}
        onPress={() => choose(picked)}
      />
    </>
  );
  return (
    <Sheet title={t("item.dueDate")} onClose={onClose} footer={footer}>
      <OptionList
        options={shortcuts.map((option) => ({ ...option, note: formatDate(option.value) }))}
        value={value ?? undefined}
        onPick={choose}
      />
      <Field label={t("item.otherDate")}>
        <Calendar label={t("item.otherDate")} value={picked} onChange={setPicked} />
      </Field>
    </Sheet>
  );
}

export function DueDateField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetField
      label={t("item.dueDate")}
      shown={props.value ? formatDate(props.value) : t("item.noDueDate")}
      sheet={(close) => <DueDateSheet {...props} onClose={close} />}
    />
  );
}
