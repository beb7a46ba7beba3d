import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { cn } from "../../theme/cn";
import palettes from "../../theme/palettes.json";
import { Text } from "./Text";

export function Logo({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={cn("flex-row items-center gap-2", className)}>
      <Svg width={32} height={32} aria-hidden>
        <Rect width={32} height={32} rx={9} fill={palettes.light.accent} />
        <Path
          d="M8 23v-3M13.33 23V13M18.67 23v-6M24 23V9"
          stroke={palettes.light.card}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="figure">{t("common.appName")}</Text>
    </View>
  );
}
