import { formatMonth } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Select, type SelectProps } from "../common/Select";
import { QuarterPreview } from "./QuarterPreview";

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonth(index + 1),
}));

export function StartMonthField(field: Pick<SelectProps<number>, "value" | "onChange" | "error">): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Select {...field} label={t("join.startMonth")} options={MONTHS} />
      {field.value ? <QuarterPreview startMonth={field.value} /> : null}
    </>
  );
}
