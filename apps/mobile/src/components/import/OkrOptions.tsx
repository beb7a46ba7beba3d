import type { OkrImport, OkrImportOptions } from "@quarterbeat/contract/import";
import type { DecimalSeparator } from "@quarterbeat/domain/goal/numbers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { Select } from "../common/Select";
import { QuarterPicker } from "../objective/QuarterPicker";

type Props = {
  preview: OkrImport;
  onChange(changes: Partial<OkrImportOptions>): void;
};

/** Offers only the options that affect this file. */
export function OkrOptions({ preview, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {preview.hasAmbiguousNumbers && (
        <Card>
          <Select<DecimalSeparator>
            label={t("import.separator.label")}
            hint={t("import.separator.hint")}
            options={[
              { value: ".", label: t("import.separator.point") },
              { value: ",", label: t("import.separator.comma") },
            ]}
            value={preview.decimalSeparator ?? undefined}
            onChange={(decimalSeparator) => onChange({ decimalSeparator })}
          />
        </Card>
      )}
      {preview.defaultQuarter !== null && (
        <Card rows>
          <Row
            title={t("import.quarter.title")}
            note={t("import.quarter.note")}
            trailing={
              <QuarterPicker value={preview.defaultQuarter} onChange={(quarter) => onChange({ quarter })} />
            }
          />
        </Card>
      )}
    </>
  );
}
