import type { ReactNode } from "react";

import { Choices } from "./Choices";
import { Field } from "./Field";
import type { SelectProps } from "./Select";

export function ChoiceField<Value>({ hint, error, ...choices }: SelectProps<Value>): ReactNode {
  return (
    <Field label={choices.label} hint={hint} error={error}>
      <Choices {...choices} />
    </Field>
  );
}
