import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { title: string; note: string; isChecked: boolean; onToggle(): void };

/** An option of a multiple-choice list in a sheet. */
export function CheckboxRow({ title, note, isChecked, onToggle }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1.5 hover:bg-wash"
    >
      <Icon icon={isChecked ? SquareCheck : Square} size={22} colour={isChecked ? "accent" : "muted"} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
    </Touchable>
  );
}
