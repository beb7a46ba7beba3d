import type { Person } from "@quarterbeat/contract/fields";
import type { UserId } from "@quarterbeat/domain/ids";
import UserSearch from "lucide-react-native/icons/user-search";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactNode, useState } from "react";

import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { type Option, OptionList } from "../common/PickerSheet";
import { Sheet } from "../common/Sheet";
import { PersonSheet } from "../team/PersonPicker";

type Words = Pick<Option<unknown>, "label" | "note">;

type Props = {
  title: string;
  /** The person to offer first: the present choice, or a suggestion. */
  offered: (Person & Pick<Words, "note">) | null;
  value: UserId | null | undefined;
  other: Words;
  nobody: Words;
  onPick(userId: UserId | null): void;
  onClose(): void;
};

export function PersonOrNobodySheet({
  title,
  offered,
  value,
  other,
  nobody,
  onPick,
  onClose,
}: Props): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  if (isSearching)
    return <PersonSheet title={title} onChange={(person) => onPick(person.id)} onClose={onClose} />;

  const options: Option<UserId | "other" | null>[] = [
    { ...other, value: "other", leading: <Icon icon={UserSearch} size={24} /> },
    { ...nobody, value: null, leading: <Icon icon={UserX} size={24} /> },
  ];
  if (offered)
    options.unshift({
      value: offered.id,
      label: offered.name,
      note: offered.note,
      leading: <Avatar person={offered} size={24} />,
    });

  function pick(picked: UserId | "other" | null): void {
    if (picked === "other") {
      setIsSearching(true);
      return;
    }
    onClose();
    onPick(picked);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onPick={pick} />
    </Sheet>
  );
}
