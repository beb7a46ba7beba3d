import type { ReactNode } from "react";
import { Switch as NativeSwitch, Platform } from "react-native";

import palettes from "../../theme/palettes.json";
import { usePalette } from "../../theme/theme";

export type SwitchProps = { title: string; value: boolean; onChange(value: boolean): void };

export function Switch({ title, value, onChange }: SwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSwitch
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: palette["accent-fill"], false: palette.outline }}
      thumbColor={Platform.OS === "android" ? palettes.light.card : undefined}
      style={{ alignSelf: "center" }}
    />
  );
}
