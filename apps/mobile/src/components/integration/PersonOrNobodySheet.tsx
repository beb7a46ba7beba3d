import type { Person } from "@quarterbeat/contract/fields";
import type { UserId } from "@quarterbeat/domain/ids";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { type Option, OptionList } from "../common/PickerSheet";
import { PersonSheet } from "../team/PersonPicker";

type Props = {
  title: string;
  /** Listed first: the current selection, or a suggestion. */
  pinnedPerson: (Person & { note?: string }) | null;
  value: UserId | null | undefined;
  nobodyOption: { label: string; note?: string };
  onPick(userId: UserId | null): void;
  onClose(): void;
};

export function PersonOrNobodySheet({
  title,
  pinnedPerson,
  value,
  nobodyOption,
  onPick,
  onClose,
}: Props): ReactNode {
  const nobodyIcon = (
    <View className="size-8 items-center justify-center rounded-full bg-wash">
      <Icon icon={UserX} />
    </View>
  );
  const options: Option<UserId | null>[] = [{ ...nobodyOption, value: null, leading: nobodyIcon }];
  if (pinnedPerson) {
    const { id, name, note } = pinnedPerson;
    options.unshift({ value: id, label: name, note, leading: <Avatar person={pinnedPerson} /> });
  }

  function pickOption(userId: UserId | null): void {
    onClose();
    onPick(userId);
  }

  return (
    <PersonSheet
      title={title}
      except={pinnedPerson?.id}
      onChange={(person) => onPick(person.id)}
      onClose={onClose}
    >
      <View className="border-line border-b pb-4">
        <OptionList options={options} value={value} onPick={pickOption} />
      </View>
    </PersonSheet>
  );
}
