import type { Kpi } from "@quarterbeat/contract/kpi";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { usePalette } from "../../theme/theme";

const HEIGHT = 32;
const DOT_RADIUS = 3;

/** Maps `ratio` (0 to 1) onto `length` pixels, inset so that the end dot is not clipped. */
function scaleToPixels(ratio: number, length: number): number {
  return DOT_RADIUS + ratio * (length - 2 * DOT_RADIUS);
}

/** Decorative: the adjacent figure and the KPI's screen give the same values as text. */
export function Sparkline({ kpi, width }: { kpi: Kpi; width: number }): ReactNode {
  const colour = usePalette()[kpi.underperforming ? "bad-fill" : "accent-fill"];
  const values = kpi.trend.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, index) => ({
    x: scaleToPixels(index / (values.length - 1), width),
    y: scaleToPixels(max === min ? 0.5 : (max - value) / (max - min), HEIGHT),
  }));
  const lastPoint = points.at(-1);
  return (
    <View aria-hidden style={{ width, height: HEIGHT }}>
      {lastPoint && points.length > 1 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colour}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colour} />
        </Svg>
      )}
    </View>
  );
}
