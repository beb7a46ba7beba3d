import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { cn } from "../../theme/cn";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { type Option, PickerSheet } from "./PickerSheet";
import { Text } from "./Text";
import { FIELD_FRAME } from "./TextField";
import { Touchable } from "./Touchable";

type SheetFieldProps = FieldProps & { shown: string | undefined; sheet(close: () => void): ReactNode };

/** A field whose value is chosen in a sheet. */
export function SheetField({ shown, sheet, ...field }: SheetFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = shown ?? t("common.choose");
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className={cn(FIELD_FRAME, "hover:bg-wash", field.error && "border-bad")}
      >
        <Text tone={shown ? undefined : "neutral"} numberOfLines={1} className="flex-1 text-lg">
          {text}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && sheet(() => setIsOpen(false))}
    </Field>
  );
}

export type SelectProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

export function Select<Value>({ options, value, onChange, ...field }: SelectProps<Value>): ReactNode {
  return (
    <SheetField
      {...field}
      shown={options.find((option) => option.value === value)?.label}
      sheet={(close) => (
        <PickerSheet title={field.label} options={options} value={value} onPick={onChange} onClose={close} />
      )}
    />
  );
}
