import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import { type ApiError, toApiError } from "../../api/apiError";

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed> & {
  submit(): Promise<void>;
  /** The names of the fields whose control is mounted. `useFormField` maintains it. */
  mountedFields: Set<string>;
};

/** A form validated by the server's schema. A server error shows beside its field, or else above the button. */
export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  onSubmit: (values: Parsed) => unknown,
): SchemaForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const isSending = useRef(false);
  const [mountedFields] = useState(() => new Set<string>());
  const isMounted = (name: string): name is Path<Values> => mountedFields.has(name);

  function showServerError({ message, fields = {} }: ApiError): void {
    const fieldErrors = Object.entries(fields);
    if (fieldErrors.length === 0) form.setError("root", { message });
    for (const [name, fieldMessage] of fieldErrors)
      form.setError(isMounted(name) ? name : "root", { message: fieldMessage });
  }

  const submit = form.handleSubmit(async (values) => {
    if (isSending.current) return;
    isSending.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      showServerError(toApiError(error));
    } finally {
      isSending.current = false;
    }
  });
  return { ...form, mountedFields, submit: () => submit() };
}
