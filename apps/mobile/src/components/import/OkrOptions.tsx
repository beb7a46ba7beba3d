import type { OkrImport, OkrImportOptions } from "@quarterbeat/contract/import";
import type { DecimalSeparator } from "@quarterbeat/domain/goal/numbers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Choices } from "../common/Choices";
import { Field } from "../common/Field";
import { Row } from "../common/Row";
import { QuarterPicker } from "../objective/QuarterPicker";

type Props = {
  preview: OkrImport;
  decimalSeparator: DecimalSeparator | undefined;
  onChange(changes: Partial<OkrImportOptions>): void;
};

/** Offers only the options that affect this file. */
export function OkrOptions({ preview, decimalSeparator, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {preview.hasAmbiguousNumbers && (
        <Card>
          <Field label={t("import.separator.label")}>
            <Choices<DecimalSeparator>
              label={t("import.separator.label")}
              options={[
                { value: ".", label: t("import.separator.point") },
                { value: ",", label: t("import.separator.comma") },
              ]}
              value={decimalSeparator}
              onChange={(separator) => onChange({ decimalSeparator: separator })}
            />
          </Field>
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
