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
import type { Option } from "../common/PickerSheet";
import { Select } from "../common/Select";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { asTyped, FormNumber, typedNumberSchema } from "../goal/FormNumber";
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
  const { name, unit, target, threshold, direction } = kpi;
  const entryOf = (weekStart: string): WeekValue | undefined =>
    values.find((entry) => entry.weekStart === weekStart);
  const form = useSchemaForm(
    formSchema,
    { weekStart: week, value: asTyped(entryOf(week)?.value) },
    ({ weekStart, value }) => {
      setValue(weekStart, value);
      onClose();
    },
  );
  const existing = entryOf(form.watch("weekStart"));

  function toOption(weekStart: WeekStart): Option<string> {
    const entry = entryOf(weekStart);
    const label = weekStart === currentWeek ? t("goal.thisWeek") : formatWeek(weekStart);
    return { value: weekStart, label, note: entry ? formatValue(entry.value, unit) : t("kpi.noValue") };
  }

  function remove({ weekStart, value }: WeekValue): void {
    setValue(weekStart, null);
    onClose();
    showToast(t("kpi.valueRemoved"), { label: t("common.undo"), onPress: () => setValue(weekStart, value) });
  }

  const weeks = new Set([...weekRange(addWeeks(currentWeek, -EARLIER_WEEKS), currentWeek).reverse(), week]);
  const hint = t(`kpi.valueHint.${direction}`, {
    target: formatValue(target, unit),
    threshold: formatValue(threshold, unit),
  });
  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <FormNumber form={form} name="value" label={t("kpi.value")} hint={hint} unit={unit} autoFocus />
      <FormField form={form} name="weekStart">
        {(field) => <Select {...field} label={t("kpi.week")} options={[...weeks].map(toOption)} />}
      </FormField>
      {existing && (
        <Button
          variant="danger"
          label={t("kpi.removeValue")}
          onPress={() => remove(existing)}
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
  const action = kpi.trend.some(({ weekStart }) => weekStart === week) ? "correct" : "addValue";
  return (
    <>
      <Button
        variant={action === "correct" ? "secondary" : "soft"}
        label={t(`kpi.${action}`)}
        aria-label={t(`kpi.${action}Named`, { name: kpi.name })}
        onPress={() => setIsOpen(true)}
        className="px-3"
      />
      {isOpen && <KpiValueSheet kpi={kpi} week={week} values={kpi.trend} onClose={() => setIsOpen(false)} />}
    </>
  );
}
