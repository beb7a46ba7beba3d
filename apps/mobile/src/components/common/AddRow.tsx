import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { OnlineButton } from "./OnlineButton";

export function AddRow(props: { label: string; onPress(): void }): ReactNode {
  return (
    <View className="items-start border-line border-t py-1">
      <OnlineButton {...props} variant="plain" icon={Plus} className="-ml-3" />
    </View>
  );
}
