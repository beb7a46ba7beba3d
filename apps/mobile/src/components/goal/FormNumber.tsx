import { valueSchema } from "@quarterbeat/contract/goal";
import { readNumber } from "@quarterbeat/domain/goal/numbers";
import { formatNumber } from "@quarterbeat/i18n/format";
import Diff from "lucide-react-native/icons/diff";
import type { ReactNode } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";
import { Field, type FieldProps } from "../common/Field";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { FIELD_FRAME } from "../common/TextField";
import type { SchemaForm } from "../common/useSchemaForm";

/** The device locale's decimal separator, which is the only one that its number pad may offer. */
const DECIMAL_SEPARATOR = new Intl.NumberFormat().format(0.5).includes(",") ? "," : ".";

export function parseNumberInput(text: string): number | null {
  return readNumber(text, DECIMAL_SEPARATOR);
}

/** Omits thousands separators: deleting a digit could turn one into a decimal separator. */
export function formatNumberInput(value: number | undefined): string {
  return value === undefined ? "" : formatNumber(value).replaceAll(",", "").replace(".", DECIMAL_SEPARATOR);
}

/** A form stores a number as text, and parses it on submit. */
export const typedNumberSchema = z.string().transform(parseNumberInput).pipe(valueSchema);

type Props<Values extends FieldValues, Parsed> = Omit<FieldProps, "error"> & {
  form: SchemaForm<Values, Parsed>;
  name: Path<Values>;
  unit?: string;
  autoFocus?: boolean;
};

export function FormNumber<Values extends FieldValues, Parsed>({
  form,
  name,
  label,
  hint,
  unit,
  autoFocus,
}: Props<Values, Parsed>): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { field, fieldState } = useController({ control: form.control, name });
  const typed: string = field.value;
  const error = fieldState.error?.message;
  // A phone's number pad may have no minus.
  const changeSign = (): void => field.onChange(typed.startsWith("-") ? typed.slice(1) : `-${typed}`);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={cn(FIELD_FRAME, error && "border-bad")}>
        <Input
          ref={field.ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          // The iOS number pad has no return key; with this, React Native adds a Done button above it.
          enterKeyHint="done"
          autoComplete="off"
          autoFocus={autoFocus}
          selectTextOnFocus
          value={typed}
          onChangeText={field.onChange}
          onEnter={form.submit}
        />
        {unit ? <Text tone="neutral">{unit}</Text> : null}
        {isPhone && (
          <IconButton
            icon={Diff}
            size={16}
            label={t("goal.changeSign")}
            onPress={changeSign}
            className="-mr-3"
          />
        )}
      </View>
    </Field>
  );
}

/** Two short fields on one line. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{first}</View>
      <View className="flex-1">{second}</View>
    </View>
  );
}
