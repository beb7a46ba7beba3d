import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";

/** Puts `side` in a column of its own where there is room, and below the rest where there is not. */
export function Columns({ side, children }: PropsWithChildren<{ side: ReactNode }>): ReactNode {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? "flex-row items-start gap-5" : "gap-3"}>
      <View className={isWide ? "flex-1 gap-3" : "gap-3"}>{children}</View>
      <View className={isWide ? "w-[32%] min-w-80 gap-3" : "gap-3"}>{side}</View>
    </View>
  );
}
