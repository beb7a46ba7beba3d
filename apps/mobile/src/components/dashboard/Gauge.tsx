import { FULL_SCORE } from "@quarterbeat/domain/health/weights";
import { formatScore } from "@quarterbeat/i18n/formatHealth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { usePalette } from "../../theme/theme";
import { Text } from "../common/Text";

const RADIUS = 80;
const STROKE = 16;
const CENTRE = RADIUS + STROKE / 2;
const SIZE = { width: CENTRE * 2, height: CENTRE + STROKE / 2 };

/** From the left end of the half circle, over `share` of it. */
function arc(share: number): string {
  const angle = Math.PI * share;
  const [x, y] = [CENTRE - RADIUS * Math.cos(angle), CENTRE - RADIUS * Math.sin(angle)];
  return `M ${CENTRE - RADIUS} ${CENTRE} A ${RADIUS} ${RADIUS} 0 0 1 ${x} ${y}`;
}

export function Gauge({ score }: { score: number | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const line = { fill: "none", strokeWidth: STROKE, strokeLinecap: "round" } as const;
  const label = score === null ? t("health.noScore") : t("health.gauge", { score: formatScore(score) });
  return (
    <View accessible role="img" aria-label={label} style={SIZE} className="items-center justify-end">
      <Svg {...SIZE} style={{ position: "absolute" }}>
        <Path d={arc(1)} stroke={palette.line} {...line} />
        {score ? <Path d={arc(score / FULL_SCORE)} stroke={palette["accent-fill"]} {...line} /> : null}
      </Svg>
      <Text allowFontScaling={false} className="font-heavy text-4xl">
        {formatScore(score)}
      </Text>
    </View>
  );
}
