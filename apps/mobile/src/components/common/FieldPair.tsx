import type { ReactNode } from "react";
import { View } from "react-native";

/** Two short fields on one line. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{first}</View>
      <View className="flex-1">{second}</View>
    </View>
  );
}
