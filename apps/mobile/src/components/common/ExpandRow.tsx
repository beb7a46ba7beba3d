import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";

/** The row of a card that reveals its collapsed rows. */
export function ExpandRow({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <View className="border-line border-t">
      <Button variant="plain" label={label} onPress={onPress} />
    </View>
  );
}
