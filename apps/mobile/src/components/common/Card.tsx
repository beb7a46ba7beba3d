import { formatNumber } from "@quarterbeat/i18n/format";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  title?: string;
  dot?: Tone;
  count?: number;
  action?: ReactNode;
  /** For a card of `Row`s, which bring their own spacing and hairlines. */
  rows?: boolean;
  className?: string;
}>;

export function Card({ title, dot, count, action, rows, className, children }: Props): ReactNode {
  return (
    <View
      role={title ? "group" : undefined}
      aria-label={title}
      className={cn(
        "overflow-hidden rounded-2xl border border-line bg-card px-4",
        !rows && (title ? "pb-4" : "py-4"),
        className,
      )}
    >
      {title ? (
        <View className="min-h-12 flex-row items-center gap-2 py-1">
          {dot && <View className={cn("h-2 w-2 rounded-full", TONES[dot].fill)} />}
          <Text variant="heading" role="heading" aria-level={2} className="min-w-0 shrink">
            {title}
          </Text>
          <Text variant="note" className="grow">
            {count ? formatNumber(count) : null}
          </Text>
          {action}
        </View>
      ) : null}
      <View className={rows ? cn(!title && "-mt-px") : "gap-3"}>{children}</View>
    </View>
  );
}
