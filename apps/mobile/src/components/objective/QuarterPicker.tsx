import { addQuarters, type Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { FilterButton } from "../common/FilterButton";
import { type Option, PickerSheet } from "../common/PickerSheet";
import { formatQuarterDays, useCurrentQuarter } from "./quarters";

const NEARBY = [2, 1, 0, -1, -2, -3, -4];

/** Offers the quarters around the chosen one, so that any can be reached, and always the present one. */
export function QuarterPicker({
  value,
  onChange,
}: {
  value: Quarter;
  onChange(quarter: Quarter): void;
}): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const current = useCurrentQuarter();
  const quarters = [...new Set([current, ...NEARBY.map((offset) => addQuarters(value, offset))])]
    .sort()
    .reverse();

  function toOption(quarter: Quarter): Option<Quarter> {
    const dates = formatQuarterDays(quarter, quarterStartMonth);
    return {
      value: quarter,
      label: formatQuarter(quarter),
      note: quarter === current ? t("objective.thisQuarter", { dates }) : dates,
    };
  }

  const title = t("objective.quarter");
  return (
    <FilterButton
      label={title}
      valueLabel={formatQuarter(value)}
      renderSheet={(close) => (
        <PickerSheet
          title={title}
          options={quarters.map(toOption)}
          value={value}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
