import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { type Colour, usePalette } from "../../theme/theme";

type Props = { icon: LucideIcon; size?: number; colour?: Colour; filled?: boolean };

/** Decoration only: the words or label beside it carry the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 18,
  colour = "muted",
  filled,
}: Props): ReactNode {
  const value = usePalette()[colour];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={filled ? value : "none"} />
    </View>
  );
});
