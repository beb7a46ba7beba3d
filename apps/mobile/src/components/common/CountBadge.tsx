import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Text } from "./Text";

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View className={cn("min-w-5 items-center rounded-full bg-accent px-1.5 py-px", className)}>
      <Text variant="label" className="text-on-solid">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
