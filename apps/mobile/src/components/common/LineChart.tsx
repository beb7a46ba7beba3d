import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { type Colour, usePalette } from "../../theme/theme";
import {
  ChartGrid,
  type ChartGuide,
  ChartLegend,
  type ChartPoint,
  ChartTooltip,
  GuideLine,
} from "./ChartParts";
import { type ChartAxes, type ChartScale, type Coordinate, createChartScale } from "./chartScale";

export type { ChartGuide, ChartPoint };

type Props = ChartAxes & {
  title: string;
  points: ChartPoint[];
  guides?: ChartGuide[];
  /** A tinted polygon behind the lines, such as the area under the series or beyond a threshold. */
  area?: { colour: Colour; vertices: Coordinate[] };
  colour?: Colour;
  height?: number;
};

function findNearestPoint(points: ChartPoint[], scale: ChartScale, pointerX: number): ChartPoint | undefined {
  const getDistance = (point: ChartPoint): number => Math.abs(scale.scaleX(point.x) - pointerX);
  return [...points].sort((a, b) => getDistance(a) - getDistance(b))[0];
}

export function LineChart({
  title,
  points,
  guides = [],
  area,
  colour = "accent-fill",
  height = 180,
  ...axes
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [pointerX, setPointerX] = useState<number>();
  const scale = createChartScale(axes, width, height);
  const { top, bottom, scaleX, scaleY, formatPoints } = scale;
  const activePoint = pointerX === undefined ? undefined : findNearestPoint(points, scale, pointerX);
  const clearPointer = (): void => setPointerX(undefined);

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${points.map(({ label }) => label).join("; ") || t("common.noData")}`}
      className="gap-1"
    >
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {scale.right > scale.left && (
          <Svg width={width} height={height} style={{ position: "absolute" }}>
            {area && (
              <Polygon points={formatPoints(area.vertices)} fill={palette[area.colour]} fillOpacity={0.1} />
            )}
            <ChartGrid axes={axes} scale={scale} />
            {activePoint && (
              <Line
                x1={scaleX(activePoint.x)}
                x2={scaleX(activePoint.x)}
                y1={top}
                y2={bottom}
                stroke={palette.outline}
              />
            )}
            {guides.map((guide) => (
              <GuideLine key={guide.name} guide={guide} points={formatPoints(guide.points)} />
            ))}
            {points.length > 1 && (
              <Polyline
                points={formatPoints(points)}
                fill="none"
                stroke={palette[colour]}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
            )}
            {points.map((point) => (
              <Circle
                key={point.x}
                cx={scaleX(point.x)}
                cy={scaleY(point.y)}
                r={point === activePoint ? 5 : 3}
                fill={palette[point === activePoint ? (point.colour ?? colour) : "card"]}
                stroke={palette[point.colour ?? colour]}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
        {activePoint && (
          <ChartTooltip point={activePoint} anchorX={scaleX(activePoint.x)} chartWidth={width} />
        )}
        <View
          className="absolute inset-0"
          onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
          onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === "mouse" && clearPointer()}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
          onResponderMove={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
          onResponderTerminate={clearPointer}
        />
      </View>
      {guides.length > 0 && <ChartLegend guides={guides} />}
    </View>
  );
}
