import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import { toApiError } from "../../api/apiError";

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed> & {
  submit(): Promise<void>;
};

/** A form checked by the schema that the server uses. The server's refusal shows beside its field, or above the button. */
export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  onSubmit: (values: Parsed) => unknown,
): SchemaForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const isSending = useRef(false);
  const isField = (name: string): name is Path<Values> => name in defaultValues;

  const submit = form.handleSubmit(async (values) => {
    if (isSending.current) return;
    isSending.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      const { message, fields = {} } = toApiError(error);
      const names = Object.keys(fields).filter(isField);
      for (const name of names) form.setError(name, { message: fields[name] });
      if (names.length === 0) form.setError("root", { message });
    } finally {
      isSending.current = false;
    }
  });
  return { ...form, submit: () => submit() };
}
