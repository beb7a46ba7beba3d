import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";

export const StretchButtonsContext = createContext(false);

/** Buttons that share the full width on a phone, and are right-aligned elsewhere. */
export function ButtonRow({ className, children }: PropsWithChildren<{ className?: string }>): ReactNode {
  const { isPhone } = useLayout();
  return (
    <View className={cn("flex-row flex-wrap justify-end gap-2", className)}>
      <StretchButtonsContext value={isPhone}>{children}</StretchButtonsContext>
    </View>
  );
}
