import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Choices, type ChoicesProps } from "./Choices";

/** A list's filters. On a phone they stay on one line, which scrolls sideways. */
export function FilterChoices<Value>(props: ChoicesProps<Value>): ReactNode {
  const { isPhone } = useLayout();
  if (!isPhone)
    return (
      <View className="-my-1">
        <Choices {...props} />
      </View>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-2 grow-0"
      contentContainerClassName="px-4 py-1"
    >
      <Choices {...props} />
    </ScrollView>
  );
}
