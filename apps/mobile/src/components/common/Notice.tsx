import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { text: string; tone?: Tone; icon?: LucideIcon; action?: ReactNode; className?: string };

export function Notice({ text, tone = "accent", icon = Info, action, className }: Props): ReactNode {
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      className={cn("flex-row items-center gap-3 rounded-xl px-4 py-2.5", TONES[tone].tint, className)}
    >
      <Icon icon={icon} colour={TONES[tone].colour} />
      <Text tone={tone} className="flex-1 font-strong text-sm">
        {text}
      </Text>
      {action}
    </View>
  );
}
