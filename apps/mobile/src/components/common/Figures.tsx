import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

export type Figure = { label: string; value: string | number | null; isStars?: boolean };

/** A card of a few large numbers, side by side. */
export function Figures({ figures, note }: { figures: Figure[]; note?: string }): ReactNode {
  return (
    <Card className="px-2 py-3">
      <View className="flex-row flex-wrap justify-around gap-y-3">
        {figures.map(({ label, value, isStars }) => (
          <View key={label} accessible className="grow items-center px-1">
            <View className="flex-row items-center gap-1">
              <Text variant="figure">{value ?? "–"}</Text>
              {isStars && value !== null && <Icon filled icon={Star} size={16} colour="ink" />}
            </View>
            <Text variant="note">{label}</Text>
          </View>
        ))}
      </View>
      {note ? (
        <Text variant="note" className="px-2 text-center">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
