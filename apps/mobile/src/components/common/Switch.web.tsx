import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import type { SwitchProps } from "./Switch";
import { Touchable } from "./Touchable";

/** react-native-web's Switch is 20 px high, which is too small for a touch target. */
export function Switch({ title, value, onChange }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center rounded-xl"
    >
      <View
        className={cn(
          "h-7 w-12 justify-center rounded-full px-1",
          value ? "items-end bg-accent" : "bg-outline",
        )}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
