import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** Labels the rows below it, across the full width of their `Card`. */
export function RowGroupHeader({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4 border-line border-t bg-page px-4 py-1.5">
      <Text variant="label">{children}</Text>
    </View>
  );
}
