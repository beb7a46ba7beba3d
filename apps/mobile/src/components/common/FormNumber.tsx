import Diff from "lucide-react-native/icons/diff";
import type { ReactNode } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { Text } from "./Text";
import { FIELD_FRAME } from "./TextField";
import { useFormField } from "./useFormField";
import type { SchemaForm } from "./useSchemaForm";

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
  const { field, fieldState } = useFormField(form, name);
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
        {unit ? (
          <Text tone="neutral" numberOfLines={1} className="max-w-[40%]">
            {unit}
          </Text>
        ) : null}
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
