import { weekStartSchema } from "@quarterbeat/contract/fields";
import type { Kpi, WeekValue } from "@quarterbeat/contract/kpi";
import { addWeeks, type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useToday } from "../../session/clock";
import { Button } from "../common/Button";
import { FormField, FormSheet } from "../common/Form";
import { FormNumber } from "../common/FormNumber";
import { formatNumberInput, typedNumberSchema } from "../common/numberInput";
import type { Option } from "../common/PickerSheet";
import { Select } from "../common/Select";
import { useSchemaForm } from "../common/useSchemaForm";
import { formatKpiLimits } from "./KpiFigure";
import { useSetKpiValue } from "./kpiWrites";

const formSchema = z.object({ weekStart: weekStartSchema, value: typedNumberSchema });
const EARLIER_WEEKS = 11;

type Props = { kpi: Kpi; week: WeekStart };

/** Adds a week's value, or corrects or removes the one among `values` that the week has. */
export function KpiValueSheet({
  kpi,
  week,
  values,
  onClose,
}: Props & { values: WeekValue[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const setValue = useSetKpiValue(kpi);
  const { name, unit } = kpi;
  const findEntry = (weekStart: string): WeekValue | undefined =>
    values.find((entry) => entry.weekStart === weekStart);
  const form = useSchemaForm(
    formSchema,
    { weekStart: week, value: formatNumberInput(findEntry(week)?.value) },
    ({ weekStart, value }) => {
      setValue({ weekStart, value, previousValue: findEntry(weekStart)?.value ?? null });
      onClose();
    },
  );
  const { dirtyFields } = form.formState;
  const existing = findEntry(form.watch("weekStart"));

  function toOption(weekStart: WeekStart): Option<string> {
    const entry = findEntry(weekStart);
    const label = weekStart === currentWeek ? t("goal.thisWeek") : formatWeek(weekStart);
    return { value: weekStart, label, note: entry ? formatValue(entry.value, unit) : t("kpi.noValue") };
  }

  function removeValue({ weekStart, value }: WeekValue): void {
    setValue({ weekStart, value: null, previousValue: value });
    onClose();
  }

  /** Shows the week's saved value, unless the user has already typed one. */
  function selectWeek(weekStart: string): void {
    form.setValue("weekStart", weekStart);
    if (!dirtyFields.value)
      form.resetField("value", { defaultValue: formatNumberInput(findEntry(weekStart)?.value) });
  }

  const weeks = new Set([...weekRange(addWeeks(currentWeek, -EARLIER_WEEKS), currentWeek).reverse(), week]);
  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <FormNumber
        form={form}
        name="value"
        label={t("kpi.value")}
        hint={formatKpiLimits(kpi)}
        unit={unit}
        autoFocus
      />
      <FormField form={form} name="weekStart">
        {(field) => (
          <Select {...field} onChange={selectWeek} label={t("kpi.week")} options={[...weeks].map(toOption)} />
        )}
      </FormField>
      {existing && (
        <Button
          variant="danger"
          label={t("kpi.removeValue")}
          onPress={() => removeValue(existing)}
          className="self-start"
        />
      )}
    </FormSheet>
  );
}

export function KpiValueButton({ kpi, week }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!kpi.can.update) return null;
  const action = kpi.trend.some(({ weekStart }) => weekStart === week) ? "editValue" : "addValue";
  return (
    <>
      <Button
        variant={action === "editValue" ? "secondary" : "soft"}
        label={t(`kpi.${action}`)}
        aria-label={t(`kpi.${action}Named`, { name: kpi.name })}
        onPress={() => setIsOpen(true)}
        className="px-3"
      />
      {isOpen && <KpiValueSheet kpi={kpi} week={week} values={kpi.trend} onClose={() => setIsOpen(false)} />}
    </>
  );
}
