import type { Kpi } from "@quarterbeat/contract/kpi";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { usePalette } from "../../theme/theme";

const HEIGHT = 30;
const MARGIN = 2;

/** The shape of a KPI's latest values. The figure beside it, and its own screen, say them in words. */
export function Sparkline({
  kpi: { trend, underperforming },
  width,
}: {
  kpi: Kpi;
  width: number;
}): ReactNode {
  const palette = usePalette();
  const values = trend.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const place = (share: number, length: number): number => MARGIN + share * (length - 2 * MARGIN);
  const points = values.map((value, index) => [
    place(index / (values.length - 1), width),
    place(high === low ? 0.5 : (high - value) / (high - low), HEIGHT),
  ]);
  return (
    <View aria-hidden style={{ width, height: HEIGHT }}>
      {values.length > 1 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.join(" ")}
            fill="none"
            stroke={palette[underperforming ? "bad-fill" : "accent-fill"]}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}
