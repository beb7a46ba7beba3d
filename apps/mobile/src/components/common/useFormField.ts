import { useEffect } from "react";
import { type FieldValues, type Path, type UseControllerReturn, useController } from "react-hook-form";

import type { SchemaForm } from "./useSchemaForm";

/** `useController`, which also registers `name` as a field that can display its own error. */
export function useFormField<Values extends FieldValues, Parsed, Name extends Path<Values>>(
  { control, mountedFields }: SchemaForm<Values, Parsed>,
  name: Name,
  shouldUnregister?: boolean,
): UseControllerReturn<Values, Name> {
  useEffect(() => {
    mountedFields.add(name);
    return () => {
      mountedFields.delete(name);
    };
  }, [mountedFields, name]);
  return useController({ control, name, shouldUnregister });
}
