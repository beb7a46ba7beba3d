import type { Figure } from "@quarterbeat/report/outline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow rounded-xl bg-page px-3 py-2"
        >
          <Text variant="figure">{value}</Text>
          <Text variant="note">{label}</Text>
        </View>
      ))}
    </View>
  );
}
