import { vars } from "nativewind";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { usePalette } from "./theme";

/** Sets the colour variables for everything inside it. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const style = useMemo(() => vars(palette), [palette]);
  return (
    <View style={style} className="flex-1">
      {children}
    </View>
  );
}
