import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: LucideIcon; title: string; body?: string; action?: ReactNode };

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-2xl bg-accent-tint">
        <Icon icon={icon} size={26} colour="accent" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="neutral" className="max-w-md text-center">
          {body}
        </Text>
      ) : null}
      {action && <View className="mt-2 max-w-full">{action}</View>}
    </View>
  );
}
