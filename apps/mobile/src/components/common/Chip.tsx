import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** What a screen reader says instead, where the icon carries part of the meaning. */
  spoken?: string;
};

export const Chip = memo(function Chip({ label, tone = "neutral", icon, spoken }: Props): ReactNode {
  return (
    <View
      {...(spoken && { accessible: true, role: "img", "aria-label": spoken })}
      className={cn("max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5", TONES[tone].tint)}
    >
      {icon && <Icon icon={icon} size={12} colour={TONES[tone].colour} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});
