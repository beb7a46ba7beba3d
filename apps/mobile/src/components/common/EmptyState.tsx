import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: LucideIcon; title: string; body?: string; action?: ReactNode; tone?: Tone };

export function EmptyState({ icon, title, body, action, tone = "accent" }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className={cn("mb-1 h-14 w-14 items-center justify-center rounded-2xl", TONES[tone].tint)}>
        <Icon icon={icon} size={26} colour={TONES[tone].colour} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="neutral" className="w-full max-w-md text-center">
          {body}
        </Text>
      ) : null}
      {action && <View className="mt-2 max-w-full">{action}</View>}
    </View>
  );
}
