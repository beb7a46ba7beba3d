import { VISIBILITIES, type Visibility } from "@quarterbeat/domain/organisation/roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "../common/Field";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { OptionList } from "../common/PickerSheet";
import { VISIBILITY_LOOKS } from "./VisibilityChip";

type Props = { value: Visibility; onChange(value: Visibility): void; saved: Visibility | undefined };

/** The three choices in plain words, with what follows from a change to or from private. */
export function VisibilityField({ value, onChange, saved = value }: Props): ReactNode {
  const { t } = useTranslation();
  const options = VISIBILITIES.map((visibility) => ({
    value: visibility,
    label: t(`team.visibility.${visibility}.name`),
    note: t(`team.visibility.${visibility}.note`),
    leading: <Icon icon={VISIBILITY_LOOKS[visibility].icon} />,
  }));
  return (
    <>
      <Field label={t("team.visibility.label")}>
        <OptionList options={options} value={value} onPick={onChange} />
      </Field>
      {saved !== value && value === "private" && <Notice tone="warn" text={t("team.visibility.closing")} />}
      {saved !== value && saved === "private" && <Notice text={t("team.visibility.opening")} />}
    </>
  );
}
