import type { ReactNode } from "react";

import { Choices } from "../common/Choices";
import { Field } from "../common/Field";
import type { SelectProps } from "../common/Select";

export function ChoiceField<Value>({ hint, error, ...choices }: SelectProps<Value>): ReactNode {
  return (
    <Field label={choices.label} hint={hint} error={error}>
      <Choices {...choices} />
    </Field>
  );
}
