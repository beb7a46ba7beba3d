import type { Person } from "@quarterbeat/contract/fields";
import type { UserId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";

import type { FieldProps } from "../common/Field";
import { PersonField } from "./PersonPicker";

type Props = FieldProps & {
  /** Shown until a person is selected. */
  fallback?: Person;
  except?: UserId;
  onChange(id: UserId): void;
};

/** A `PersonField` for a form that stores only the id. It keeps the selected person's name itself. */
export function PersonIdField({ fallback, onChange, ...field }: Props): ReactNode {
  const [selectedPerson, setSelectedPerson] = useState<Person>();

  function selectPerson(person: Person): void {
    setSelectedPerson(person);
    onChange(person.id);
  }

  return <PersonField {...field} value={selectedPerson ?? fallback} onChange={selectPerson} />;
}
