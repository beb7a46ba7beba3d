import type { Figure } from "@quarterbeat/report/outline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Text } from "../common/Text";

export function ReportFigures({ figures }: { figures: Figure[] }): ReactNode {
  // Three tiles fit on one line of a phone. More wrap in pairs.
  const minimumWidth = figures.length <= 3 ? "basis-20" : "basis-28";
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, change }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}: ${value}`, change?.text].filter(Boolean).join(", ")}
          className={cn("grow rounded-xl bg-page px-3 py-2", change ? "basis-52" : minimumWidth)}
        >
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="figure">{value}</Text>
            {change && (
              <Text tone={change.tone} className="font-strong text-sm">
                {change.text}
              </Text>
            )}
          </View>
          <Text variant="note">{label}</Text>
        </View>
      ))}
    </View>
  );
}
