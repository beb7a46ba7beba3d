import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useRef } from "react";
import { type TextInput, View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import type { AddTarget } from "./addTargets";
import { QuickAdd } from "./QuickAdd";

type Props = {
  target: AddTarget;
  /** Replaces `target.prompt` on a phone. */
  buttonLabel?: string;
  onSelectTarget?(target: AddTarget): void;
};

/** An inline quick-add field. On a phone it is a button that directs `QuickAddBar` to `target`. */
export function SectionAddRow({ target, buttonLabel = target.prompt, onSelectTarget }: Props): ReactNode {
  const { isPhone } = useLayout();
  const inputRef = useRef<TextInput>(null);
  const plusIcon = (
    <View className="w-[26px] pl-0.5">
      <Icon icon={Plus} size={20} />
    </View>
  );
  return (
    <View className="border-line border-t">
      {isPhone ? (
        <Touchable
          onPress={() => onSelectTarget?.(target)}
          className="-mx-4 min-h-11 flex-row items-center gap-2 px-4 py-2"
        >
          {plusIcon}
          <Text tone="neutral" className="flex-1">
            {buttonLabel}
          </Text>
        </Touchable>
      ) : (
        <QuickAdd inputRef={inputRef} target={target} draftName={target.key} leading={plusIcon} />
      )}
    </View>
  );
}
