import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Choices, type ChoicesProps } from "./Choices";

/** A list's filters, on one line that scrolls sideways where it does not fit. */
export function FilterChoices<Value>(props: ChoicesProps<Value>): ReactNode {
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
