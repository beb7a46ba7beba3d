import type { DirectoryRoute } from "@quarterbeat/backend/feature/directory/directoryRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { UserId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";

import { usePagedRead } from "../../api/useRead";
import { Avatar } from "../common/Avatar";
import type { FieldProps } from "../common/Field";
import { SearchSheet } from "../common/SearchSheet";
import { SheetField } from "../common/Select";

type Props = { value?: Person | null; onChange(person: Person): void; except?: UserId };

/** `children` are shown above the list until a search is typed. */
export function PersonSheet({
  title,
  value,
  onChange,
  except,
  onClose,
  children,
}: Props & { title: string; onClose(): void; children?: ReactNode }): ReactNode {
  const [q, setQ] = useState("");
  const read = usePagedRead({
    key: ["directory", q],
    topics: [ORGANISATION_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) => api<DirectoryRoute>().directory.$get({ query: { q, cursor } }),
  });

  return (
    <SearchSheet<Person>
      title={title}
      search={q}
      onSearch={setQ}
      read={{ ...read, data: read.data?.filter(({ id }) => id !== except) }}
      describe={(person) => ({ label: person.name, leading: <Avatar person={person} /> })}
      chosenId={value?.id}
      onPick={onChange}
      onClose={onClose}
    >
      {children}
    </SearchSheet>
  );
}

export function PersonField({ label, hint, error, ...picker }: Props & FieldProps): ReactNode {
  return (
    <SheetField
      label={label}
      hint={hint}
      error={error}
      shown={picker.value?.name}
      sheet={(close) => <PersonSheet {...picker} title={label} onClose={close} />}
    />
  );
}
