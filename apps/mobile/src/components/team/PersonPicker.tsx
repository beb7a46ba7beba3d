import type { DirectoryRoute } from "@quarterbeat/backend/feature/directory/directoryRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { UserId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { Avatar } from "../common/Avatar";
import type { FieldProps } from "../common/Field";
import { Loaded } from "../common/Loaded";
import { OptionList } from "../common/PickerSheet";
import { SheetField } from "../common/Select";
import { Sheet } from "../common/Sheet";
import { ShowMore } from "../common/ShowMore";
import { SearchField } from "../common/TextField";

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
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const read = usePagedRead({
    key: ["directory", q],
    topics: [ORGANISATION_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) => api<DirectoryRoute>().directory.$get({ query: { q, cursor } }),
  });

  function pick(id: UserId): void {
    const person = read.data?.find((each) => each.id === id);
    onClose();
    if (person) onChange(person);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField autoFocus label={t("common.search")} value={q} onChangeText={setQ} />
      {q === "" && children}
      <Loaded read={read} skeletonCards={1}>
        {(people) => (
          <OptionList
            options={people
              .filter(({ id }) => id !== except)
              .map((person) => ({
                value: person.id,
                label: person.name,
                leading: <Avatar person={person} />,
              }))}
            value={value?.id}
            onPick={pick}
          />
        )}
      </Loaded>
      <ShowMore read={read} />
    </Sheet>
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
