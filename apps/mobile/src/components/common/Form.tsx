import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { type FieldValues, type Path, type PathValue, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { TextField, type TextFieldProps } from "./TextField";
import { useAnnouncement } from "./useAnnouncement";
import { useFormField } from "./useFormField";
import type { SchemaForm } from "./useSchemaForm";

type Bound<Values extends FieldValues, Parsed> = { form: SchemaForm<Values, Parsed> };
type Control<Value> = { value: Value; onChange(value: Value): void; error: string | undefined };

/** Binds any control to a field: `<FormField form name>{(field) => <Select {...field} />}</FormField>`. */
export function FormField<Values extends FieldValues, Parsed, Name extends Path<Values>>({
  form,
  name,
  shouldUnregister,
  children,
}: Bound<Values, Parsed> & {
  name: Name;
  /** Discards the value on unmount. Set it for a conditional control that keeps its own display state. */
  shouldUnregister?: boolean;
  children(field: Control<PathValue<Values, Name>>): ReactNode;
}): ReactNode {
  const { field, fieldState } = useFormField(form, name, shouldUnregister);
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

export function FormText<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & TextFieldProps & { name: Path<Values> }): ReactNode {
  const { field, fieldState } = useFormField(form, name);
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onEnter={props.multiline ? undefined : form.submit}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

function FormError<Values extends FieldValues, Parsed>({ form }: Bound<Values, Parsed>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  useAnnouncement(message);
  return message ? <Notice tone="bad" icon={CircleAlert} text={message} className="w-full" /> : null;
}

type SubmitProps = {
  label: string;
  danger?: boolean;
  /** For a form in a page-wide card. The button then fills the width only on a phone. */
  compact?: boolean;
};

/** The form's button, with the server's refusal above it. */
export function FormSubmit<Values extends FieldValues, Parsed>({
  form,
  label,
  danger,
  compact,
}: Bound<Values, Parsed> & SubmitProps): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormError form={form} />
      <Button
        variant={danger ? "danger" : "primary"}
        label={label}
        busy={isSubmitting}
        onPress={form.submit}
        className={compact ? "md:min-w-32 md:self-start" : "min-w-24"}
      />
    </>
  );
}

type SheetProps = PropsWithChildren<{
  title: string;
  submitLabel?: string;
  danger?: boolean;
  onClose(): void;
}>;

/** A form in a sheet. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues, Parsed>({
  form,
  title,
  submitLabel,
  danger,
  onClose,
  children,
}: Bound<Values, Parsed> & SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isAsking, setIsAsking] = useState(false);
  const footer = isAsking ? (
    <>
      <Text variant="strong" role="alert" className="w-full">
        {t("common.discard.title")}
      </Text>
      <Button variant="secondary" label={t("common.discard.keep")} onPress={() => setIsAsking(false)} />
      <Button variant="danger" label={t("common.discard.confirm")} onPress={onClose} />
    </>
  ) : (
    <FormSubmit form={form} label={submitLabel ?? t("common.save")} danger={danger} />
  );
  return (
    <Sheet title={title} onClose={() => (isDirty ? setIsAsking(true) : onClose())} footer={footer}>
      {children}
    </Sheet>
  );
}
